import { difference, uniqBy } from 'es-toolkit/array';
import { sql } from 'kysely';

import { creditAccount, debitAccount } from '@/domain/ledger';

import { listDrawerBalances } from '../ledger/listDrawerBalances';
import { appendDocument } from '../writePath/appendDocument';
import type { TransactionContext } from '../writePath/runInTransaction';
import { updateEntities } from '../writePath/writeEntities';

/** Two restores of one backup take the same drawer. The owner device keeps it, or else the newest phone. */
async function separateSharedDrawers(transaction: TransactionContext): Promise<void> {
  const devices = await transaction.database
    .selectFrom('device')
    .select(['id', 'drawerId'])
    .orderBy(sql`id = ${transaction.deviceId}`, 'desc')
    .orderBy('isArchived')
    .orderBy('id', 'desc')
    .execute();
  const firstDevicePerDrawer = uniqBy(devices, (device) => device.drawerId);
  await updateEntities(
    transaction,
    'device',
    difference(devices, firstDevicePerDrawer).map(({ id }) => ({
      id,
      patch: { drawerId: transaction.generateId() },
    })),
  );
}

/**
 * Runs on the owner device. It moves to `externalFunds` the cash that the ledger has in a drawer beyond what
 * the drawer should hold: all of a removed phone's, and what a replaced phone added after its backup.
 */
export async function settleDrawers(transaction: TransactionContext): Promise<void> {
  await separateSharedDrawers(transaction);
  for (const { drawerId, ledgerBalance, expectedBalance } of await listDrawerBalances(transaction)) {
    const excessAmount = ledgerBalance - expectedBalance;
    if (excessAmount === 0) continue;
    // A posting reaches a drawer through one of its shifts, whose summary leaves adjustments out.
    const shift = await transaction.database
      .selectFrom('shiftOpen')
      .select('documentId')
      .where('drawerId', '=', drawerId)
      .orderBy('shiftNumber', 'desc')
      .limit(1)
      .executeTakeFirstOrThrow();
    await appendDocument(transaction, {
      type: 'drawerAdjustment',
      shiftId: shift.documentId,
      rows: {},
      posting: [debitAccount('externalFunds', excessAmount), creditAccount('cash', excessAmount)],
    });
  }
}
