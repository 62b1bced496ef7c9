import { sql } from 'kysely';

import type { DocumentType } from '@/domain/documentType';

import { DOCUMENT_HEADER_COLUMNS, type DocumentHeader } from './documentHeader';
import type { ServiceContext } from '../../ServiceContext';
import { getShiftSummary } from '../../shifts/getShiftSummary';

export type ReportedShift = Awaited<ReturnType<typeof getReportedShift>>;

/** Returns a shift's summary with the business dates that it spans and the local times of its ends. */
export async function getReportedShift(context: ServiceContext, shiftId: string) {
  const summary = await getShiftSummary(context, { shiftId });
  const range = await context.database
    .selectFrom('shiftDay')
    .select(({ fn }) => [fn.min('businessDate').as('startDate'), fn.max('businessDate').as('endDate')])
    .where('shiftId', '=', shiftId)
    .executeTakeFirstOrThrow();
  const { rows: headers } = await sql<DocumentHeader>`
    select ${DOCUMENT_HEADER_COLUMNS} from document
    where id in (${shiftId}, ${summary.closingId})`.execute(context.database);
  const findLocalTime = (documentType: DocumentType) =>
    headers.find((header) => header.documentType === documentType)?.localTime ?? '';
  return {
    ...summary,
    range,
    openingLocalTime: findLocalTime('shiftOpen'),
    /** Empty until the shift is closed. */
    closingLocalTime: findLocalTime('shiftClose'),
  };
}
