import { DomainError } from '@/domain/errors/DomainError';

import type { ServiceContext } from '../ServiceContext';
import { getIsPro } from './proStatus';

export const FREE_PRODUCT_LIMIT = 100;

/** Returns how many more products can be active; Infinity with Pro. */
export async function getRemainingProductCapacity(context: ServiceContext): Promise<number> {
  if (await getIsPro(context)) return Infinity;
  const { productCount } = await context.database
    .selectFrom('product')
    .select(({ fn }) => fn.countAll<number>().as('productCount'))
    .where('isArchived', '=', 0)
    .executeTakeFirstOrThrow();
  return Math.max(FREE_PRODUCT_LIMIT - productCount, 0);
}

export async function requireProductCapacity(
  context: ServiceContext,
  addedProductCount: number,
): Promise<void> {
  if (addedProductCount > (await getRemainingProductCapacity(context))) {
    throw new DomainError('productLimitReached', { limit: FREE_PRODUCT_LIMIT });
  }
}
