import * as v from 'valibot';

import { CASH_IN_REASONS, CASH_OUT_REASONS } from '@/domain/cashMovement';
import { DOCUMENT_TYPES } from '@/domain/documentType';
import { ACCOUNTS } from '@/domain/ledger';
import { PAYMENT_METHODS } from '@/domain/payment';
import { UNITS } from '@/domain/quantity';
import { STOCK_MOVEMENT_REASONS } from '@/domain/stockMovement';

import {
  integerColumn,
  nullableIntegerColumn,
  nullableTextColumn,
  textColumn,
  type InferRows,
} from './columnSchemas';

const lineKey = { documentId: textColumn, lineNumber: integerColumn };
const paymentMethodColumn = v.picklist(PAYMENT_METHODS);

/** Document tables are insert-only. `document` is the header of every other row and comes first. */
export const DOCUMENT_ROW_SCHEMAS = {
  document: v.object({
    id: textColumn,
    type: v.picklist(DOCUMENT_TYPES),
    deviceId: textColumn,
    /** The id of the shift's `shiftOpen` document. Set on every document that posts to `cash`. */
    shiftId: nullableTextColumn,
    occurredAt: integerColumn,
    utcOffsetMinutes: integerColumn,
    businessDate: textColumn,
    note: textColumn,
  }),
  /** A sale, refund or void. Refunds and voids store negative amounts and quantities, so reports are sums. */
  sale: v.object({
    documentId: textColumn,
    /** Null on a refund or void. */
    receiptNumber: nullableTextColumn,
    originalSaleId: nullableTextColumn,
    customerId: nullableTextColumn,
    /** The sum of line totals. Payments sum to total + roundingAmount. */
    total: integerColumn,
    vatTotal: integerColumn,
    roundingAmount: integerColumn,
  }),
  saleLine: v.object({
    ...lineKey,
    /** Null on an amount-only line. */
    productId: nullableTextColumn,
    /** The product's name at the time of sale. May be empty on an amount-only line. */
    name: textColumn,
    unit: v.picklist(UNITS),
    /** Counts packs; the stock quantity is quantity × packSize. */
    quantity: integerColumn,
    packSize: integerColumn,
    unitPrice: integerColumn,
    discountAmount: integerColumn,
    lineTotal: integerColumn,
    vatRateBasisPoints: integerColumn,
    vatAmount: integerColumn,
    costAmount: integerColumn,
    /** On a refund or void, the reversed line of the original sale. */
    originalLineNumber: nullableIntegerColumn,
  }),
  salePayment: v.object({
    ...lineKey,
    method: paymentMethodColumn,
    amount: integerColumn,
    tendered: nullableIntegerColumn,
  }),
  shiftOpen: v.object({
    documentId: textColumn,
    drawerId: textColumn,
    /** Counts the shifts of one drawer, starting at 1. */
    shiftNumber: integerColumn,
    openingFloat: integerColumn,
  }),
  shiftClose: v.object({ documentId: textColumn, expectedCash: integerColumn, countedCash: integerColumn }),
  cashMovement: v.object({
    documentId: textColumn,
    reason: v.picklist([...CASH_IN_REASONS, ...CASH_OUT_REASONS]),
    /** Positive into the drawer. */
    amount: integerColumn,
  }),
  /** A change in the balance of a party: a customer or a supplier. */
  partyTransaction: v.object({
    documentId: textColumn,
    partyType: v.picklist(['customer', 'supplier']),
    partyId: textColumn,
    /** Positive increases the debt: the customer's to the shop, or the shop's to the supplier. */
    amount: integerColumn,
    method: v.nullable(paymentMethodColumn),
    reversedDocumentId: nullableTextColumn,
  }),
  /** A delivery, or with negative amounts and quantities a return to the supplier. */
  delivery: v.object({
    documentId: textColumn,
    supplierId: nullableTextColumn,
    /** From the drawer, from the bank, or on account. */
    method: v.picklist(['cash', 'transfer', 'credit']),
    netTotal: integerColumn,
    vatTotal: integerColumn,
  }),
  deliveryLine: v.object({
    ...lineKey,
    productId: textColumn,
    quantity: integerColumn,
    netAmount: integerColumn,
    vatRateBasisPoints: integerColumn,
    vatAmount: integerColumn,
    expiryDate: nullableTextColumn,
  }),
  stockCountLine: v.object({
    ...lineKey,
    productId: textColumn,
    /** The recorded quantity at countedAt. */
    expectedQuantity: integerColumn,
    countedQuantity: integerColumn,
    countedAt: integerColumn,
  }),
  stockMovement: v.object({
    ...lineKey,
    productId: textColumn,
    reason: v.picklist(STOCK_MOVEMENT_REASONS),
    quantityDelta: integerColumn,
    valueDelta: integerColumn,
    expiryDate: nullableTextColumn,
    /** The sale, delivery or count line that caused the movement. One line has a row per expiry date. */
    sourceLineNumber: integerColumn,
    /** Copied from the header for the history index. */
    occurredAt: integerColumn,
  }),
  ledgerEntry: v.object({
    ...lineKey,
    account: v.picklist(ACCOUNTS),
    debit: integerColumn,
    credit: integerColumn,
  }),
};

export type DocumentRows = InferRows<typeof DOCUMENT_ROW_SCHEMAS>;
export type DocumentTable = keyof DocumentRows;
export const DOCUMENT_TABLES = Object.keys(DOCUMENT_ROW_SCHEMAS) as DocumentTable[];
