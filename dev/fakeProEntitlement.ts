import { PRO_PRODUCT_ID, type ProProduct } from '@/platform/ProEntitlement';

/** A store where a purchase succeeds at once. setState switches ownership and availability. */
export function createFakeProEntitlement() {
  const state = { owned: false, isAvailable: true };

  async function getProduct(): Promise<ProProduct> {
    if (!state.isAvailable) throw new Error('Fake store is unavailable: isAvailable=false');
    return { productId: PRO_PRODUCT_ID, owned: state.owned };
  }

  return {
    getProduct,
    restore: getProduct,
    purchase(): Promise<ProProduct> {
      if (state.isAvailable) state.owned = true;
      return getProduct();
    },
    setState(patch: Partial<typeof state>) {
      Object.assign(state, patch);
    },
  };
}
