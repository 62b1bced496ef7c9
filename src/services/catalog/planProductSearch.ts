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

function buildLookupKeyCondition(code: string): RawBuilder<SqlBool> {
  const lookupKey = getBarcodeKey(code);
  if (!PARTIAL_BARCODE_PATTERN.test(code)) return sql`lookupKey = ${lookupKey}`;
  // Only the expanded key of a UPC-E code does not contain that code.
  return lookupKey.includes(code)
    ? sql`instr(lookupKey, ${code})`
    : sql`(instr(lookupKey, ${code}) or lookupKey = ${lookupKey})`;
}

/** Matches the words of a product's name and SKU in any order, a whole barcode, or a part of one. */
export async function planProductSearch(database: Database, query: string): Promise<ProductSearch> {
  const textCondition = containsSearchTerms('product.searchText', query);
  const code = normalizeDigits(query.trim());
  if (code === '') return { condition: textCondition, productIds: [] };

  const codeCondition = sql`${buildLookupKeyCondition(code)} and barcode.isArchived = 0`;
  // The subquery reads only the index barcodeByLookupKey, which lacks productId.
  const { rows } = await sql<{ productId: string }>`select productId from barcode
    where id in (select id from barcode where ${codeCondition} limit ${sql.lit(DENSE_MATCH_COUNT)})`.execute(
    database,
  );
  if (rows.length < DENSE_MATCH_COUNT)
    return { condition: textCondition, productIds: rows.map((row) => row.productId) };

  const barcodeCondition = sql`exists (select 1 from barcode where barcode.productId = product.id and ${codeCondition})`;
  return { condition: sql`(${textCondition} or ${barcodeCondition})`, productIds: [] };
}
