import { sumBy } from 'es-toolkit/math';

/** Returns the sum over rows of each of fields. */
export function sumFields<Field extends string>(
  rows: readonly Record<NoInfer<Field>, number>[],
  fields: readonly Field[],
): Record<Field, number> {
  const sums = fields.map((field) => [field, sumBy(rows, (row) => row[field])]);
  return Object.fromEntries(sums) as Record<Field, number>;
}
