import { sql } from 'kysely';
import * as v from 'valibot';

import type { Flag } from '@/database/schema/columnSchemas';
import { DomainError } from '@/domain/errors/DomainError';
import { idSchema, noteSchema } from '@/domain/inputSchemas';
import { parseInput } from '@/domain/parseInput';
import { PAYMENT_ACCOUNTS } from '@/domain/payment';

import type { ServiceContext } from '../ServiceContext';
import { appendPartyTransaction, type RecordedTransaction } from './appendPartyTransaction';
import { requirePartyAccess } from './requirePartyAccess';
import { requireOwnerRole } from '../session/role';
import { findOpenShift } from '../shifts/currentShift';
import { runInTransaction } from '../writePath/runInTransaction';

export const reversalInputSchema = v.object({ documentId: idSchema, note: v.optional(noteSchema, '') });

/** Whether a later document reverses the row `entry`. */
export const IS_REVERSED = sql<Flag>`exists (
  select 1 from partyTransaction as reversal where reversal.reversedDocumentId = entry.documentId
)`;

/**
 * Reverses a customer or supplier payment by its own method; cash moves in the open shift's drawer.
 * The staff role may reverse only a customer payment of its open shift.
 */
export function reversePartyPayment(
  context: ServiceContext,
  input: v.InferInput<typeof reversalInputSchema>,
): Promise<RecordedTransaction> {
  return runInTransaction(context, async (transaction) => {
    const { documentId, note } = parseInput(reversalInputSchema, input);
    const { type, shiftId, partyType, partyId, amount, method, isReversed } = await transaction.database
      .selectFrom('partyTransaction as entry')
      .innerJoin('document', 'document.id', 'entry.documentId')
      .select(['type', 'shiftId', 'partyType', 'partyId', 'amount', 'method', IS_REVERSED.as('isReversed')])
      .where('documentId', '=', documentId)
      .executeTakeFirstOrThrow();
    await requirePartyAccess(transaction, partyType);
    if (shiftId !== (await findOpenShift(transaction))?.id) await requireOwnerRole(transaction);
    if (type !== `${partyType}Payment` || method === null) throw new DomainError('documentNotPayment');
    if (isReversed) throw new DomainError('paymentAlreadyReversed');

    return appendPartyTransaction(transaction, {
      type: `${partyType}PaymentReversal`,
      partyType,
      partyId,
      amount: -amount,
      offsetAccount: PAYMENT_ACCOUNTS[method],
      method,
      reversedDocumentId: documentId,
      note,
    });
  });
}
