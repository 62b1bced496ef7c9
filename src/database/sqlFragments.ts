import { sql, type RawBuilder, type SqlBool } from 'kysely';

import { splitSearchTerms } from '@/domain/searchText';

/** Returns the right operand of `in` for any number of values, bound as one parameter. */
export function bindList<Value extends string | number>(values: readonly Value[]): RawBuilder<Value> {
  return sql<Value>`(select value from json_each(${JSON.stringify(values)}))`;
}

/** Returns a condition that holds when the folded column contains every word of query. */
export function containsSearchTerms(column: `${string}.searchText`, query: string): RawBuilder<SqlBool> {
  const conditions = splitSearchTerms(query).map((term) => sql`instr(${sql.ref(column)}, ${term})`);
  return conditions.length === 0 ? sql`true` : sql`(${sql.join(conditions, sql` and `)})`;
}
