import type { ServiceContext } from '@/services/ServiceContext';

/** Returns debit − credit for each account that a document posts to. */
export async function getDocumentPosting({ database }: ServiceContext, documentId: string) {
  const entries = await database
    .selectFrom('ledgerEntry')
    .selectAll()
    .where('documentId', '=', documentId)
    .execute();
  return Object.fromEntries(entries.map((entry) => [entry.account, entry.debit - entry.credit]));
}
