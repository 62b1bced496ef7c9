import { uniq } from 'es-toolkit/array';
import { omit } from 'es-toolkit/object';

import { toFlag } from '@/database/schema/columnSchemas';
import { DomainError } from '@/domain/errors/DomainError';
import { parseInput } from '@/domain/parseInput';

import { applyStockEdits } from './applyStockEdits';
import { productUpdateSchema, type ProductUpdate, type ProductUpdateInput } from './productUpdateSchema';
import { replaceBarcodes } from './replaceBarcodes';
import { ensureVatRates } from '../business/vatRates';
import type { ServiceContext } from '../ServiceContext';
import { requireOwnerRole } from '../session/role';
import type { CountReason } from '../stock/appendStockCount';
import { StockMovementBuilder } from '../stock/StockMovementBuilder';
import { runInTransaction } from '../writePath/runInTransaction';
import { updateEntities, type EntityPatch } from '../writePath/writeEntities';

function toOptionalFlag(value: boolean | undefined) {
  return value === undefined ? undefined : toFlag(value);
}

function buildProductPatch(update: ProductUpdate): EntityPatch<'product'> {
  return {
    ...omit(update, ['productId', 'barcodes', 'quantity', 'batches', 'stockSnapshot']),
    isFavorite: toOptionalFlag(update.isFavorite),
    isOpenPrice: toOptionalFlag(update.isOpenPrice),
    tracksStock: toOptionalFlag(update.tracksStock),
  };
}

/**
 * Updates distinct products with a constant number of statements per thousand, and writes only what differs.
 * A new costPrice revalues the stock, a new quantity records a count, and tracksStock = false counts to zero.
 * Returns the ids of changed products.
 */
export function updateProducts(
  context: ServiceContext,
  inputs: readonly ProductUpdateInput[],
  countReason: CountReason = 'correction',
): Promise<string[]> {
  return runInTransaction(context, async (transaction) => {
    await requireOwnerRole(transaction);
    const updates = inputs.map((input) => parseInput(productUpdateSchema, input));
    const productIds = uniq(updates.map((update) => update.productId));
    if (productIds.length < updates.length) throw new DomainError('inputInvalid', { field: 'productId' });

    const stock = await StockMovementBuilder.load(transaction, productIds);
    const edits = updates.map((update) => ({ ...stock.getProductStock(update.productId), update }));
    const patches = updates.map((update) => ({ id: update.productId, patch: buildProductPatch(update) }));
    const barcodeLists = edits.flatMap(({ product, update: { name = product.name, barcodes } }) =>
      barcodes ? { id: product.id, name, barcodes } : [],
    );

    await ensureVatRates(
      transaction,
      updates.flatMap((update) => update.vatRateBasisPoints ?? []),
    );
    return uniq([
      ...(await updateEntities(transaction, 'product', patches)),
      ...(await replaceBarcodes(transaction, barcodeLists)),
      ...(await applyStockEdits(transaction, edits, countReason)),
    ]);
  });
}

export async function updateProduct(context: ServiceContext, input: ProductUpdateInput): Promise<void> {
  await updateProducts(context, [input]);
}
