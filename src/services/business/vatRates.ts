import { difference, uniq } from 'es-toolkit/array';
import * as v from 'valibot';

import { DomainError } from '@/domain/errors/DomainError';
import { rateSchema } from '@/domain/inputSchemas';
import { parseInput } from '@/domain/parseInput';

import type { ServiceContext } from '../ServiceContext';
import { getBusiness } from './getBusiness';
import { requireOwnerRole } from '../session/role';
import { runInTransaction, type TransactionContext } from '../writePath/runInTransaction';
import { createEntities, updateEntity } from '../writePath/writeEntities';

const vatRateInputSchema = v.object({ rateBasisPoints: rateSchema });
type VatRateInput = v.InferInput<typeof vatRateInputSchema>;

/** Returns the active rates in basis points, ascending. */
export async function listVatRates({ database }: ServiceContext): Promise<number[]> {
  const rows = await database
    .selectFrom('vatRate')
    .select('rateBasisPoints')
    .distinct()
    .where('isArchived', '=', 0)
    .orderBy('rateBasisPoints')
    .execute();
  return rows.map((row) => row.rateBasisPoints);
}

/** Adds those of rates, in basis points, that the business does not have. */
export async function ensureVatRates(
  transaction: TransactionContext,
  rates: readonly number[],
): Promise<void> {
  const missingRates = difference(uniq(rates), await listVatRates(transaction));
  await createEntities(
    transaction,
    'vatRate',
    missingRates.map((rateBasisPoints) => ({ id: transaction.generateId(), rateBasisPoints, isArchived: 0 })),
  );
}

export function addVatRate(context: ServiceContext, input: VatRateInput): Promise<void> {
  return runInTransaction(context, async (transaction) => {
    const { rateBasisPoints } = parseInput(vatRateInputSchema, input);
    await requireOwnerRole(transaction);
    if ((await listVatRates(transaction)).includes(rateBasisPoints))
      throw new DomainError('vatRateAlreadyExists');
    await ensureVatRates(transaction, [rateBasisPoints]);
  });
}

export function removeVatRate(context: ServiceContext, input: VatRateInput): Promise<void> {
  return runInTransaction(context, async (transaction) => {
    const { rateBasisPoints } = parseInput(vatRateInputSchema, input);
    await requireOwnerRole(transaction);
    const business = await getBusiness(transaction);
    if (rateBasisPoints === business.defaultVatRateBasisPoints) throw new DomainError('vatRateIsDefault');

    const product = await transaction.database
      .selectFrom('product')
      .select('name')
      .where('vatRateBasisPoints', '=', rateBasisPoints)
      .where('isArchived', '=', 0)
      .limit(1)
      .executeTakeFirst();
    if (product) throw new DomainError('vatRateInUse', { productName: product.name });

    const rows = await transaction.database
      .selectFrom('vatRate')
      .select('id')
      .where('rateBasisPoints', '=', rateBasisPoints)
      .execute();
    for (const { id } of rows) await updateEntity(transaction, 'vatRate', id, { isArchived: 1 });
  });
}
