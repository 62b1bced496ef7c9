import { sql } from 'kysely';

import type { Flag } from '@/database/schema/columnSchemas';
import type { Money } from '@/domain/money';

import type { ServiceContext } from '../ServiceContext';
import { CURRENT_SHIFT_ID } from '../shifts/currentShiftId';

interface DrawerBalance {
  drawerId: string;
  ledgerBalance: Money;
  /** What the drawer should hold; 0 when no active phone has it. */
  expectedBalance: Money;
  /** The drawer's phone was removed, or a restore passed the drawer to another phone. */
  isReassigned: Flag;
}

/** The cash that a document moved, read from its own rows instead of its ledger entries. */
const DOCUMENT_CASH = sql`
  coalesce((select sum(amount) from salePayment where documentId = document.id and method = 'cash'), 0)
  + coalesce((select amount from cashMovement where documentId = document.id), 0)
  + coalesce((select iif(partyType = 'customer', -amount, amount)
              from partyTransaction where documentId = document.id and method = 'cash'), 0)
  - coalesce((select netTotal + vatTotal from delivery where documentId = document.id and method = 'cash'), 0)`;

/** The counted cash of the current shift or, while that shift is open, its float plus the cash moved. */
const EXPECTED_BALANCE = sql`coalesce(
  (select countedCash from document cross join shiftClose on documentId = document.id
    where shiftId = activeDrawer.shiftId and type = 'shiftClose' order by document.id desc limit 1),
  (select openingFloat from shiftOpen where documentId = activeDrawer.shiftId)
    + (select sum(${DOCUMENT_CASH}) from shiftDay cross join document using (shiftId, businessDate)
        where shiftId = activeDrawer.shiftId),
  0
)`;

const ASSIGNMENT_COUNT = sql`(
  select count(*) from device cross join changeLog on entityId = device.id
  where patch ->> 'drawerId' = drawer.drawerId
)`;

export async function listDrawerBalances({
  database,
}: Pick<ServiceContext, 'database'>): Promise<DrawerBalance[]> {
  const { rows } = await sql<DrawerBalance>`
    with activeDrawer as materialized (
      select drawerId, ${CURRENT_SHIFT_ID} as shiftId from device where isArchived = 0 group by drawerId
    )
    select drawer.drawerId, coalesce(balance, 0) as ledgerBalance, ${EXPECTED_BALANCE} as expectedBalance,
      activeDrawer.drawerId is null or ${ASSIGNMENT_COUNT} > 1 as isReassigned
    from (select drawerId from device union select drawerId from drawerBalance) as drawer
    left join activeDrawer using (drawerId)
    left join drawerBalance using (drawerId)`.execute(database);
  return rows;
}
