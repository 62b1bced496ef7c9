import type { ImportField } from './columnAliases';

export const NO_HEADER_ROW = -1;

/** The fields that several columns may hold at once. */
export const REPEATABLE_FIELDS: readonly (ImportField | null)[] = ['variantName', 'taxFlag'];

const KEY_FIELDS: readonly ImportField[] = ['name', 'barcode', 'sku', 'phone'];

export interface Layout {
  /** The data starts in the next row. */
  headerRowIndex: number;
  /** The field of each column; null ignores the column. */
  fields: readonly (ImportField | null)[];
}

/** Returns whether a column identifies the rows, without which none can be created or matched. */
export function hasKeyColumn({ fields }: Layout): boolean {
  return KEY_FIELDS.some((field) => fields.includes(field));
}

/** Maps columnIndex to field, and unmaps the column that had field unless it is repeatable. */
export function assignField(layout: Layout, columnIndex: number, field: ImportField | null): Layout {
  const fields = layout.fields.map((currentField, index) => {
    if (index === columnIndex) return field;
    return currentField === field && !REPEATABLE_FIELDS.includes(field) ? null : currentField;
  });
  return { ...layout, fields };
}
