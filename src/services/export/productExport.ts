import { groupBy } from 'es-toolkit/array';
import { sql, type SqlBool } from 'kysely';

import { bindList } from '@/database/sqlFragments';

import { EXPORT_PAGE_SIZE, type CsvExport } from './CsvExport';
import { createRowCountEstimator } from './progressEstimators';
import { formatBarcodeList, formatBatchList } from '../csv/listCells';
import type { ServiceContext } from '../ServiceContext';
import { StockMovementBuilder } from '../stock/StockMovementBuilder';

async function listProductPage(context: ServiceContext, { searchText, id } = { searchText: '', id: '' }) {
  const products = await context.database
    .selectFrom('product')
    .leftJoin('category', 'category.id', 'product.categoryId')
    .leftJoin('supplier', (join) =>
      join.onRef('supplier.id', '=', 'product.supplierId').on('supplier.isArchived', '=', 0),
    )
    .selectAll('product')
    .select(['category.name as categoryName', 'supplier.name as supplierName'])
    .where('product.isArchived', '=', 0)
    .where(sql<SqlBool>`(product.searchText, product.id) > (${searchText}, ${id})`)
    .orderBy('product.searchText')
    .orderBy('product.id')
    .limit(EXPORT_PAGE_SIZE)
    .execute();
  const productIds = products.map((product) => product.id);
  const stock = await StockMovementBuilder.load(context, productIds);
  const pageBarcodes = await context.database
    .selectFrom('barcode')
    .select(['productId', 'code', 'packSize', 'packPrice'])
    .where('productId', 'in', bindList(productIds))
    .where('isArchived', '=', 0)
    .orderBy('id')
    .execute();
  const barcodesByProductId = groupBy(pageBarcodes, (barcode) => barcode.productId);

  return products.map((product) => {
    const barcodes = barcodesByProductId[product.id] ?? [];
    const mainBarcode = barcodes.find(({ packSize, packPrice }) => packSize === 1 && packPrice === null);
    const { quantity, batches } = stock.getProductStock(product.id).state;
    const onlyBatch = batches.find((batch) => batch.quantity === quantity);
    return {
      ...product,
      barcode: mainBarcode?.code ?? null,
      otherBarcodes: barcodes.filter((barcode) => barcode !== mainBarcode),
      quantity: product.tracksStock ? quantity : null,
      expiryDate: onlyBatch?.expiryDate ?? null,
      batches: onlyBatch ? [] : batches,
    };
  });
}

export const productExport: CsvExport<Awaited<ReturnType<typeof listProductPage>>[number]> = {
  listPage: listProductPage,
  createProgressEstimator: (context) => createRowCountEstimator(context, 'product'),
  listColumns: ({
    t,
    currencyExponent,
    formatAmount,
    formatQuantity,
    formatRate,
    formatUnit,
    formatFlag,
  }) => [
    [t('importExport.fields.name'), (row) => row.name],
    [t('importExport.fields.barcode'), (row) => row.barcode],
    [t('importExport.fields.categoryName'), (row) => row.categoryName],
    [t('importExport.fields.costPrice'), (row) => formatAmount(row.costPrice)],
    [t('importExport.fields.salePrice'), (row) => formatAmount(row.salePrice)],
    [t('importExport.fields.vatRateBasisPoints'), (row) => formatRate(row.vatRateBasisPoints)],
    [t('importExport.fields.quantity'), (row) => formatQuantity(row.quantity)],
    [t('importExport.fields.lowStockThreshold'), (row) => formatQuantity(row.lowStockThreshold)],
    [t('importExport.fields.expiryDate'), (row) => row.expiryDate],
    [t('importExport.fields.unit'), (row) => formatUnit(row.unit)],
    [t('importExport.fields.sku'), (row) => row.sku],
    [t('importExport.fields.supplierName'), (row) => row.supplierName],
    [t('importExport.fields.batches'), (row) => formatBatchList(row.batches)],
    [t('importExport.fields.otherBarcodes'), (row) => formatBarcodeList(row.otherBarcodes, currencyExponent)],
    [t('importExport.fields.icon'), (row) => row.icon],
    [t('importExport.fields.isFavorite'), (row) => formatFlag(row.isFavorite)],
    [t('importExport.fields.isOpenPrice'), (row) => formatFlag(row.isOpenPrice)],
    [t('importExport.fields.tracksStock'), (row) => formatFlag(row.tracksStock)],
  ],
};
