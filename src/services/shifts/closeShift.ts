import * as v from 'valibot';

import { amountSchema, noteSchema } from '@/domain/inputSchemas';
import { creditAccount, debitAccount } from '@/domain/ledger';
import type { Money } from '@/domain/money';
import { parseInput } from '@/domain/parseInput';

import type { ServiceContext } from '../ServiceContext';
import { getDrawer, requireOpenShift } from './currentShift';
import { appendDocument } from '../writePath/appendDocument';
import { runInTransaction } from '../writePath/runInTransaction';

const closeShiftInputSchema = v.object({ countedCash: amountSchema, note: v.optional(noteSchema, '') });

interface ClosedShift {
  shiftId: string;
  expectedCash: Money;
  /** countedCash − expectedCash. */
  difference: Money;
}

export function closeShift(
  context: ServiceContext,
  input: v.InferInput<typeof closeShiftInputSchema>,
): Promise<ClosedShift> {
  return runInTransaction(context, async (transaction) => {
    const { countedCash, note } = parseInput(closeShiftInputSchema, input);
    const shift = await requireOpenShift(transaction);
    const { balance: expectedCash } = await getDrawer(transaction);
    const difference = countedCash - expectedCash;
    await appendDocument(transaction, {
      type: 'shiftClose',
      shiftId: shift.id,
      note,
      rows: { shiftClose: [{ expectedCash, countedCash }] },
      posting: [debitAccount('cash', difference), creditAccount('cashOverShort', difference)],
    });
    return { shiftId: shift.id, expectedCash, difference };
  });
}
