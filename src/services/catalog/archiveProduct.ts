import * as v from 'valibot';

import { idSchema } from '@/domain/inputSchemas';
import { parseInput } from '@/domain/parseInput';

import { getProductSummary, type ProductSummary } from './productSummary';
import { ensureVatRates } from '../business/vatRates';
import { requireProductCapacity } from '../license/productCapacity';
import type { ServiceContext } from '../ServiceContext';
import { requireOwnerRole } from '../session/role';
import { appendStockCount } from '../stock/appendStockCount';
import { recordStockLoss } from '../stock/recordStockLoss';
import { runInTransaction, type TransactionContext } from '../writePath/runInTransaction';
import { updateEntities, updateEntity } from '../writePath/writeEntities';

const productIdInputSchema = v.object({ productId: idSchema });
type ProductIdInput = v.InferInput<typeof productIdInputSchema>;

/** Writes off the stock on hand, or counts negative stock to zero, and hides the product. */
export function archiveProduct(context: ServiceContext, input: ProductIdInput): Promise<void> {
  return runInTransaction(context, async (transaction) => {
    const { productId } = parseInput(productIdInputSchema, input);
    await requireOwnerRole(transaction);
    const { quantity } = await getProductSummary(transaction, { productId });
    if (quantity > 0) await recordStockLoss(transaction, { productId, quantity, reason: 'writeOff' });
    if (quantity < 0) {
      await appendStockCount(transaction, {
        lines: [{ productId, countedQuantity: 0 }],
        reason: 'correction',
      });
    }
    await updateEntity(transaction, 'product', productId, { isArchived: 1 });
  });
}

/** Archives those barcodes of an archived product that an active product has taken since. */
async function archiveReassignedBarcodes(transaction: TransactionContext, productId: string) {
  const barcodes = await transaction.database
    .selectFrom('barcode')
    .crossJoin('barcode as duplicate')
    .crossJoin('product')
    .select('barcode.id')
    .whereRef('duplicate.lookupKey', '=', 'barcode.lookupKey')
    .whereRef('product.id', '=', 'duplicate.productId')
    .where('barcode.productId', '=', productId)
    .where('duplicate.isArchived', '=', 0)
    .where('product.isArchived', '=', 0)
    .execute();
  await updateEntities(
    transaction,
    'barcode',
    barcodes.map(({ id }) => ({ id, patch: { isArchived: 1 } })),
  );
}

async function clearArchivedCategory(transaction: TransactionContext, productId: string) {
  const category = await transaction.database
    .selectFrom('product')
    .innerJoin('category', 'category.id', 'product.categoryId')
    .select('category.isArchived')
    .where('product.id', '=', productId)
    .executeTakeFirst();
  if (category?.isArchived) await updateEntity(transaction, 'product', productId, { categoryId: null });
}

export function reactivateProduct(context: ServiceContext, input: ProductIdInput): Promise<ProductSummary> {
  return runInTransaction(context, async (transaction) => {
    const { productId } = parseInput(productIdInputSchema, input);
    await requireOwnerRole(transaction);
    const product = await getProductSummary(transaction, { productId });
    if (!product.isArchived) return product;

    await requireProductCapacity(transaction, 1);
    await archiveReassignedBarcodes(transaction, productId);
    await clearArchivedCategory(transaction, productId);
    await ensureVatRates(transaction, [product.vatRateBasisPoints]);
    await updateEntity(transaction, 'product', productId, { isArchived: 0 });
    return getProductSummary(transaction, { productId });
  });
}
