import { createContext, use, useEffect, useState, useSyncExternalStore, type ReactNode } from 'react';
import { useErrorBoundary } from 'react-error-boundary';

import { useServiceContext } from '@/components/contexts';
import { getActiveCart } from '@/services/cart/activeCart';

import { CartStore, type CartState } from './CartStore';

const CartStoreContext = createContext<CartStore | null>(null);

export function CartProvider({ children }: { children: ReactNode }) {
  const context = useServiceContext();
  const { showBoundary } = useErrorBoundary();
  const [store, setStore] = useState<CartStore | null>(null);
  useEffect(() => {
    getActiveCart(context).then(
      (cart) => setStore((currentStore) => currentStore ?? new CartStore(context, cart)),
      showBoundary,
    );
  }, [context, showBoundary]);
  return store && <CartStoreContext value={store}>{children}</CartStoreContext>;
}

export function useCartStore(): CartStore {
  const store = use(CartStoreContext);
  if (!store) throw new Error('useCartStore requires a CartProvider');
  return store;
}

/** selectValue must return a primitive or a part of the state, not a new object. */
export function useCartState<Value>(selectValue: (state: CartState) => Value): Value {
  const store = useCartStore();
  return useSyncExternalStore(store.subscribe, () => selectValue(store.getState()));
}
