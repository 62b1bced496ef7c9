import { sql, type InferResult } from 'kysely';

import type { Database } from '@/database/Database';
import type { Money } from '@/domain/money';

import type { ServiceContext } from '../ServiceContext';
import { getDrawer } from './currentShift';
import { CURRENT_SHIFT_ID } from './currentShiftId';
import { getRole } from '../session/role';

/** `notCounted` is an open shift whose phone was removed or replaced, so that no phone can close it. */
type ShiftStatus = 'open' | 'closed' | 'notCounted';

/** closingId, closedAt, closingNote, countedCash and difference are null until the shift is closed. */
export type ShiftHeader = InferResult<ReturnType<typeof selectShiftHeaders>>[number];

export function selectShiftHeaders(database: Database) {
  // After a restore, both the old and the new phone can close the same shift. The later close is shown.
  const closeId = sql<string>`(
    select max(id) from document where shiftId = shiftOpen.documentId and type = 'shiftClose'
  )`;
  return database
    .selectFrom('shiftOpen')
    .innerJoin('document as opening', 'opening.id', 'shiftOpen.documentId')
    .innerJoin('device', 'device.id', 'opening.deviceId')
    .leftJoin('document as closing', (join) => join.on('closing.id', '=', closeId))
    .leftJoin('shiftClose', 'shiftClose.documentId', 'closing.id')
    .select([
      'opening.id',
      'shiftOpen.drawerId',
      'shiftOpen.shiftNumber',
      'shiftOpen.openingFloat',
      'opening.deviceId',
      'device.name as deviceName',
      'opening.occurredAt as openedAt',
      'closing.id as closingId',
      'closing.occurredAt as closedAt',
      'closing.note as closingNote',
      'shiftClose.countedCash',
      sql<Money | null>`countedCash - expectedCash`.as('difference'),
      sql<ShiftStatus>`case
        when closing.id is not null then 'closed'
        when shiftOpen.documentId in (select ${CURRENT_SHIFT_ID} from device where isArchived = 0) then 'open'
        else 'notCounted'
      end`.as('status'),
    ]);
}

/** Returns the only drawer whose shifts the staff role may read, or null for the owner, who reads all. */
export async function findStaffDrawerId(context: ServiceContext): Promise<string | null> {
  return (await getRole(context)) === 'staff' ? (await getDrawer(context)).drawerId : null;
}

/** Returns whether more than one drawer has had a shift, in which case shifts are named by phone. */
export async function hasSeveralDrawers({ database }: ServiceContext): Promise<boolean> {
  const { rows } = await sql`
    select 1 where (select min(drawerId) from shiftOpen) <> (select max(drawerId) from shiftOpen)
  `.execute(database);
  return rows.length > 0;
}
