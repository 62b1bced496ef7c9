import { sumBy } from 'es-toolkit/math';

import type { DocumentRows } from '@/database/schema/documentTables';
import { DELIVERY_ACCOUNTS, priceDeliveryLine } from '@/domain/deliveryPricing';
import { DomainError } from '@/domain/errors/DomainError';
import { signedAmountSchema } from '@/domain/inputSchemas';
import { creditAccount, debitAccount } from '@/domain/ledger';
import { parseInput } from '@/domain/parseInput';

import type { ServiceContext } from '../ServiceContext';
import type { DeliveryFields } from './deliveryInputSchema';
import { findOpenShift, requireOpenShift } from '../shifts/currentShift';
import { StockMovementBuilder } from '../stock/StockMovementBuilder';
import { appendDocument, type DraftRow } from '../writePath/appendDocument';
import type { TransactionContext } from '../writePath/runInTransaction';

export type Delivery = DocumentRows['delivery'];
export type DeliveryDocumentType = 'delivery' | 'supplierReturn';

interface DeliveryDocument extends Pick<DeliveryFields, 'id' | 'supplierId' | 'method' | 'note'> {
  type: DeliveryDocumentType;
  /** Quantities and amounts are negative on a supplier return. */
  lines: DraftRow<'deliveryLine'>[];
  movements: DraftRow<'stockMovement'>[];
}

export async function findDelivery(
  { database }: ServiceContext,
  documentId: string | undefined,
): Promise<Delivery | undefined> {
  if (documentId === undefined) return undefined;
  return database.selectFrom('delivery').selectAll().where('documentId', '=', documentId).executeTakeFirst();
}

/** Loads the products of fields.lines and prices each line at its product's VAT rate. */
export async function loadPricedLines(
  context: ServiceContext,
  fields: Pick<DeliveryFields, 'lines' | 'isVatIncluded'>,
) {
  const productIds = fields.lines.map((line) => line.productId);
  const stock = await StockMovementBuilder.load(context, productIds);
  const lines = fields.lines.map((line) => {
    const { product } = stock.getProductStock(line.productId);
    if (product.isArchived) throw new DomainError('lineProductArchived', { productName: product.name });
    const { costPrice, vatRateBasisPoints, tracksStock } = product;
    const amounts = priceDeliveryLine({ ...line, costPrice, vatRateBasisPoints }, fields.isVatIncluded);
    return { ...line, ...amounts, vatRateBasisPoints, tracksStock };
  });
  return { stock, lines };
}

export async function appendDeliveryDocument(
  transaction: TransactionContext,
  { id, type, supplierId, method, note, lines, movements }: DeliveryDocument,
): Promise<Delivery> {
  const netTotal = sumBy(lines, (line) => line.netAmount);
  const vatTotal = sumBy(lines, (line) => line.vatAmount);
  // quantity and unitCost are each within their limit, but their product may not be.
  const amount = parseInput(signedAmountSchema, netTotal + vatTotal);
  const valueDelta = sumBy(movements, (movement) => movement.valueDelta);
  const delivery = { supplierId, method, netTotal, vatTotal };
  const shift = await (method === 'cash' ? requireOpenShift(transaction) : findOpenShift(transaction));

  const header = await appendDocument(transaction, {
    id,
    type,
    note,
    shiftId: shift?.id,
    rows: {
      delivery: [delivery],
      deliveryLine: lines,
      stockMovement: movements,
      partyTransaction:
        method === 'credit' && supplierId !== null
          ? [{ partyType: 'supplier', partyId: supplierId, amount, method: null, reversedDocumentId: null }]
          : [],
    },
    posting: [
      debitAccount('inventory', valueDelta),
      // Costing differences, and the whole cost of untracked products, whose sales post none.
      debitAccount('cogs', netTotal - valueDelta),
      debitAccount('vatReceivable', vatTotal),
      creditAccount(DELIVERY_ACCOUNTS[method], amount),
    ],
  });
  return { documentId: header.id, ...delivery };
}
