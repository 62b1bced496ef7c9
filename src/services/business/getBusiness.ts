import type { MasterRows } from '@/database/schema/masterTables';

import type { ServiceContext } from '../ServiceContext';

export type Business = MasterRows['business'];

/** Returns null until a business is created, joined or restored. */
export async function findBusiness({ database }: Pick<ServiceContext, 'database'>): Promise<Business | null> {
  return (await database.selectFrom('business').selectAll().executeTakeFirst()) ?? null;
}

export async function getBusiness(context: Pick<ServiceContext, 'database'>): Promise<Business> {
  const business = await findBusiness(context);
  if (!business) throw new Error('Business not found: table business is empty');
  return business;
}
