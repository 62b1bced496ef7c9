import assert from 'node:assert/strict';
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { isDeepStrictEqual } from 'node:util';

import { difference } from 'es-toolkit/array';
import { omit } from 'es-toolkit/object';
import { sql } from 'kysely';

import { countRecords } from '@/services/backup/archive/countRecords';
import { verifyIntegrity } from '@/services/ledger/verifyIntegrity';
import { getRole } from '@/services/session/role';
import { createSeededRandom } from '@dev/createSeededRandom';

import { writeCrashFixtures } from './crashFixtures';
import { bundleScript } from '../../bench/bundleScript';
import { openPhone, resetDirectory } from '../../bench/phones';

export const CRASH_OPERATIONS = ['sales', 'import', 'migration', 'restore', 'merge'];

/** Kills the worker killDelayMs after its operation starts. Without killDelayMs, it runs to completion. */
async function runWorker(workerArguments: string[], killDelayMs?: number) {
  const worker = spawn(process.execPath, workerArguments, { stdio: ['ignore', 'pipe', 'inherit'] });
  const result = { confirmedSaleIds: [] as string[], isFinished: false, durationMs: 0 };
  let startTime = 0;
  createInterface(worker.stdout).on('line', (line) => {
    if (line === 'started') {
      startTime = performance.now();
      if (killDelayMs !== undefined) setTimeout(() => worker.kill('SIGKILL'), killDelayMs).unref();
    } else if (line === 'finished') {
      Object.assign(result, { isFinished: true, durationMs: performance.now() - startTime });
    } else {
      result.confirmedSaleIds.push(line);
    }
  });
  const [exitCode] = await once(worker, 'close');
  assert.ok(worker.killed || exitCode === 0, `Worker failed: exitCode=${exitCode}`);
  return result;
}

/** Opens the phone as the app would after a crash, checks its invariants, and returns its record counts and sale ids. */
async function inspectPhone(dataDirectory: string) {
  const { context } = await openPhone(dataDirectory);
  const { database } = context;
  const { rows } = await sql<{ integrity_check: string }>`pragma integrity_check`.execute(database);
  assert.equal(rows[0].integrity_check, 'ok');
  assert.deepEqual(await verifyIntegrity(context), []);
  assert.equal(await getRole(context), 'owner');
  const sales = await database.selectFrom('sale').select('documentId').execute();
  // An interrupted restore gives the phone a new device id, which adds rows to these two tables.
  const recordCounts = omit(await countRecords(database), ['device', 'changeLog']);
  await database.destroy();
  return { recordCounts, saleIds: sales.map((sale) => sale.documentId) };
}

/** Throws on the first trial that loses data or leaves a partial write. Returns how many were interrupted. */
export async function runCrashTrials(
  operationName: string,
  trialCount: number,
  seed: number,
): Promise<number> {
  const fixtureDirectory = mkdtempSync(path.join(tmpdir(), 'cash-register-crash-'));
  const dataDirectory = path.join(fixtureDirectory, 'trial');
  const templateDirectory = operationName === 'migration' ? undefined : path.join(fixtureDirectory, 'owner');
  const workerArguments = [
    await bundleScript('test/faults/crashWorker.ts'),
    operationName,
    dataDirectory,
    fixtureDirectory,
  ];
  await writeCrashFixtures(fixtureDirectory);

  async function runTrial(killDelayMs?: number) {
    resetDirectory(dataDirectory, templateDirectory);
    return { ...(await runWorker(workerArguments, killDelayMs)), ...(await inspectPhone(dataDirectory)) };
  }

  resetDirectory(dataDirectory, templateDirectory);
  const initialState = await inspectPhone(dataDirectory);
  const completeRun = await runTrial();
  const random = createSeededRandom(seed);
  let interruptedCount = 0;
  for (let trialIndex = 0; trialIndex < trialCount; trialIndex += 1) {
    const { recordCounts, saleIds, confirmedSaleIds, isFinished } = await runTrial(
      random.drawInteger(0, Math.ceil(completeRun.durationMs)),
    );
    if (operationName === 'sales') {
      assert.equal(difference(confirmedSaleIds, saleIds).length, 0, 'Confirmed sale missing');
      assert.ok(difference(saleIds, [...initialState.saleIds, ...confirmedSaleIds]).length <= 1);
    } else {
      const isAtomic = [initialState, completeRun].some((state) =>
        isDeepStrictEqual(state.recordCounts, recordCounts),
      );
      assert.ok(
        isAtomic,
        `Partial write: operationName=${operationName}, recordCounts=${JSON.stringify(recordCounts)}`,
      );
    }
    if (!isFinished) interruptedCount += 1;
  }
  rmSync(fixtureDirectory, { recursive: true });
  return interruptedCount;
}
