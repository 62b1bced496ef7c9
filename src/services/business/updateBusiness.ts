import { sql } from 'kysely';
import * as v from 'valibot';

import { getCurrencyExponent, type CurrencyCode } from '@/domain/currency';
import { DomainError } from '@/domain/errors/DomainError';
import { noteSchema, positiveAmountSchema } from '@/domain/inputSchemas';
import { parseInput } from '@/domain/parseInput';

import type { ServiceContext } from '../ServiceContext';
import { businessInputSchema } from './createBusiness';
import { getBusiness } from './getBusiness';
import { ensureVatRates } from './vatRates';
import { requireOwnerRole } from '../session/role';
import { runInTransaction } from '../writePath/runInTransaction';
import { updateEntity } from '../writePath/writeEntities';

export const businessPatchSchema = v.partial(
  v.object({
    ...businessInputSchema.entries,
    cashRoundingStep: positiveAmountSchema,
    receiptHeader: noteSchema,
    receiptFooter: noteSchema,
  }),
);

/** A currency change relabels stored amounts, so another exponent would change their value. */
async function requireCompatibleCurrency(
  context: ServiceContext,
  currentCode: CurrencyCode,
  nextCode: CurrencyCode,
) {
  if (getCurrencyExponent(currentCode) === getCurrencyExponent(nextCode)) return;
  const { rows: storedAmounts } = await sql`
    select 1 from ledgerEntry
    union all select 1 from product where salePrice > 0 or costPrice > 0
    union all select 1 from barcode where packPrice > 0
    union all select 1 from customer where creditLimit > 0
    union all select 1 from business where cashRoundingStep > 1
    limit 1`.execute(context.database);
  if (storedAmounts.length > 0) throw new DomainError('currencyExponentMismatch', { currentCode, nextCode });
}

export function updateBusiness(
  context: ServiceContext,
  input: v.InferInput<typeof businessPatchSchema>,
): Promise<void> {
  return runInTransaction(context, async (transaction) => {
    const patch = parseInput(businessPatchSchema, input);
    await requireOwnerRole(transaction);
    const business = await getBusiness(transaction);
    if (patch.currencyCode)
      await requireCompatibleCurrency(transaction, business.currencyCode, patch.currencyCode);
    if (patch.defaultVatRateBasisPoints !== undefined)
      await ensureVatRates(transaction, [patch.defaultVatRateBasisPoints]);
    await updateEntity(transaction, 'business', business.id, patch);
  });
}
