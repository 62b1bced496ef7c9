import { extractTypedBarcode } from '@/domain/barcode';

import { resolveSaleCode } from './resolveSaleCode';
import { listProducts } from '../catalog/listProducts';
import type { ServiceContext } from '../ServiceContext';

/** Returns query as a code to scan, or null when it is a search: a name, a SKU or a part of a barcode. */
export async function findSubmittedCode(
  context: ServiceContext,
  { query }: { query: string },
): Promise<string | null> {
  const code = extractTypedBarcode(query);
  if (code === null || (await resolveSaleCode(context, { code }))) return code;
  const { rows } = await listProducts(context, { query });
  return rows.length === 0 ? code : null;
}
