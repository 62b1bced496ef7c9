import type { DerivedRows } from './schema/DerivedRows';

/** A derived table as a grouped sum. keys and sums map its columns to SQL expressions over source. */
interface TableDefinition<Table extends keyof DerivedRows> {
  table: Table;
  /** The joins that follow `from document`. */
  joins: string;
  filter?: string;
  keys: Partial<Record<keyof DerivedRows[Table], string>>;
  sums: Partial<Record<keyof DerivedRows[Table], string>>;
}

export type DerivedTableDefinition = {
  [Table in keyof DerivedRows]: TableDefinition<Table>;
}[keyof DerivedRows];

/**
 * The single definition of every derived table. The incremental update and the integrity check are both
 * generated from it. A table with several definitions has disjoint keys in each.
 */
export const DERIVED_TABLE_DEFINITIONS: DerivedTableDefinition[] = [
  {
    table: 'stockLevel',
    joins: 'join stockMovement on documentId = document.id',
    keys: { productId: 'productId' },
    sums: { quantity: 'sum(quantityDelta)', value: 'sum(valueDelta)' },
  },
  {
    table: 'expiryBatch',
    joins: 'join stockMovement on documentId = document.id',
    filter: 'expiryDate is not null',
    keys: { productId: 'productId', expiryDate: 'expiryDate' },
    sums: { quantity: 'sum(quantityDelta)' },
  },
  {
    table: 'partyBalance',
    joins: 'join partyTransaction on documentId = document.id',
    keys: { partyId: 'partyId', partyType: 'partyType' },
    sums: { balance: 'sum(amount)' },
  },
  {
    table: 'partyHistory',
    joins: 'join partyTransaction on documentId = document.id',
    keys: {
      partyId: 'partyId',
      occurredAt: 'occurredAt',
      documentId: 'documentId',
      type: 'type',
      shiftId: 'shiftId',
      businessDate: 'businessDate',
      note: 'note',
      method: 'method',
      lineCount: `(select count(*) from saleLine where saleLine.documentId = document.id)
        + (select count(*) from deliveryLine where deliveryLine.documentId = document.id)`,
    },
    sums: { amount: 'sum(amount)' },
  },
  {
    table: 'drawerBalance',
    joins: `join ledgerEntry on ledgerEntry.documentId = document.id
            join shiftOpen on shiftOpen.documentId = document.shiftId`,
    filter: "account = 'cash'",
    keys: { drawerId: 'drawerId' },
    sums: { balance: 'sum(debit - credit)' },
  },
  {
    table: 'deviceSaleCount',
    joins: '',
    filter: "type = 'sale'",
    keys: { deviceId: 'deviceId' },
    sums: { saleCount: 'count(*)' },
  },
  {
    table: 'shiftStatus',
    joins: '',
    filter: "type in ('shiftOpen', 'shiftClose')",
    keys: { shiftId: 'shiftId' },
    sums: { closeCount: "sum(type = 'shiftClose')" },
  },
  {
    table: 'shiftDay',
    joins: '',
    filter: 'shiftId is not null',
    keys: { shiftId: 'shiftId', businessDate: 'businessDate' },
    sums: { saleCount: "sum(type = 'sale') - sum(type = 'void')" },
  },
  {
    table: 'shiftTotal',
    joins: 'join ledgerEntry on documentId = document.id',
    filter: 'shiftId is not null',
    keys: { shiftId: 'shiftId', documentType: 'type', account: 'account' },
    sums: { amount: 'sum(debit - credit)', documentCount: 'count(*)' },
  },
  {
    table: 'accountDayTotal',
    joins: 'join ledgerEntry on documentId = document.id',
    keys: { account: 'account', businessDate: 'businessDate' },
    sums: { debit: 'sum(debit)', credit: 'sum(credit)' },
  },
  {
    table: 'salesDayTotal',
    joins: 'join saleLine on documentId = document.id',
    keys: { businessDate: 'businessDate', documentType: 'type' },
    sums: {
      documentCount: 'sum(lineNumber = 1)',
      grossAmount: 'sum(lineTotal)',
      vatAmount: 'sum(vatAmount)',
      discountAmount: 'sum(discountAmount)',
      costAmount: 'sum(costAmount)',
      uncostedAmount: 'sum(iif(costAmount = 0, lineTotal, 0))',
    },
  },
  {
    table: 'paymentDayTotal',
    joins: 'join salePayment on documentId = document.id',
    keys: { businessDate: 'businessDate', method: 'method' },
    sums: { amount: 'sum(amount)' },
  },
  {
    table: 'vatDayTotal',
    joins: 'join saleLine on documentId = document.id',
    keys: { businessDate: 'businessDate', direction: "'output'", vatRateBasisPoints: 'vatRateBasisPoints' },
    sums: { netAmount: 'sum(lineTotal - vatAmount)', vatAmount: 'sum(vatAmount)' },
  },
  {
    table: 'vatDayTotal',
    joins: 'join deliveryLine on documentId = document.id',
    keys: { businessDate: 'businessDate', direction: "'input'", vatRateBasisPoints: 'vatRateBasisPoints' },
    sums: { netAmount: 'sum(netAmount)', vatAmount: 'sum(vatAmount)' },
  },
  {
    table: 'productMonthTotal',
    joins: 'join saleLine on documentId = document.id',
    keys: { businessMonth: 'substr(businessDate, 1, 7)', productId: "coalesce(productId, '')" },
    sums: {
      quantity: 'sum(quantity * packSize)',
      grossAmount: 'sum(lineTotal)',
      vatAmount: 'sum(vatAmount)',
      costAmount: 'sum(costAmount)',
    },
  },
];
