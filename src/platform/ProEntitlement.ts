export const PRO_PRODUCT_ID = 'pro';

export interface ProAccount {
  businessId: string;
  licenseKey: string | null;
}

export interface ProProduct {
  productId: string;
  owned: boolean;
}

/** Every call rejects while the store is unavailable. */
export interface ProEntitlement {
  getProduct: (account: ProAccount) => Promise<ProProduct>;
  /** Resolves with `owned: false` when the purchase continues outside the app and ends with a license key. */
  purchase: (account: ProAccount) => Promise<ProProduct>;
  restore: (account: ProAccount) => Promise<ProProduct>;
}
