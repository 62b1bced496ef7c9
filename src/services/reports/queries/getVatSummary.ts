import { groupBy } from 'es-toolkit/array';
import { sumBy } from 'es-toolkit/math';
import { sql } from 'kysely';

import type { CalendarDate, DateRange } from '@/domain/calendarDate';

import type { ServiceContext } from '../../ServiceContext';
import { requireReportAccess } from '../reportAccess';
import { sumFields } from '../sumFields';
import { listVatRateTotals, type VatRateTotal } from './listVatRateTotals';

type DailyVatRateTotal = VatRateTotal & { businessDate: CalendarDate };

/** A year has about a thousand rows, which cross the native boundary faster as one JSON value. */
async function listDailyOutputRates(
  { database }: ServiceContext,
  range: DateRange,
): Promise<DailyVatRateTotal[]> {
  const { rows } = await sql<{ json: string }>`
    select json_group_array(json_object(
      'businessDate', businessDate, 'vatRateBasisPoints', vatRateBasisPoints,
      'netAmount', netAmount, 'vatAmount', vatAmount, 'grossAmount', netAmount + vatAmount
    )) as json
    from (
      select * from vatDayTotal
      where businessDate between ${range.startDate} and ${range.endDate} and direction = 'output'
      order by businessDate, vatRateBasisPoints
    )`.execute(database);
  return rows.flatMap((row) => JSON.parse(row.json) as DailyVatRateTotal[]);
}

/** Returns the rates in ascending order, which is the order of an object's integer keys. */
function sumByRate(dailyRates: readonly DailyVatRateTotal[]): VatRateTotal[] {
  return Object.entries(groupBy(dailyRates, (day) => day.vatRateBasisPoints)).map(([rate, days]) => ({
    vatRateBasisPoints: Number(rate),
    ...sumFields(days, ['netAmount', 'vatAmount', 'grossAmount']),
  }));
}

/** vatDue is negative when input VAT exceeds output VAT. */
export async function getVatSummary(context: ServiceContext, range: DateRange) {
  await requireReportAccess(context, 'vat', range);
  const inputRates = await listVatRateTotals(context, range, 'input');
  const dailyOutputRates = await listDailyOutputRates(context, range);
  const outputRates = sumByRate(dailyOutputRates);
  const outputVat = sumBy(outputRates, (rate) => rate.vatAmount);
  const inputVat = sumBy(inputRates, (rate) => rate.vatAmount);
  return { outputRates, inputRates, dailyOutputRates, outputVat, inputVat, vatDue: outputVat - inputVat };
}
