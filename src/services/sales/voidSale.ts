import * as v from 'valibot';

import type { DocumentRows } from '@/database/schema/documentTables';
import { DomainError } from '@/domain/errors/DomainError';
import type { SalesErrorCode } from '@/domain/errors/SalesErrorCode';
import { idSchema } from '@/domain/inputSchemas';
import { parseInput } from '@/domain/parseInput';

import type { ServiceContext } from '../ServiceContext';
import { appendReversal } from './appendReversal';
import { listRemainingLines } from './remainingLines';
import { getOriginalSale, listSalePayments, type SaleDocument } from './saleDocuments';
import { findOpenShift } from '../shifts/currentShift';
import { runInTransaction } from '../writePath/runInTransaction';

const voidInputSchema = v.object({ saleId: idSchema });

/** Returns why sale cannot be voided, or null if it can. */
export async function findVoidErrorCode(
  context: ServiceContext,
  sale: SaleDocument,
): Promise<SalesErrorCode | null> {
  if (sale.reversalStatus === 'voided') return 'saleAlreadyVoided';
  if (sale.reversalStatus !== null) return 'saleHasRefund';
  const shift = await findOpenShift(context);
  return sale.shiftId === shift?.id && sale.deviceId === context.deviceId ? null : 'saleOutsideShift';
}

/** Reverses the stored amounts of a whole sale and returns its goods to stock. */
export function voidSale(
  context: ServiceContext,
  input: v.InferInput<typeof voidInputSchema>,
): Promise<DocumentRows['sale']> {
  return runInTransaction(context, async (transaction) => {
    const { saleId } = parseInput(voidInputSchema, input);
    const sale = await getOriginalSale(transaction, saleId);
    const errorCode = await findVoidErrorCode(transaction, sale);
    if (errorCode) throw new DomainError(errorCode);

    return appendReversal(transaction, {
      type: 'void',
      saleId,
      customerId: sale.customerId,
      lines: await listRemainingLines(transaction, saleId),
      payments: await listSalePayments(transaction, saleId),
      isRestocked: true,
    });
  });
}
