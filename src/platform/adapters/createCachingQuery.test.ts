import BetterSqlite from 'better-sqlite3';
import { range } from 'es-toolkit/math';

import { createCachingQuery, MAXIMUM_IDLE_STATEMENT_COUNT } from './createCachingQuery';

/** Wraps real SQLite in expo-sqlite's statement interface, in which a run replaces the previous cursor. */
function createFixture() {
  const database = new BetterSqlite(':memory:');
  const preparedTexts = [];
  const finalizedTexts = [];

  async function prepareAsync(text) {
    const statement = database.prepare(text);
    preparedTexts.push(text);
    let cursorRows = [];
    return {
      async executeAsync(parameters) {
        cursorRows = statement.all(parameters);
        return { getAllAsync: async () => cursorRows };
      },
      finalizeAsync: async () => void finalizedTexts.push(text),
    };
  }

  return { query: createCachingQuery({ prepareAsync }), preparedTexts, finalizedTexts };
}

test('prepares a repeated statement once', async () => {
  const { query, preparedTexts } = createFixture();

  await query('select ? as value', [1]);

  expect(await query('select ? as value', [2])).toEqual([{ value: 2 }]);
  expect(preparedTexts).toHaveLength(1);
});

test('returns their own rows to concurrent runs of one statement', async () => {
  const { query } = createFixture();
  await query('select ? as value', [0]);

  const results = await Promise.all([1, 2].map((value) => query('select ? as value', [value])));

  expect(results).toEqual([[{ value: 1 }], [{ value: 2 }]]);
});

test('finalizes the duplicate that a concurrent run prepared', async () => {
  const { query, finalizedTexts } = createFixture();

  await Promise.all([query('select 1', []), query('select 1', [])]);

  expect(finalizedTexts).toEqual(['select 1']);
});

test('finalizes a statement that fails', async () => {
  const { query, finalizedTexts } = createFixture();

  await expect(query('select json(?)', ['{'])).rejects.toMatchObject({ message: 'malformed JSON' });

  expect(finalizedTexts).toEqual(['select json(?)']);
});

test('finalizes the least recently used statement when the cache is full', async () => {
  const { query, finalizedTexts } = createFixture();
  for (const index of [...range(MAXIMUM_IDLE_STATEMENT_COUNT), 0]) await query(`select ${index}`, []);

  await query('select null', []);

  expect(finalizedTexts).toEqual(['select 1']);
});
