import BetterSqlite from 'better-sqlite3';
import { memoize } from 'es-toolkit/function';

import { openDatabase } from '@/database/openDatabase';
import { createIdGenerator } from '@/services/createIdGenerator';
import type { SeededRandom } from '@dev/createSeededRandom';
import type { FakeClock } from '@dev/fakeClock';
import { nodeCrypto } from '@dev/node/nodeCrypto';

export interface Environment {
  random: SeededRandom;
  /** The true time, from which each phone's clock may differ. */
  clock: FakeClock;
}

export type SimulatedPhone = Awaited<ReturnType<typeof openSimulatedPhone>>;

/**
 * Returns a service context with a new device id, on an in-memory database that starts from snapshot.
 * Its ids are repeatable, and it caches statements because preparing them dominates the run time.
 */
export async function openSimulatedPhone(environment: Environment, snapshot?: Buffer) {
  const sqlite = new BetterSqlite(snapshot ?? ':memory:');
  const prepareStatement = memoize((text: string) => sqlite.prepare(text));
  const database = await openDatabase({
    async query(text, parameters) {
      const statement = prepareStatement(text);
      if (statement.reader) return statement.all(parameters);
      statement.run(parameters);
      return [];
    },
    isInTransaction: async () => sqlite.inTransaction,
    close: async () => void sqlite.close(),
  });
  const clock = {
    skewMs: 0,
    getTime: (): number => environment.clock.getTime() + clock.skewMs,
    getUtcOffsetMinutes: () => 0,
  };
  const generateId = createIdGenerator(clock, {
    ...nodeCrypto,
    generateRandomBytes: (length) =>
      Uint8Array.from({ length }, () => environment.random.drawInteger(0, 255)),
  });
  return {
    database,
    clock,
    generateId,
    deviceId: generateId(),
    environment,
    takeSnapshot: () => sqlite.serialize(),
  };
}
