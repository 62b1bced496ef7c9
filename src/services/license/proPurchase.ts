import { DomainError } from '@/domain/errors/DomainError';
import { extractLicenseKey } from '@/domain/licenseKey';
import type { ProEntitlement, ProProduct } from '@/platform/ProEntitlement';

import { getBusiness } from '../business/getBusiness';
import type { ServiceContext } from '../ServiceContext';
import { setIsPro } from './proStatus';
import { requireOwnerRole } from '../session/role';
import { runInTransaction } from '../writePath/runInTransaction';
import { updateEntity } from '../writePath/writeEntities';

async function callStore(
  context: ServiceContext,
  operation: ProEntitlement['restore'],
  licenseKey?: string,
): Promise<ProProduct> {
  const business = await getBusiness(context);
  try {
    return await operation({ businessId: business.id, licenseKey: licenseKey ?? business.licenseKey });
  } catch (error) {
    throw new DomainError('storeUnavailable', { cause: String(error) });
  }
}

/** Runs operation and stores a confirmed entitlement. Any other outcome keeps the last known state. */
export async function updateProStatus(
  context: ServiceContext,
  entitlement: ProEntitlement,
  operation: keyof ProEntitlement,
): Promise<ProProduct> {
  const product = await callStore(context, entitlement[operation]);
  if (product.owned) await setIsPro(context, true);
  return product;
}

/** Verifies the key within text and stores it with the business, so that backups and staff phones get it. */
export async function activateLicenseKey(
  context: ServiceContext,
  entitlement: ProEntitlement,
  text: string,
): Promise<void> {
  await requireOwnerRole(context);
  const licenseKey = extractLicenseKey(text);
  if (licenseKey === null || !(await callStore(context, entitlement.restore, licenseKey)).owned) {
    throw new DomainError('licenseKeyInvalid');
  }
  await runInTransaction(context, async (transaction) => {
    const business = await getBusiness(transaction);
    await updateEntity(transaction, 'business', business.id, { licenseKey });
    await setIsPro(transaction, true);
  });
}
