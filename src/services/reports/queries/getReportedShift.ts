import { sql } from 'kysely';

import { DOCUMENT_HEADER_COLUMNS, type DocumentHeader } from './documentHeader';
import type { ServiceContext } from '../../ServiceContext';
import { getShiftSummary } from '../../shifts/getShiftSummary';

export type ReportedShift = Awaited<ReturnType<typeof getReportedShift>>;

/** Returns a shift's summary with the business dates that it spans and the local times of its ends. */
export async function getReportedShift(context: ServiceContext, shiftId: string) {
  const summary = await getShiftSummary(context, { shiftId });
  const range = await context.database
    .selectFrom('document')
    .select(({ fn }) => [fn.min('businessDate').as('startDate'), fn.max('businessDate').as('endDate')])
    .where('shiftId', '=', shiftId)
    .executeTakeFirstOrThrow();
  const { rows: headers } = await sql<DocumentHeader>`
    select ${DOCUMENT_HEADER_COLUMNS} from document
    where shiftId = ${shiftId} and type in ('shiftOpen', 'shiftClose')
    order by id desc`.execute(context.database);
  return {
    ...summary,
    range,
    openingLocalTime: headers.find((header) => header.documentType === 'shiftOpen')?.localTime,
    closingLocalTime: headers.find((header) => header.documentType === 'shiftClose')?.localTime,
  };
}
