import { groupBy, unionBy } from 'es-toolkit/array';

import { bindList } from '@/database/sqlFragments';
import { getBarcodeKey } from '@/domain/barcode';
import { limitBatches, type ExpiryBatch } from '@/domain/expiryBatches';

import { getAppliedRecord, type PlannedRow, type SaveOptions } from './Importer';
import { listRecordBarcodes } from './planProducts';
import { resolveEntityIds } from './resolveEntityIds';
import { createProducts } from '../../catalog/createProduct';
import type { ProductFields, ProductInput } from '../../catalog/productInputSchema';
import type { ProductUpdateInput } from '../../catalog/productUpdateSchema';
import { updateProducts } from '../../catalog/updateProduct';
import type { TransactionContext } from '../../writePath/runInTransaction';
import type { ImportRecord } from '../values/fieldParsers';

/** An expiry date covers the whole quantity. Returns undefined when record does not date its stock. */
function listRecordBatches({ quantity = 0, batches, expiryDate }: ImportRecord): ExpiryBatch[] | undefined {
  if (batches) return limitBatches(batches, quantity);
  return expiryDate ? [{ expiryDate, quantity }] : undefined;
}

/** An import never removes a barcode, and only the list of other barcodes can change a pack price. */
function mergeBarcodes(record: ImportRecord, storedBarcodes: ProductFields['barcodes'] = []) {
  const preferredBarcodes = [...(record.otherBarcodes ?? []), ...storedBarcodes];
  return unionBy(preferredBarcodes, listRecordBarcodes(record), ({ code }) => getBarcodeKey(code));
}

async function loadBarcodesByProductId({ database }: TransactionContext, rows: readonly PlannedRow[]) {
  const barcodes = await database
    .selectFrom('barcode')
    .select(['productId', 'code', 'packSize', 'packPrice'])
    .where('productId', 'in', bindList(rows.flatMap((row) => row.match?.id ?? [])))
    .where('isArchived', '=', 0)
    .execute();
  return groupBy(barcodes, (barcode) => barcode.productId);
}

export async function saveProducts(
  transaction: TransactionContext,
  rows: readonly PlannedRow[],
  options: SaveOptions,
): Promise<void> {
  const categoryNames = rows.map((row) => row.record.categoryName);
  const supplierNames = rows.map((row) => row.record.supplierName);
  const categoryIds = await resolveEntityIds(transaction, 'category', categoryNames);
  const supplierIds = await resolveEntityIds(transaction, 'supplier', supplierNames);
  const barcodesByProductId = await loadBarcodesByProductId(transaction, rows);

  const creations: ProductInput[] = [];
  const updates: ProductUpdateInput[] = [];
  for (const row of rows) {
    const { match } = row;
    const record = getAppliedRecord(row, options);
    const fields = {
      ...record,
      categoryId: categoryIds.get(record.categoryName),
      supplierId: supplierIds.get(record.supplierName),
      batches: listRecordBatches(record),
      barcodes: match ? mergeBarcodes(record, barcodesByProductId[match.id]) : listRecordBarcodes(record),
    };
    if (match) updates.push({ ...fields, productId: match.id });
    else creations.push({ ...fields, name: record.name ?? '', salePrice: record.salePrice ?? 0 });
  }
  if (updates.length > 0) await updateProducts(transaction, updates, 'import');
  if (creations.length > 0) await createProducts(transaction, creations, 'import');
}
