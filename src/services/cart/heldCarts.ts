import * as v from 'valibot';

import { cartSchema, type Cart } from '@/domain/cart/Cart';

import { saveActiveCart } from './activeCart';
import { readLocalValue, writeLocalValue, type LocalValue } from '../localValues';
import type { ServiceContext } from '../ServiceContext';
import { runInTransaction } from '../writePath/runInTransaction';

interface HeldCart {
  cart: Cart;
  heldAt: number;
}

const HELD_CARTS: LocalValue<HeldCart[]> = {
  key: 'heldCarts',
  schema: v.array(v.object({ cart: cartSchema, heldAt: v.number() })),
  defaultValue: [],
};

export function listHeldCarts(context: ServiceContext): Promise<HeldCart[]> {
  return readLocalValue(context, HELD_CARTS);
}

/** Puts activeCart on hold unless it is empty, and activates nextCart, which is a held or a new cart. */
export function switchCart(
  context: ServiceContext,
  { activeCart, nextCart }: { activeCart: Cart; nextCart: Cart },
): Promise<void> {
  return runInTransaction(context, async (transaction) => {
    const heldCarts = (await listHeldCarts(transaction)).filter(({ cart }) => cart.id !== nextCart.id);
    if (activeCart.lines.length > 0)
      heldCarts.push({ cart: activeCart, heldAt: transaction.clock.getTime() });
    await writeLocalValue(transaction, HELD_CARTS, heldCarts);
    await saveActiveCart(transaction, nextCart);
  });
}
