import { keyBy } from 'es-toolkit/array';
import { sql } from 'kysely';

import { bindList } from '@/database/sqlFragments';

import { DOCUMENT_HEADER_COLUMNS, type DocumentHeader } from './documentHeader';
import { getParty } from '../../parties/getParty';
import { listPartyHistory } from '../../parties/listPartyHistory';
import type { ServiceContext } from '../../ServiceContext';
import { requireOwnerRole } from '../../session/role';

/** Earlier entries are summed into the opening balance, so that a statement always fits a PDF. */
const MAXIMUM_ENTRY_COUNT = 400;

/** Returns a customer with their latest transactions, earliest first. */
export async function getCustomerStatement(context: ServiceContext, customerId: string) {
  await requireOwnerRole(context);
  const partyKey = { partyType: 'customer', partyId: customerId } as const;
  let page = await listPartyHistory(context, partyKey);
  const history = [...page.rows];
  while (page.nextCursor && history.length < MAXIMUM_ENTRY_COUNT) {
    page = await listPartyHistory(context, { ...partyKey, cursor: page.nextCursor });
    history.push(...page.rows);
  }

  const { rows: headers } = await sql<DocumentHeader>`
    select ${DOCUMENT_HEADER_COLUMNS} from document
    where id in ${bindList(history.map((entry) => entry.documentId))}
    order by occurredAt, id`.execute(context.database);
  const historyByDocumentId = keyBy(history, (entry) => entry.documentId);
  const entries = headers.map((header) => {
    const { amount = 0, balance = 0 } = historyByDocumentId[header.documentId] ?? {};
    return { ...header, amount, balance };
  });
  return { customer: await getParty(context, partyKey), entries };
}
