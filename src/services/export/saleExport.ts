import { sql, type InferResult } from 'kysely';

import type { Database } from '@/database/Database';
import type { Money } from '@/domain/money';
import { PAYMENT_METHODS } from '@/domain/payment';

import { EXPORT_PAGE_SIZE, type CsvExport, type ExportColumn } from './CsvExport';
import { DOCUMENT_LINE_ORDER, buildAfterLineCondition } from './documentLineKeyset';
import { createDateEstimator } from './progressEstimators';

type SaleLineRow = InferResult<ReturnType<typeof selectSaleLines>>[number];

/** A sale's payments are only on its first line, so that the sum of each column is right. */
const PAYMENT_AMOUNTS = PAYMENT_METHODS.map((method) =>
  sql<Money | null>`iif(saleLine.lineNumber = 1, (
    select sum(amount) from salePayment where documentId = document.id and method = ${sql.lit(method)}
  ), null)`.as(method),
);

function selectSaleLines(database: Database) {
  return database
    .selectFrom('document')
    .crossJoin('sale')
    .leftJoin('sale as originalSale', 'originalSale.documentId', 'sale.originalSaleId')
    .leftJoin('customer', 'customer.id', 'sale.customerId')
    .crossJoin('saleLine')
    .whereRef('sale.documentId', '=', 'document.id')
    .whereRef('saleLine.documentId', '=', 'document.id')
    .select(['document.id', 'type', 'businessDate', 'occurredAt', 'utcOffsetMinutes', 'sale.roundingAmount'])
    .select(['lineNumber', 'saleLine.name', 'unit', 'quantity', 'packSize', 'unitPrice', 'discountAmount'])
    .select(['lineTotal', 'vatRateBasisPoints', 'vatAmount', 'costAmount', 'customer.name as customerName'])
    .select(({ fn }) => fn.coalesce('sale.receiptNumber', 'originalSale.receiptNumber').as('receiptNumber'))
    .select(PAYMENT_AMOUNTS);
}

/** One row per line of every sale, refund and void. */
export const saleExport: CsvExport<SaleLineRow> = {
  listPage: ({ database }, lastRow) =>
    selectSaleLines(database)
      .where(buildAfterLineCondition(lastRow))
      .orderBy(DOCUMENT_LINE_ORDER)
      .limit(EXPORT_PAGE_SIZE)
      .execute(),
  createProgressEstimator: createDateEstimator,
  listColumns: ({
    t,
    formatAmount,
    formatQuantity,
    formatRate,
    formatUnit,
    formatTimestamp,
    formatDocumentType,
  }) => [
    [t('importExport.columns.date'), formatTimestamp],
    [t('importExport.columns.type'), (row) => formatDocumentType(row.type)],
    [t('sales.receipt'), (row) => row.receiptNumber],
    [t('sales.customer'), (row) => row.customerName],
    [t('importExport.columns.product'), (row) => row.name],
    [t('common.quantity'), (row) => formatQuantity(row.quantity)],
    [t('importExport.fields.unit'), (row) => formatUnit(row.unit)],
    [t('importExport.columns.packSize'), (row) => row.packSize],
    [t('importExport.fields.salePrice'), (row) => formatAmount(row.unitPrice)],
    [t('sales.discount'), (row) => formatAmount(row.discountAmount)],
    [t('common.total'), (row) => formatAmount(row.lineTotal)],
    [t('common.vatRate'), (row) => formatRate(row.vatRateBasisPoints)],
    [t('common.vat'), (row) => formatAmount(row.vatAmount)],
    [t('importExport.columns.cost'), (row) => formatAmount(row.costAmount)],
    [t('sales.rounding'), (row) => formatAmount(row.lineNumber === 1 ? row.roundingAmount : null)],
    ...PAYMENT_METHODS.map((method): ExportColumn<SaleLineRow> => [
      t(`common.paymentMethods.${method}`),
      (row) => formatAmount(row[method]),
    ]),
  ],
};
