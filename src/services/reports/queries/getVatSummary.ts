import { sumBy } from 'es-toolkit/math';
import { sql } from 'kysely';

import type { CalendarDate, DateRange } from '@/domain/calendarDate';
import type { Money } from '@/domain/money';

import type { ServiceContext } from '../../ServiceContext';
import { requireReportAccess } from '../reportAccess';
import { listVatRateTotals, type VatRateTotal } from './listVatRateTotals';

type DailyVatRateTotal = VatRateTotal & { businessDate: CalendarDate };

/** A year has about a thousand rows, which cross the native boundary faster as one JSON value. */
async function listDailyOutputRates(
  { database }: ServiceContext,
  range: DateRange,
): Promise<DailyVatRateTotal[]> {
  const { rows } = await sql<{ json: string }>`
    select json_group_array(json_array(businessDate, vatRateBasisPoints, netAmount, vatAmount)) as json
    from (
      select * from vatDayTotal
      where businessDate between ${range.startDate} and ${range.endDate} and direction = 'output'
      order by businessDate, vatRateBasisPoints
    )`.execute(database);
  const tuples = JSON.parse(rows[0]?.json ?? '[]') as [CalendarDate, number, Money, Money][];
  // An array pattern would create an iterator per row, which an interpreter does not optimize away.
  return tuples.map(({ 0: businessDate, 1: vatRateBasisPoints, 2: netAmount, 3: vatAmount }) => ({
    businessDate,
    vatRateBasisPoints,
    netAmount,
    vatAmount,
    grossAmount: netAmount + vatAmount,
  }));
}

/** vatDue is negative when input VAT exceeds output VAT. */
export async function getVatSummary(context: ServiceContext, range: DateRange) {
  await requireReportAccess(context, 'vat', range);
  const outputRates = await listVatRateTotals(context, range, 'output');
  const inputRates = await listVatRateTotals(context, range, 'input');
  const dailyOutputRates = await listDailyOutputRates(context, range);
  const outputVat = sumBy(outputRates, (rate) => rate.vatAmount);
  const inputVat = sumBy(inputRates, (rate) => rate.vatAmount);
  return { outputRates, inputRates, dailyOutputRates, outputVat, inputVat, vatDue: outputVat - inputVat };
}
