import { sql } from 'kysely';

import { openNodeSqliteConnection } from '@dev/node/createNodeSqliteDriver';

import { migrateDatabase, SCHEMA_VERSION } from './migrateDatabase';
import { openDatabase } from './openDatabase';

test('a failed migration leaves the previous schema intact', async () => {
  const database = await openDatabase(openNodeSqliteConnection(':memory:'));
  const scripts = [...Array(SCHEMA_VERSION).fill(''), 'create table added (id text); select * from missing;'];

  await expect(migrateDatabase(database, scripts)).rejects.toMatchObject({
    message: 'no such table: missing',
  });

  const { rows } =
    await sql`select user_version, (select count(*) from sqlite_schema where name = 'added') as addedCount from pragma_user_version`.execute(
      database,
    );
  expect(rows).toEqual([{ user_version: SCHEMA_VERSION, addedCount: 0 }]);
});

test('rejects a database with a newer schema version', async () => {
  const connection = openNodeSqliteConnection(':memory:');
  await connection.query(`pragma user_version = ${SCHEMA_VERSION + 1}`, []);

  await expect(openDatabase(connection)).rejects.toMatchObject({ code: 'databaseTooNew' });
});
