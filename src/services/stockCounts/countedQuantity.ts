import { sql } from 'kysely';
import * as v from 'valibot';

import { DomainError } from '@/domain/errors/DomainError';
import { idSchema, quantitySchema } from '@/domain/inputSchemas';
import { parseInput } from '@/domain/parseInput';
import type { Quantity } from '@/domain/quantity';

import type { ServiceContext } from '../ServiceContext';
import { loadCountedProducts, selectCountLines } from './countedProducts';
import { findStockCountDraft } from './stockCountDraft';
import { requireOwnerRole } from '../session/role';
import { runInTransaction } from '../writePath/runInTransaction';

const countedQuantitySchema = v.object({ productId: idSchema, quantity: quantitySchema });
type CountedQuantityInput = v.InferInput<typeof countedQuantitySchema>;
type ProductIdInput = Pick<CountedQuantityInput, 'productId'>;

/** One misplaced unit from another category must not become that product's whole count. */
async function requireCountableProduct(context: ServiceContext, productId: string) {
  const draft = await findStockCountDraft(context);
  const product = await context.database
    .selectFrom('product')
    .select(['name', 'categoryId', 'tracksStock'])
    .where('id', '=', productId)
    .executeTakeFirstOrThrow();
  if (!product.tracksStock) throw new DomainError('countedProductUntracked', { productName: product.name });
  if (draft?.categoryId && draft.categoryId !== product.categoryId) {
    throw new DomainError('productOutsideCount', { productName: product.name });
  }
}

/** Returns the counted quantity plus the movements since, or null if the product has not been counted. */
export async function findCountedQuantity(
  context: ServiceContext,
  { productId }: ProductIdInput,
): Promise<Quantity | null> {
  await requireCountableProduct(context, productId);
  const lineQuery = selectCountLines(context).where('line.productId', '=', productId);
  const [line] = await loadCountedProducts(context, lineQuery);
  return line ? Math.max(line.countedQuantity + line.quantity - line.expectedQuantity, 0) : null;
}

/** Stores input.quantity as the quantity that is in the shop now. */
export async function setCountedQuantity(
  context: ServiceContext,
  input: CountedQuantityInput,
): Promise<void> {
  const { productId, quantity } = parseInput(countedQuantitySchema, input);
  await requireCountableProduct(context, productId);
  await context.database
    .replaceInto('stockCountDraftLine')
    .values({ productId, countedQuantity: quantity, countedAt: context.clock.getTime() })
    .execute();
}

/** Keeps countedAt, so that another phone's sale between two scans still follows the count. */
async function increaseDraftLine(
  { database }: ServiceContext,
  { productId, quantity }: CountedQuantityInput,
) {
  await sql`replace into stockCountDraftLine (productId, countedQuantity, countedAt)
    select productId, countedQuantity + ${quantity}, countedAt from stockCountDraftLine
    where productId = ${productId}`.execute(database);
}

/** Returns the product's new counted quantity. */
export function addCountedQuantity(context: ServiceContext, input: CountedQuantityInput): Promise<Quantity> {
  return runInTransaction(context, async (transaction) => {
    const previousQuantity = (await findCountedQuantity(transaction, input)) ?? 0;
    const total = parseInput(countedQuantitySchema, {
      ...input,
      quantity: previousQuantity + input.quantity,
    });
    if (previousQuantity === 0) await setCountedQuantity(transaction, total);
    else await increaseDraftLine(transaction, input);
    return total.quantity;
  });
}

export async function removeCountedQuantity(context: ServiceContext, { productId }: ProductIdInput) {
  await requireOwnerRole(context);
  await context.database.deleteFrom('stockCountDraftLine').where('productId', '=', productId).execute();
}
