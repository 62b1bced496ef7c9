import { sql } from 'kysely';

import type { Tables } from '@/database/Database';
import { countDaysBetween, type CalendarDate } from '@/domain/calendarDate';

import type { ServiceContext } from '../ServiceContext';

export async function createRowCountEstimator({ database }: ServiceContext, table: keyof Tables) {
  const { rows } = await sql<{
    rowCount: number;
  }>`select count(*) as rowCount from ${sql.table(table)}`.execute(database);
  return (exportedRowCount: number) => exportedRowCount / Math.max(rows[0]?.rowCount ?? 0, exportedRowCount);
}

/** For exports in date order, whose rows are too many to count first. */
export async function createDateEstimator({ database }: ServiceContext) {
  const { startDate, endDate } = await database
    .selectNoFrom([
      sql<CalendarDate>`(select min(businessDate) from document)`.as('startDate'),
      sql<CalendarDate>`(select max(businessDate) from document)`.as('endDate'),
    ])
    .executeTakeFirstOrThrow();
  return (_exportedRowCount: number, lastRow: { businessDate: CalendarDate }) =>
    countDaysBetween(startDate, lastRow.businessDate) / (countDaysBetween(startDate, endDate) + 1);
}
