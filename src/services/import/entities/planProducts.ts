import { getBarcodeKey } from '@/domain/barcode';

import { skipRows, skipUnnamedRows, type ImportPlan, type PlannedRow, type StoredEntity } from './Importer';
import { getNameKey, matchRecords } from './matchRecords';
import type { ProductFields } from '../../catalog/productInputSchema';
import { createSkippedRow, type SkippedRow, type SkipReason } from '../SkippedRow';
import type { ImportRecord } from '../values/fieldParsers';

interface Catalog {
  products: readonly StoredEntity[];
  barcodes: readonly { productId: string; lookupKey: string; packSize: number }[];
  /** The number of products that may still be created. */
  remainingCapacity: number;
}

export function listRecordBarcodes({ barcode, otherBarcodes = [] }: ImportRecord): ProductFields['barcodes'] {
  return barcode ? [{ code: barcode, packSize: 1, packPrice: null }, ...otherBarcodes] : otherBarcodes;
}

function getSkuKey({ sku }: { sku?: string }): string {
  return sku ? `sku:${sku}` : '';
}

/** Returns the records whose barcodes are new or all belong to one product that no earlier record matched. */
function matchByBarcode(records: readonly ImportRecord[], catalog: Catalog) {
  const storedBarcodes = new Map(catalog.barcodes.map((barcode) => [barcode.lookupKey, barcode]));
  const unpairedProducts = new Map(catalog.products.map((product) => [product.id, product]));
  const keysInFile = new Set<string>();
  const matches = new Map<ImportRecord, StoredEntity>();

  function matchRecord(record: ImportRecord): SkipReason | null {
    let product: StoredEntity | undefined;
    for (const { code, packSize } of listRecordBarcodes(record)) {
      const lookupKey = getBarcodeKey(code);
      if (keysInFile.has(lookupKey)) return 'duplicateBarcode';
      keysInFile.add(lookupKey);
      const storedBarcode = storedBarcodes.get(lookupKey);
      if (!storedBarcode) continue;
      product ??= unpairedProducts.get(storedBarcode.productId);
      // The packSize check keeps a row with a case's barcode and price from repricing the single item.
      if (product?.id !== storedBarcode.productId || storedBarcode.packSize !== packSize)
        return 'barcodeInUse';
    }
    if (product) {
      unpairedProducts.delete(product.id);
      matches.set(record, product);
    }
    return null;
  }

  const validRecords: ImportRecord[] = [];
  const skippedRows: SkippedRow[] = [];
  for (const record of records) {
    const reason = matchRecord(record);
    if (reason === null) validRecords.push(record);
    else skippedRows.push(createSkippedRow(record, reason));
  }
  return { validRecords, skippedRows, matches };
}

function findMissingPrice({ record, match }: PlannedRow): SkipReason | null {
  return match === null && record.salePrice === undefined && !record.isOpenPrice ? 'priceMissing' : null;
}

function skipRowsPastCapacity(plan: ImportPlan, remainingCapacity: number): ImportPlan {
  const excessRows = new Set(plan.rows.filter((row) => row.match === null).slice(remainingCapacity));
  return skipRows(plan, (row) => (excessRows.has(row) ? 'productLimitReached' : null));
}

/** Matches records with the active products of catalog by barcode, then SKU, then name. */
export function planProducts(records: readonly ImportRecord[], catalog: Catalog): ImportPlan {
  const { validRecords, skippedRows, matches } = matchByBarcode(records, catalog);
  const plan = matchRecords(validRecords, catalog.products, {
    keySelectors: [getSkuKey, getNameKey],
    knownMatches: matches,
  });
  const namedPlan = skipUnnamedRows({ rows: plan.rows, skippedRows: [...skippedRows, ...plan.skippedRows] });
  return skipRowsPastCapacity(skipRows(namedPlan, findMissingPrice), catalog.remainingCapacity);
}
