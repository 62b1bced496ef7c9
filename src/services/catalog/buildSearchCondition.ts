import { sql, type RawBuilder, type SqlBool } from 'kysely';

import type { Database } from '@/database/Database';
import { bindList, containsSearchTerms } from '@/database/sqlFragments';
import { getBarcodeKey } from '@/domain/barcode';
import { normalizeDigits } from '@/domain/decimalText';

/** Fewer digits, such as the 500 of "500 g", would match barcodes by chance. */
const PARTIAL_BARCODE_PATTERN = /^\S*\d{4}\S*$/;

/** From this many matches on, testing each product fills a page sooner than collecting every match. */
const DENSE_MATCH_COUNT = 500;

async function buildBarcodeCondition(database: Database, query: string): Promise<RawBuilder<SqlBool> | null> {
  const code = normalizeDigits(query.trim());
  const matchesCode = PARTIAL_BARCODE_PATTERN.test(code)
    ? sql`(instr(lookupKey, ${code}) or lookupKey = ${getBarcodeKey(code)}) and barcode.isArchived = 0`
    : sql`lookupKey = ${getBarcodeKey(code)} and barcode.isArchived = 0`;
  // The subquery reads only the index barcodeByLookupKey, which lacks productId.
  const { rows } = await sql<{ productId: string }>`select productId from barcode
    where id in (select id from barcode where ${matchesCode} limit ${DENSE_MATCH_COUNT})`.execute(database);

  if (rows.length === 0) return null;
  if (rows.length < DENSE_MATCH_COUNT)
    return sql`product.id in ${bindList(rows.map((row) => row.productId))}`;
  return sql`exists (select 1 from barcode where barcode.productId = product.id and ${matchesCode})`;
}

/** Matches the words of a product's name and SKU in any order, a whole barcode, or a part of one. */
export async function buildSearchCondition(database: Database, query: string): Promise<RawBuilder<SqlBool>> {
  const matchesText = containsSearchTerms('product.searchText', query);
  const matchesBarcode = await buildBarcodeCondition(database, query);
  return matchesBarcode ? sql`(${matchesText} or ${matchesBarcode})` : matchesText;
}
