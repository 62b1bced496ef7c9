import type { InferResult } from 'kysely';

import type { Database } from '@/database/Database';

import { EXPORT_PAGE_SIZE, type CsvExport } from './CsvExport';
import { DOCUMENT_LINE_ORDER, buildAfterLineCondition } from './documentLineKeyset';
import { createDateEstimator } from './progressEstimators';

function selectStockMovements(database: Database) {
  return database
    .selectFrom('document')
    .crossJoin('stockMovement')
    .crossJoin('product')
    .whereRef('stockMovement.documentId', '=', 'document.id')
    .whereRef('product.id', '=', 'stockMovement.productId')
    .select(['document.id', 'businessDate', 'document.occurredAt', 'utcOffsetMinutes', 'note'])
    .select(['lineNumber', 'reason', 'quantityDelta', 'valueDelta', 'expiryDate', 'name', 'sku', 'unit']);
}

export const stockMovementExport: CsvExport<InferResult<ReturnType<typeof selectStockMovements>>[number]> = {
  listPage: ({ database }, lastRow) =>
    selectStockMovements(database)
      .where(buildAfterLineCondition(lastRow))
      .orderBy(DOCUMENT_LINE_ORDER)
      .limit(EXPORT_PAGE_SIZE)
      .execute(),
  createProgressEstimator: createDateEstimator,
  listColumns: ({ t, formatAmount, formatQuantity, formatUnit, formatTimestamp, formatMovementReason }) => [
    [t('importExport.columns.date'), formatTimestamp],
    [t('importExport.columns.type'), (row) => formatMovementReason(row.reason)],
    [t('importExport.columns.product'), (row) => row.name],
    [t('importExport.fields.sku'), (row) => row.sku],
    [t('common.quantity'), (row) => formatQuantity(row.quantityDelta)],
    [t('importExport.fields.unit'), (row) => formatUnit(row.unit)],
    [t('importExport.columns.cost'), (row) => formatAmount(row.valueDelta)],
    [t('importExport.fields.expiryDate'), (row) => row.expiryDate],
    [t('common.note'), (row) => row.note],
  ],
};
