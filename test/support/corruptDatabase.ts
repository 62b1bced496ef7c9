import { readFile, writeFile } from 'node:fs/promises';

import { sql } from 'kysely';

import { getLiveFileName } from '@/database/databaseFiles';

import type { TestPhone } from './createTestPhone';

const PAGE_BYTE_COUNT = 4096;

/** Closes the phone's database and overwrites the root page of table, or the file header. Returns the new bytes. */
export async function corruptDatabase({ context, dependencies: { sqliteDriver } }: TestPhone, table = '') {
  const query = sql<{ rootpage: number }>`select rootpage from sqlite_schema where name = ${table}`;
  const pageNumber = (await query.execute(context.database)).rows[0]?.rootpage ?? 1;
  await context.database.destroy();

  const filePath = sqliteDriver.getFilePath(await getLiveFileName(sqliteDriver));
  const bytes = await readFile(filePath);
  await writeFile(
    filePath,
    bytes.fill(0xff, (pageNumber - 1) * PAGE_BYTE_COUNT, pageNumber * PAGE_BYTE_COUNT),
  );
  return bytes;
}
