import { sql } from 'kysely';

import type { CalendarDate, DateRange } from '@/domain/calendarDate';
import type { Account } from '@/domain/ledger';
import type { Money } from '@/domain/money';

import { DOCUMENT_HEADER_COLUMNS, type DocumentHeader } from './documentHeader';
import { PAGE_SIZE, type Page } from '../../paging';
import type { ServiceContext } from '../../ServiceContext';
import { requireReportAccess } from '../reportAccess';

interface LedgerCursor {
  businessDate: CalendarDate;
  occurredAt: number;
  documentId: string;
  /** The account's debits − credits up to and including this entry. */
  balance: Money;
}

export type LedgerEntry = DocumentHeader & LedgerCursor & { debit: Money; credit: Money };
export type LedgerPage = Page<LedgerEntry, LedgerCursor>;

interface ListLedgerEntriesInput {
  account: Account;
  range: DateRange;
  cursor?: LedgerCursor | null;
  pageSize?: number;
}

async function getInitialCursor(
  { database }: ServiceContext,
  { account, range }: ListLedgerEntriesInput,
): Promise<LedgerCursor> {
  const { balance } = await database
    .selectFrom('accountDayTotal')
    .select(sql<Money>`coalesce(sum(debit - credit), 0)`.as('balance'))
    .where('account', '=', account)
    .where('businessDate', '<', range.startDate)
    .executeTakeFirstOrThrow();
  return { businessDate: range.startDate, occurredAt: Number.MIN_SAFE_INTEGER, documentId: '', balance };
}

/** Returns a page of one account's entries with their running balance, earliest first. */
export async function listLedgerEntries(
  context: ServiceContext,
  input: ListLedgerEntriesInput,
): Promise<LedgerPage> {
  const { account, range, pageSize = PAGE_SIZE } = input;
  await requireReportAccess(context, 'ledger', range);
  const cursor = input.cursor ?? (await getInitialCursor(context, input));
  // ledgerEntry has no account index, to save storage. accountDayTotal supplies the days worth reading.
  const { rows } = await sql<Omit<LedgerEntry, 'balance'>>`
    select ${DOCUMENT_HEADER_COLUMNS}, day.businessDate, document.occurredAt, entry.debit, entry.credit
    from accountDayTotal as day
    cross join document on document.businessDate = day.businessDate
    cross join ledgerEntry as entry on entry.documentId = document.id and entry.account = day.account
    where day.account = ${account} and day.businessDate between ${cursor.businessDate} and ${range.endDate}
      and (day.businessDate > ${cursor.businessDate}
        or (document.occurredAt, document.id) > (${cursor.occurredAt}, ${cursor.documentId}))
    order by day.businessDate, document.occurredAt, document.id
    limit ${pageSize}`.execute(context.database);

  let { balance } = cursor;
  const entries = rows.map((row) => {
    balance += row.debit - row.credit;
    return { ...row, balance };
  });
  return { rows: entries, nextCursor: entries[pageSize - 1] ?? null };
}
