import type { CalendarDate } from '@/domain/calendarDate';
import type { PartyKey } from '@/domain/party';

import type { ServiceContext } from '../ServiceContext';
import { getParty, type Party } from './getParty';
import { IS_REVERSED } from './reversePartyPayment';

export type PartyDetail = Party & {
  /** The date of the latest payment that was not reversed. */
  lastPaymentDate: CalendarDate | null;
};

export async function getPartyDetail(context: ServiceContext, partyKey: PartyKey): Promise<PartyDetail> {
  const party = await getParty(context, partyKey);
  const lastPayment = await context.database
    .selectFrom('partyHistory as entry')
    .select('businessDate')
    .where('partyId', '=', party.id)
    .where('type', '=', `${party.partyType}Payment`)
    .where(IS_REVERSED, '=', 0)
    .orderBy('occurredAt', 'desc')
    .limit(1)
    .executeTakeFirst();
  return { ...party, lastPaymentDate: lastPayment?.businessDate ?? null };
}
