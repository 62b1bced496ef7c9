import { sumBy } from 'es-toolkit/math';
import { sql } from 'kysely';

import type { Database } from '@/database/Database';

import { findBusiness, getBusiness } from '../business/getBusiness';
import type { ServiceContext } from '../ServiceContext';

export interface RestoreSummary {
  businessName: string;
  productCount: number;
  customerCount: number;
  saleCount: number;
  /** What the restore replaces; null when the phone has no readable business. */
  replacedData: { businessName: string; isSameBusiness: boolean; lostSaleCount: number } | null;
}

function listSaleCounts(database: Database) {
  return database.selectFrom('deviceSaleCount').selectAll().execute();
}

/** Both databases hold a prefix of each device's sales, so the counts give the lost sales without timestamps. */
async function countLostSales(liveDatabase: Database, stagedDatabase: Database): Promise<number> {
  const stagedCounts = new Map(
    (await listSaleCounts(stagedDatabase)).map((row) => [row.deviceId, row.saleCount]),
  );
  return sumBy(await listSaleCounts(liveDatabase), ({ deviceId, saleCount }) =>
    Math.max(saleCount - (stagedCounts.get(deviceId) ?? 0), 0),
  );
}

export async function summarizeRestore(
  liveContext: ServiceContext | null,
  stagedDatabase: Database,
): Promise<RestoreSummary> {
  const business = await getBusiness({ database: stagedDatabase });
  const counts = await stagedDatabase
    .selectNoFrom([
      sql<number>`(select count(*) from product where isArchived = 0)`.as('productCount'),
      sql<number>`(select count(*) from customer where isArchived = 0)`.as('customerCount'),
      sql<number>`(select coalesce(sum(saleCount), 0) from deviceSaleCount)`.as('saleCount'),
    ])
    .executeTakeFirstOrThrow();
  const liveBusiness = liveContext && (await findBusiness(liveContext));
  const replacedData = liveContext &&
    liveBusiness && {
      businessName: liveBusiness.name,
      isSameBusiness: liveBusiness.id === business.id,
      lostSaleCount: await countLostSales(liveContext.database, stagedDatabase),
    };
  return { businessName: business.name, ...counts, replacedData };
}
