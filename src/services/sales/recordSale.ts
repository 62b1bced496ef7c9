import { sumBy } from 'es-toolkit/math';

import type { DocumentRows } from '@/database/schema/documentTables';
import { DomainError } from '@/domain/errors/DomainError';
import { creditAccount, debitAccount } from '@/domain/ledger';
import { parseInput } from '@/domain/parseInput';
import { PAYMENT_ACCOUNTS } from '@/domain/payment';
import { settlePayments } from '@/domain/salePayments';

import { buildSaleLines } from './buildSaleLines';
import { getNextReceiptNumber } from './getNextReceiptNumber';
import { getBusiness } from '../business/getBusiness';
import { getCustomer } from '../customers/getCustomer';
import type { ServiceContext } from '../ServiceContext';
import { saleInputSchema, type SaleFields, type SaleInput } from './saleInputSchema';
import { requireOpenShift } from '../shifts/currentShift';
import { StockMovementBuilder } from '../stock/StockMovementBuilder';
import { appendDocument, type DraftRow } from '../writePath/appendDocument';
import { runInTransaction, type TransactionContext } from '../writePath/runInTransaction';

type Sale = DocumentRows['sale'];

async function buildCreditTransactions(
  context: ServiceContext,
  fields: SaleFields,
): Promise<DraftRow<'partyTransaction'>[]> {
  const amount = sumBy(fields.payments, (payment) => (payment.method === 'credit' ? payment.amount : 0));
  if (amount === 0) return [];
  if (fields.customerId === null) throw new DomainError('customerRequired');

  const { id, name, balance, creditLimit } = await getCustomer(context, { customerId: fields.customerId });
  if (creditLimit !== null && balance + amount > creditLimit && !fields.isCreditLimitConfirmed) {
    throw new DomainError('creditLimitExceeded', {
      customerName: name,
      newBalance: balance + amount,
      creditLimit,
    });
  }
  return [{ partyType: 'customer', partyId: id, amount, method: null, reversedDocumentId: null }];
}

async function appendSale(transaction: TransactionContext, fields: SaleFields): Promise<Sale> {
  const { id, payments, customerId } = fields;
  const business = await getBusiness(transaction);
  const shift = await requireOpenShift(transaction);
  const stock = await StockMovementBuilder.load(
    transaction,
    fields.lines.flatMap((line) => line.productId ?? []),
  );
  const lines = buildSaleLines(fields, {
    stock,
    defaultVatRateBasisPoints: business.defaultVatRateBasisPoints,
    isOwnerDevice: business.ownerDeviceId === transaction.deviceId,
  });

  const total = sumBy(lines, (line) => line.lineTotal);
  const vatTotal = sumBy(lines, (line) => line.vatAmount);
  const costTotal = sumBy(lines, (line) => line.costAmount);
  const roundingAmount = settlePayments(total, payments, business.cashRoundingStep);
  const receiptNumber = await getNextReceiptNumber(transaction);
  const sale = {
    documentId: id,
    receiptNumber,
    originalSaleId: null,
    customerId,
    total,
    vatTotal,
    roundingAmount,
  };

  await appendDocument(transaction, {
    id,
    type: 'sale',
    shiftId: shift.id,
    rows: {
      sale: [sale],
      saleLine: lines,
      salePayment: payments,
      stockMovement: stock.movements,
      partyTransaction: await buildCreditTransactions(transaction, fields),
    },
    posting: [
      ...payments.map(({ method, amount }) => debitAccount(PAYMENT_ACCOUNTS[method], amount)),
      creditAccount('sales', total - vatTotal),
      creditAccount('vatPayable', vatTotal),
      creditAccount('cashRounding', roundingAmount),
      debitAccount('cogs', costTotal),
      creditAccount('inventory', costTotal),
    ],
  });
  return sale;
}

/** A second call with the same input.id returns the first sale, so a double tap cannot sell twice. */
export function recordSale(context: ServiceContext, input: SaleInput): Promise<Sale> {
  return runInTransaction(context, async (transaction) => {
    const fields = parseInput(saleInputSchema, input);
    const existingSale = await transaction.database
      .selectFrom('sale')
      .selectAll()
      .where('documentId', '=', fields.id)
      .executeTakeFirst();
    return existingSale ?? appendSale(transaction, fields);
  });
}
