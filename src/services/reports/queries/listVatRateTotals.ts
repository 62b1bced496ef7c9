import { sql } from 'kysely';

import type { DateRange } from '@/domain/calendarDate';
import type { Money } from '@/domain/money';

import type { ServiceContext } from '../../ServiceContext';

export interface VatRateTotal {
  vatRateBasisPoints: number;
  netAmount: Money;
  vatAmount: Money;
  grossAmount: Money;
}

/** Sums the VAT stored on sale lines (`output`) or delivery lines (`input`). The caller checks access. */
export async function listVatRateTotals(
  { database }: ServiceContext,
  range: DateRange,
  direction: 'output' | 'input',
): Promise<VatRateTotal[]> {
  const { rows } = await sql<VatRateTotal>`
    select vatRateBasisPoints, sum(netAmount) as netAmount, sum(vatAmount) as vatAmount,
      sum(netAmount + vatAmount) as grossAmount
    from vatDayTotal
    where businessDate between ${range.startDate} and ${range.endDate} and direction = ${direction}
    group by vatRateBasisPoints
    order by vatRateBasisPoints`.execute(database);
  return rows;
}
