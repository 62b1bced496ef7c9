import { uniqBy } from 'es-toolkit/array';
import { sumBy } from 'es-toolkit/math';
import * as v from 'valibot';

import type { DocumentRows } from '@/database/schema/documentTables';
import { DomainError } from '@/domain/errors/DomainError';
import { idSchema, noteSchema, positiveQuantitySchema } from '@/domain/inputSchemas';
import { parseInput } from '@/domain/parseInput';
import { PAYMENT_METHODS } from '@/domain/payment';
import { calculateRefundPayment, calculateRefundShare } from '@/domain/refundAmount';

import { getBusiness } from '../business/getBusiness';
import type { ServiceContext } from '../ServiceContext';
import { appendReversal } from './appendReversal';
import { listRemainingLines, mapLineAmounts, type SaleLine } from './remainingLines';
import { getOriginalSale } from './saleDocuments';
import { runInTransaction } from '../writePath/runInTransaction';

/** quantity counts packs, like the quantity of the sale's line. */
const refundLineSchema = v.object({ lineNumber: v.number(), quantity: positiveQuantitySchema });

export const refundInputSchema = v.object({
  saleId: idSchema,
  lines: v.pipe(
    v.array(refundLineSchema),
    v.nonEmpty('valueRequired'),
    v.check((lines) => uniqBy(lines, (line) => line.lineNumber).length === lines.length),
  ),
  method: v.picklist(PAYMENT_METHODS),
  isRestocked: v.optional(v.boolean(), true),
  /** Used when the sale has no customer, for a refund to `credit`. */
  customerId: v.nullish(idSchema, null),
  note: v.optional(noteSchema, ''),
});

function buildRefundLine(
  remainingLines: readonly SaleLine[],
  { lineNumber, quantity }: v.InferOutput<typeof refundLineSchema>,
): SaleLine {
  const line = remainingLines.find((candidate) => candidate.lineNumber === lineNumber);
  if (!line || quantity > line.quantity) throw new DomainError('refundExceedsSale', { lineNumber, quantity });
  return mapLineAmounts(line, (value) => calculateRefundShare(value, quantity, line.quantity));
}

/** Refunds all or part of any phone's sale in this phone's open shift. */
export function refundSale(
  context: ServiceContext,
  input: v.InferInput<typeof refundInputSchema>,
): Promise<DocumentRows['sale']> {
  return runInTransaction(context, async (transaction) => {
    const { saleId, method, isRestocked, note, ...fields } = parseInput(refundInputSchema, input);
    const sale = await getOriginalSale(transaction, saleId);
    const { cashRoundingStep } = await getBusiness(transaction);
    const remainingLines = await listRemainingLines(transaction, saleId);
    const lines = fields.lines.map((line) => buildRefundLine(remainingLines, line));
    const total = sumBy(lines, (line) => line.lineTotal);

    return appendReversal(transaction, {
      type: 'refund',
      saleId,
      customerId: sale.customerId ?? fields.customerId,
      lines,
      payments: [{ method, amount: calculateRefundPayment(total, method, cashRoundingStep) }],
      isRestocked,
      note,
    });
  });
}
