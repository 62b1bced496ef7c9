import { sql } from 'kysely';

import { bindList } from '@/database/sqlFragments';
import type { Money } from '@/domain/money';
import { PAYMENT_ACCOUNTS } from '@/domain/payment';

import { createPage, PAGE_LIMIT, type Page } from '../paging';
import type { ServiceContext } from '../ServiceContext';
import { findStaffDrawerId, selectShiftHeaders, type ShiftHeader } from './shiftHeader';

export type ShiftListRow = ShiftHeader & { salesTotal: Money };

const SALES_TOTAL = sql<Money>`(
  select coalesce(sum(amount), 0) from shiftTotal
  where shiftId = shiftOpen.documentId
    and documentType in ('sale', 'refund', 'void')
    and account in ${bindList(Object.values(PAYMENT_ACCOUNTS))}
)`;

/** Returns a page of the shifts that the role may read, newest first. The cursor is a shift id. */
export async function listShifts(
  context: ServiceContext,
  { cursor }: { cursor?: string | null },
): Promise<Page<ShiftListRow, string>> {
  const staffDrawerId = await findStaffDrawerId(context);
  let shifts = selectShiftHeaders(context.database).select(SALES_TOTAL.as('salesTotal'));
  // The unary plus rules out the drawer index, with which SQLite would sort every shift of the drawer.
  if (staffDrawerId !== null) shifts = shifts.where(sql`+shiftOpen.drawerId`, '=', staffDrawerId);
  if (cursor) shifts = shifts.where('shiftOpen.documentId', '<', cursor);
  const rows = await shifts.orderBy('shiftOpen.documentId', 'desc').limit(PAGE_LIMIT).execute();
  return createPage(rows, (shift) => shift.id);
}
