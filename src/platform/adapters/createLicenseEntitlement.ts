import { verifyLicenseKey } from '@/domain/licenseKey';

import type { Links } from '../Links';
import { PRO_PRODUCT_ID, type ProAccount, type ProEntitlement } from '../ProEntitlement';

interface PublisherConfig {
  /** An Ed25519 public key in hexadecimal. */
  publicKey: string | null;
  /** `{businessId}` in it is replaced with the buyer's business id. */
  contactUrl: string | null;
}

/** Sells Pro as a license key that the publisher signs and the app verifies offline. */
export function createLicenseEntitlement(
  publisher: PublisherConfig,
  links: Pick<Links, 'openUrl'>,
): ProEntitlement {
  function requirePublisher() {
    const { publicKey, contactUrl } = publisher;
    if (!publicKey || !contactUrl) throw new Error('publisher.json lacks publicKey or contactUrl');
    return { publicKey, contactUrl };
  }

  async function getProduct({ businessId, licenseKey }: ProAccount) {
    const { publicKey } = requirePublisher();
    return {
      productId: PRO_PRODUCT_ID,
      owned: licenseKey !== null && verifyLicenseKey(licenseKey, businessId, publicKey),
    };
  }

  async function purchase(account: ProAccount) {
    await links.openUrl(requirePublisher().contactUrl.replaceAll('{businessId}', account.businessId));
    return getProduct(account);
  }

  return { getProduct, purchase, restore: getProduct };
}
