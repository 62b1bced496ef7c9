import type { Importer } from './Importer';
import { planProducts } from './planProducts';
import { saveProducts } from './saveProducts';
import { getRemainingProductCapacity } from '../../license/productCapacity';
import type { ServiceContext } from '../../ServiceContext';

async function loadCatalog(context: ServiceContext) {
  const activeProducts = context.database.selectFrom('product').where('product.isArchived', '=', 0);
  return {
    products: await activeProducts.select(['id', 'name', 'sku']).execute(),
    barcodes: await activeProducts
      .innerJoin('barcode', 'barcode.productId', 'product.id')
      .select(['productId', 'lookupKey', 'packSize'])
      .where('barcode.isArchived', '=', 0)
      .execute(),
    remainingCapacity: await getRemainingProductCapacity(context),
  };
}

export const productImporter: Importer = {
  planRows: async (context, records) => planProducts(records, await loadCatalog(context)),
  saveRows: saveProducts,
  rowsPerChunk: 500,
};
