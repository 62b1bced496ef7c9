import { sumBy } from 'es-toolkit/math';
import { sql } from 'kysely';

import type { CalendarDate, DateRange } from '@/domain/calendarDate';

import type { ServiceContext } from '../../ServiceContext';
import { requireReportAccess } from '../reportAccess';
import { listVatRateTotals, type VatRateTotal } from './listVatRateTotals';

/** vatDue is negative when input VAT exceeds output VAT. */
export async function getVatSummary(context: ServiceContext, range: DateRange) {
  await requireReportAccess(context, 'vat', range);
  const outputRates = await listVatRateTotals(context, range, 'output');
  const inputRates = await listVatRateTotals(context, range, 'input');
  const { rows: dailyOutputRates } = await sql<VatRateTotal & { businessDate: CalendarDate }>`
    select businessDate, vatRateBasisPoints, netAmount, vatAmount, netAmount + vatAmount as grossAmount
    from vatDayTotal
    where businessDate between ${range.startDate} and ${range.endDate} and direction = 'output'
    order by businessDate, direction, vatRateBasisPoints`.execute(context.database);
  const outputVat = sumBy(outputRates, (rate) => rate.vatAmount);
  const inputVat = sumBy(inputRates, (rate) => rate.vatAmount);
  return { outputRates, inputRates, dailyOutputRates, outputVat, inputVat, vatDue: outputVat - inputVat };
}
