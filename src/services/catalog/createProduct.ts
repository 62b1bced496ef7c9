import { sumBy } from 'es-toolkit/math';

import { toFlag } from '@/database/schema/columnSchemas';
import type { MasterRows } from '@/database/schema/masterTables';
import { creditAccount, debitAccount } from '@/domain/ledger';
import { parseInput } from '@/domain/parseInput';
import type { StockChange } from '@/domain/stockMovement';

import { productInputSchema, type ProductFields, type ProductInput } from './productInputSchema';
import { getProductSummary, type ProductSummary } from './productSummary';
import { getBusiness } from '../business/getBusiness';
import { ensureVatRates } from '../business/vatRates';
import { requireProductCapacity } from '../license/productCapacity';
import type { ServiceContext } from '../ServiceContext';
import { requireBatchesWithinQuantity } from './requireBatchesWithinQuantity';
import { requireUnusedBarcodes } from './requireUnusedBarcodes';
import { requireOwnerRole } from '../session/role';
import { StockMovementBuilder } from '../stock/StockMovementBuilder';
import { appendDocument } from '../writePath/appendDocument';
import { runInTransaction, type TransactionContext } from '../writePath/runInTransaction';
import { createEntities } from '../writePath/writeEntities';

type NewProduct = MasterRows['product'] & Pick<ProductFields, 'barcodes' | 'quantity' | 'batches'>;
type OpeningReason = 'opening' | 'import';

async function recordOpeningStock(
  transaction: TransactionContext,
  products: NewProduct[],
  reason: OpeningReason,
) {
  const trackedProducts = products.filter((product) => product.tracksStock);
  const stock = new StockMovementBuilder(
    trackedProducts.map((product) => ({ product, state: { quantity: 0, value: 0, batches: [] } })),
  );
  for (const { id, quantity, batches } of trackedProducts) {
    requireBatchesWithinQuantity(batches, quantity);
    if (quantity === 0) continue;
    const change: StockChange =
      quantity > 0 ? { type: 'increase', quantity, batches } : { type: 'decrease', quantity: -quantity };
    stock.applyChange({ productId: id, reason, change });
  }
  if (stock.movements.length === 0) return;

  const value = sumBy(stock.movements, (movement) => movement.valueDelta);
  await appendDocument(transaction, {
    type: 'openingStock',
    rows: { stockMovement: stock.movements },
    posting: [debitAccount('inventory', value), creditAccount('openingEquity', value)],
  });
}

/** Creates products with a constant number of statements per thousand. Returns their ids in input order. */
export function createProducts(
  context: ServiceContext,
  inputs: readonly ProductInput[],
  reason: OpeningReason = 'opening',
): Promise<string[]> {
  return runInTransaction(context, async (transaction) => {
    await requireOwnerRole(transaction);
    await requireProductCapacity(transaction, inputs.length);
    const business = await getBusiness(transaction);
    const products = inputs.map((input): NewProduct => {
      const fields = parseInput(productInputSchema, input);
      return {
        ...fields,
        id: transaction.generateId(),
        vatRateBasisPoints: fields.vatRateBasisPoints ?? business.defaultVatRateBasisPoints,
        isFavorite: toFlag(fields.isFavorite),
        isOpenPrice: toFlag(fields.isOpenPrice),
        tracksStock: toFlag(fields.tracksStock),
        isArchived: 0,
      };
    });
    await requireUnusedBarcodes(transaction, products);

    const barcodes = products.flatMap((product) =>
      product.barcodes.map((barcode): MasterRows['barcode'] => ({
        ...barcode,
        id: transaction.generateId(),
        productId: product.id,
        isArchived: 0,
      })),
    );
    await ensureVatRates(
      transaction,
      products.map((product) => product.vatRateBasisPoints),
    );
    await createEntities(transaction, 'product', products);
    await createEntities(transaction, 'barcode', barcodes);
    await recordOpeningStock(transaction, products, reason);
    return products.map((product) => product.id);
  });
}

export async function createProduct(context: ServiceContext, input: ProductInput): Promise<ProductSummary> {
  const [productId = ''] = await createProducts(context, [input]);
  return getProductSummary(context, { productId });
}
