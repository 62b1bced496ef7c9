import type { DocumentType } from '@/domain/documentType';
import { creditAccount, debitAccount, type Account } from '@/domain/ledger';
import type { Money } from '@/domain/money';
import type { PartyKey } from '@/domain/party';
import type { PaymentMethod } from '@/domain/payment';

import { findOpenShift, requireOpenShift } from '../shifts/currentShift';
import { appendDocument } from '../writePath/appendDocument';
import type { TransactionContext } from '../writePath/runInTransaction';

interface PartyTransactionDraft extends PartyKey {
  type: DocumentType;
  /** Positive increases the debt. */
  amount: Money;
  /** The account that is posted against `receivables` or `payables`. */
  offsetAccount: Account;
  method?: PaymentMethod;
  reversedDocumentId?: string;
  note?: string;
}

export interface RecordedTransaction {
  documentId: string;
}

/** Stores a document that changes one balance. It joins the open shift, which only a cash posting requires. */
export async function appendPartyTransaction(
  transaction: TransactionContext,
  draft: PartyTransactionDraft,
): Promise<RecordedTransaction> {
  const { type, partyType, partyId, amount, offsetAccount, method = null, reversedDocumentId = null } = draft;
  const shift = await (offsetAccount === 'cash' ? requireOpenShift(transaction) : findOpenShift(transaction));
  const { id } = await appendDocument(transaction, {
    type,
    shiftId: shift?.id,
    note: draft.note,
    rows: { partyTransaction: [{ partyType, partyId, amount, method, reversedDocumentId }] },
    posting:
      partyType === 'customer'
        ? [debitAccount('receivables', amount), creditAccount(offsetAccount, amount)]
        : [debitAccount(offsetAccount, amount), creditAccount('payables', amount)],
  });
  return { documentId: id };
}
