import * as v from 'valibot';

import { cartSchema, type Cart } from '@/domain/cart/Cart';
import { createEmptyCart } from '@/domain/cart/cartEdits';
import { priceCart } from '@/domain/cart/priceCart';

import { readLocalValue, writeLocalValue, type LocalValue } from '../localValues';
import { recordSale } from '../sales/recordSale';
import type { SaleInput } from '../sales/saleInputSchema';
import type { ServiceContext } from '../ServiceContext';

const ACTIVE_CART: LocalValue<Cart | null> = {
  key: 'activeCart',
  schema: v.nullable(cartSchema),
  defaultValue: null,
};

/** A saved cart whose sale exists counts as empty, so completing a sale needs no second write to clear it. */
export async function getActiveCart(context: ServiceContext): Promise<Cart> {
  const cart = await readLocalValue(context, ACTIVE_CART);
  const sale =
    cart &&
    (await context.database
      .selectFrom('sale')
      .select('documentId')
      .where('documentId', '=', cart.id)
      .executeTakeFirst());
  return cart && !sale ? cart : createEmptyCart(context.generateId());
}

export function saveActiveCart(context: ServiceContext, cart: Cart): Promise<void> {
  return writeLocalValue(context, ACTIVE_CART, cart);
}

export function sellCart(
  context: ServiceContext,
  cart: Cart,
  settlement: Pick<SaleInput, 'payments' | 'customerId' | 'isCreditLimitConfirmed'>,
) {
  const { lines, cartDiscount } = priceCart(cart);
  return recordSale(context, { id: cart.id, lines, cartDiscount, ...settlement });
}
