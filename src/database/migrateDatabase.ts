import { sql } from 'kysely';

import { DomainError } from '@/domain/errors/DomainError';

import type { Database } from './Database';
import { INITIAL_SCHEMA } from './migrations/initialSchema';

/** The script at index N upgrades schema version N to N + 1. Statements end with a semicolon. */
const MIGRATION_SCRIPTS = [INITIAL_SCHEMA];

export const SCHEMA_VERSION = MIGRATION_SCRIPTS.length;

/** Runs each pending script in its own transaction, so that a failure leaves the previous version intact. */
export async function migrateDatabase(database: Database, scripts = MIGRATION_SCRIPTS): Promise<void> {
  const { rows } = await sql<{ user_version: number }>`pragma user_version`.execute(database);
  const storedVersion = rows[0]?.user_version ?? 0;
  if (storedVersion > scripts.length) {
    throw new DomainError('databaseTooNew', { storedVersion, supportedVersion: scripts.length });
  }

  for (const [index, script] of scripts.entries()) {
    if (index < storedVersion) continue;
    await database.transaction().execute(async (transaction) => {
      const statements = script.split(';').filter((statement) => statement.trim() !== '');
      for (const statement of statements) await sql.raw(statement).execute(transaction);
      await sql`pragma user_version = ${sql.lit(index + 1)}`.execute(transaction);
    });
  }
}
