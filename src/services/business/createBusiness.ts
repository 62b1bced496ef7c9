import * as v from 'valibot';

import { CURRENCY_CODES } from '@/domain/currency';
import { DomainError } from '@/domain/errors/DomainError';
import { nameSchema, rateSchema } from '@/domain/inputSchemas';
import { parseInput } from '@/domain/parseInput';

import type { ServiceContext } from '../ServiceContext';
import { findBusiness, type Business } from './getBusiness';
import { ensureVatRates } from './vatRates';
import { runInTransaction } from '../writePath/runInTransaction';
import { createEntities } from '../writePath/writeEntities';

export const businessInputSchema = v.object({
  name: nameSchema,
  currencyCode: v.picklist(CURRENCY_CODES),
  defaultVatRateBasisPoints: rateSchema,
});

/** Creates the business with this phone as its owner device. */
export function createBusiness(
  context: ServiceContext,
  input: v.InferInput<typeof businessInputSchema>,
): Promise<Business> {
  return runInTransaction(context, async (transaction) => {
    const fields = parseInput(businessInputSchema, input);
    if (await findBusiness(transaction)) throw new DomainError('businessAlreadyExists');

    const { deviceId, generateId, clock } = transaction;
    const createdAt = clock.getTime();
    const business: Business = {
      ...fields,
      id: generateId(),
      ownerDeviceId: deviceId,
      cashRoundingStep: 1,
      receiptHeader: '',
      receiptFooter: '',
      scaleLabelLayouts: '[]',
      licenseKey: null,
      createdAt,
    };
    await createEntities(transaction, 'device', [
      { id: deviceId, name: '', drawerId: generateId(), createdAt, isArchived: 0 },
    ]);
    await createEntities(transaction, 'business', [business]);
    await ensureVatRates(transaction, [0, business.defaultVatRateBasisPoints]);
    return business;
  });
}
