import * as v from 'valibot';

import { MILLISECONDS_PER_DAY } from '@/domain/calendarDate';
import { DomainError } from '@/domain/errors/DomainError';
import { amountSchema } from '@/domain/inputSchemas';
import { creditAccount, debitAccount } from '@/domain/ledger';
import { parseInput } from '@/domain/parseInput';

import type { ServiceContext } from '../ServiceContext';
import { findOpenShift, getDrawer, type OpenShift } from './currentShift';
import { appendDocument } from '../writePath/appendDocument';
import { runInTransaction } from '../writePath/runInTransaction';

const MAXIMUM_PLAUSIBLE_GAP_MS = 30 * MILLISECONDS_PER_DAY;

const openShiftInputSchema = v.object({
  openingFloat: amountSchema,
  isDateConfirmed: v.optional(v.boolean(), false),
});

/** A wrong clock would file the whole shift under the wrong business date. */
async function requirePlausibleClock({ database, clock }: ServiceContext) {
  const lastDocument = await database
    .selectFrom('document')
    .select('occurredAt')
    .orderBy('businessDate', 'desc')
    .orderBy('occurredAt', 'desc')
    .limit(1)
    .executeTakeFirst();
  if (!lastDocument) return;
  const currentTime = clock.getTime();
  const gapMs = currentTime - lastDocument.occurredAt;
  if (gapMs < 0 || gapMs > MAXIMUM_PLAUSIBLE_GAP_MS) {
    throw new DomainError('dateConfirmationRequired', {
      currentTime,
      lastDocumentTime: lastDocument.occurredAt,
    });
  }
}

export function openShift(
  context: ServiceContext,
  input: v.InferInput<typeof openShiftInputSchema>,
): Promise<OpenShift> {
  return runInTransaction(context, async (transaction) => {
    const { openingFloat, isDateConfirmed } = parseInput(openShiftInputSchema, input);
    if (await findOpenShift(transaction)) throw new DomainError('shiftAlreadyOpen');
    if (!isDateConfirmed) await requirePlausibleClock(transaction);

    const { drawerId, balance, shiftCount } = await getDrawer(transaction);
    const earlierShift = await transaction.database
      .selectFrom('shiftOpen')
      .select('documentId')
      .limit(1)
      .executeTakeFirst();
    const addedCash = openingFloat - balance;
    const id = transaction.generateId();
    const { occurredAt } = await appendDocument(transaction, {
      id,
      type: 'shiftOpen',
      shiftId: id,
      rows: { shiftOpen: [{ drawerId, shiftNumber: shiftCount + 1, openingFloat }] },
      posting: [
        debitAccount('cash', addedCash),
        creditAccount(earlierShift ? 'externalFunds' : 'openingEquity', addedCash),
      ],
    });
    return { id, openedAt: occurredAt, openingFloat };
  });
}
