import * as v from 'valibot';

import { CASH_IN_REASONS, CASH_MOVEMENT_ACCOUNTS, CASH_OUT_REASONS } from '@/domain/cashMovement';
import { noteSchema, positiveAmountSchema } from '@/domain/inputSchemas';
import { creditAccount, debitAccount } from '@/domain/ledger';
import { parseInput } from '@/domain/parseInput';

import type { ServiceContext } from '../ServiceContext';
import { requireOpenShift } from './currentShift';
import { appendDocument } from '../writePath/appendDocument';
import { runInTransaction } from '../writePath/runInTransaction';

const commonEntries = { amount: positiveAmountSchema, note: v.optional(noteSchema, '') };

export const cashMovementInputSchema = v.variant('type', [
  v.object({ type: v.literal('cashIn'), reason: v.picklist(CASH_IN_REASONS), ...commonEntries }),
  v.object({ type: v.literal('cashOut'), reason: v.picklist(CASH_OUT_REASONS), ...commonEntries }),
]);

export type CashMovementType = v.InferInput<typeof cashMovementInputSchema>['type'];

export function recordCashMovement(
  context: ServiceContext,
  input: v.InferInput<typeof cashMovementInputSchema>,
): Promise<void> {
  return runInTransaction(context, async (transaction) => {
    const { type, reason, amount, note } = parseInput(cashMovementInputSchema, input);
    const shift = await requireOpenShift(transaction);
    const signedAmount = type === 'cashIn' ? amount : -amount;
    await appendDocument(transaction, {
      type,
      shiftId: shift.id,
      note,
      rows: { cashMovement: [{ reason, amount: signedAmount }] },
      posting: [
        debitAccount('cash', signedAmount),
        creditAccount(CASH_MOVEMENT_ACCOUNTS[reason], signedAmount),
      ],
    });
  });
}
