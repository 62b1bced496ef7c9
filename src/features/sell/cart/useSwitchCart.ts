import { useQueryClient } from '@tanstack/react-query';

import type { Cart } from '@/domain/cart/Cart';

import { useCartStore } from './CartProvider';

/** Returns a function that holds the current cart and resumes heldCart, or starts a new cart. */
export function useSwitchCart() {
  const store = useCartStore();
  const queryClient = useQueryClient();
  return async (heldCart?: Cart) => {
    await store.switchTo(heldCart);
    await queryClient.invalidateQueries();
  };
}
