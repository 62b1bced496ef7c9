import { sql, type RawBuilder, type SqlBool } from 'kysely';

import type { Database } from '@/database/Database';
import { containsSearchTerms } from '@/database/sqlFragments';
import { getBarcodeKey } from '@/domain/barcode';
import { normalizeDigits } from '@/domain/decimalText';

/** Fewer digits, such as the 500 of "500 g", would match barcodes by chance. */
const PARTIAL_BARCODE_PATTERN = /^\S*\d{4}\S*$/;

/** From this many matches on, testing each product fills a page sooner than collecting every match. */
const DENSE_MATCH_COUNT = 500;

/** A product matches when it satisfies condition or is one of productIds. */
interface ProductSearch {
  condition: RawBuilder<SqlBool>;
  productIds: string[];
}

/** Matches the words of a product's name and SKU in any order, a whole barcode, or a part of one. */
export async function planProductSearch(database: Database, query: string): Promise<ProductSearch> {
  const matchesText = containsSearchTerms('product.searchText', query);
  const code = normalizeDigits(query.trim());
  if (code === '') return { condition: matchesText, productIds: [] };

  const matchesCode = PARTIAL_BARCODE_PATTERN.test(code)
    ? sql`(instr(lookupKey, ${code}) or lookupKey = ${getBarcodeKey(code)}) and barcode.isArchived = 0`
    : sql`lookupKey = ${getBarcodeKey(code)} and barcode.isArchived = 0`;
  // The subquery reads only the index barcodeByLookupKey, which lacks productId.
  const { rows } = await sql<{ productId: string }>`select productId from barcode
    where id in (select id from barcode where ${matchesCode} limit ${sql.lit(DENSE_MATCH_COUNT)})`.execute(
    database,
  );
  if (rows.length < DENSE_MATCH_COUNT)
    return { condition: matchesText, productIds: rows.map((row) => row.productId) };

  const matchesBarcode = sql`exists (select 1 from barcode where barcode.productId = product.id and ${matchesCode})`;
  return { condition: sql`(${matchesText} or ${matchesBarcode})`, productIds: [] };
}
