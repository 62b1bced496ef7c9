import type { SQLiteBindValue, SQLiteDatabase, SQLiteStatement } from 'expo-sqlite';

import type { SqliteConnection } from '../SqliteDriver';

export const MAXIMUM_IDLE_STATEMENT_COUNT = 100;

/**
 * Returns a query function that reuses prepared statements. That saves two native calls per query, and a
 * compilation of the derivation trigger per document. Closing database finalizes the idle statements.
 */
export function createCachingQuery(
  database: Pick<SQLiteDatabase, 'prepareAsync'>,
): SqliteConnection['query'] {
  /** By statement text, least recently used first. */
  const idleStatements = new Map<string, SQLiteStatement>();

  function removeIdleStatement(text: string): SQLiteStatement | undefined {
    const statement = idleStatements.get(text);
    idleStatements.delete(text);
    return statement;
  }

  async function releaseStatement(text: string, statement: SQLiteStatement) {
    if (idleStatements.has(text)) return statement.finalizeAsync();
    idleStatements.set(text, statement);
    const [oldestText = text] = idleStatements.keys();
    if (idleStatements.size > MAXIMUM_IDLE_STATEMENT_COUNT)
      await removeIdleStatement(oldestText)?.finalizeAsync();
  }

  return async (text, parameters) => {
    // A statement has one cursor, so it leaves the cache while it runs.
    const statement = removeIdleStatement(text) ?? (await database.prepareAsync(text));
    let rows: unknown[];
    try {
      const result = await statement.executeAsync(parameters as SQLiteBindValue[]);
      rows = await result.getAllAsync();
    } catch (error) {
      await statement.finalizeAsync();
      throw error;
    }
    await releaseStatement(text, statement);
    return rows;
  };
}
