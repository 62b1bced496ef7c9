import { sumBy } from 'es-toolkit/math';

import type { DocumentRows } from '@/database/schema/documentTables';
import { DomainError } from '@/domain/errors/DomainError';
import { creditAccount, debitAccount } from '@/domain/ledger';
import { negateAmount } from '@/domain/money';
import { PAYMENT_ACCOUNTS } from '@/domain/payment';
import type { SalePayment } from '@/domain/salePayments';

import { mapLineAmounts, type SaleLine } from './remainingLines';
import { restockLines } from './restockLines';
import { requireOpenShift } from '../shifts/currentShift';
import { appendDocument, type DraftRow } from '../writePath/appendDocument';
import type { TransactionContext } from '../writePath/runInTransaction';

/** Quantities and amounts are positive here, and are stored negated. */
interface Reversal {
  type: 'refund' | 'void';
  saleId: string;
  customerId: string | null;
  /** The reversed parts of the sale's lines, with their original line numbers. */
  lines: SaleLine[];
  payments: Pick<SalePayment, 'method' | 'amount'>[];
  isRestocked: boolean;
  note?: string;
}

function buildCreditTransactions({ payments, customerId }: Reversal): DraftRow<'partyTransaction'>[] {
  const amount = sumBy(payments, (payment) => (payment.method === 'credit' ? -payment.amount : 0));
  if (amount === 0) return [];
  if (customerId === null) throw new DomainError('customerRequired');
  return [{ partyType: 'customer', partyId: customerId, amount, method: null, reversedDocumentId: null }];
}

async function buildStockReturn(transaction: TransactionContext, reversal: Reversal) {
  const { type, saleId, lines, isRestocked } = reversal;
  const { movements, restockedCost } = isRestocked
    ? await restockLines(transaction, { saleId, lines, reason: type })
    : { movements: [], restockedCost: 0 };
  const lostCost = sumBy(lines, (line) => line.costAmount) - restockedCost;
  // addedValue differs from restockedCost when stock is negative, and the difference stays in `cogs`.
  const addedValue = sumBy(movements, (movement) => movement.valueDelta);
  return {
    movements,
    posting: [
      debitAccount('inventory', addedValue),
      debitAccount('inventoryLoss', lostCost),
      creditAccount('cogs', addedValue + lostCost),
    ],
  };
}

/** Appends a refund or a void to the open shift. */
export async function appendReversal(
  transaction: TransactionContext,
  reversal: Reversal,
): Promise<DocumentRows['sale']> {
  const { type, saleId, customerId, lines, payments, note } = reversal;
  const shift = await requireOpenShift(transaction);
  const stockReturn = await buildStockReturn(transaction, reversal);
  const total = sumBy(lines, (line) => line.lineTotal);
  const vatTotal = sumBy(lines, (line) => line.vatAmount);
  const roundingAmount = sumBy(payments, (payment) => payment.amount) - total;
  const sale = {
    documentId: transaction.generateId(),
    receiptNumber: null,
    originalSaleId: saleId,
    customerId,
    total: negateAmount(total),
    vatTotal: negateAmount(vatTotal),
    roundingAmount: negateAmount(roundingAmount),
  };

  await appendDocument(transaction, {
    id: sale.documentId,
    type,
    shiftId: shift.id,
    note,
    rows: {
      sale: [sale],
      saleLine: lines.map((line) => ({
        ...mapLineAmounts(line, negateAmount),
        originalLineNumber: line.lineNumber,
      })),
      salePayment: payments.map(({ method, amount }) => ({ method, amount: -amount, tendered: null })),
      stockMovement: stockReturn.movements,
      partyTransaction: buildCreditTransactions(reversal),
    },
    posting: [
      debitAccount(type === 'void' ? 'sales' : 'salesReturns', total - vatTotal),
      debitAccount('vatPayable', vatTotal),
      debitAccount('cashRounding', roundingAmount),
      ...payments.map(({ method, amount }) => creditAccount(PAYMENT_ACCOUNTS[method], amount)),
      ...stockReturn.posting,
    ],
  });
  return sale;
}
