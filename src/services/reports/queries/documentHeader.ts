import { sql } from 'kysely';

import type { CashMovementReason } from '@/domain/cashMovement';
import type { DocumentType } from '@/domain/documentType';
import type { PaymentMethod } from '@/domain/payment';

/** The fields that identify a document in a report. */
export interface DocumentHeader {
  documentId: string;
  documentType: DocumentType;
  /** `YYYY-MM-DD HH:mm` in the time zone in which the document was recorded. */
  localTime: string;
  /** On a refund or void, the number of the original sale. */
  receiptNumber: string | null;
  partyName: string | null;
  partyPaymentMethod: PaymentMethod | null;
  cashMovementReason: CashMovementReason | null;
  note: string;
}

/** Epoch seconds of `document`, shifted by its stored UTC offset. */
export const LOCAL_EPOCH_SECONDS = sql`(document.occurredAt / 1000 + document.utcOffsetMinutes * 60)`;

/** The select list of a DocumentHeader, for a query that has `document` in scope. */
export const DOCUMENT_HEADER_COLUMNS = sql`
  document.id as documentId, document.type as documentType, document.note,
  strftime('%Y-%m-%d %H:%M', ${LOCAL_EPOCH_SECONDS}, 'unixepoch') as localTime,
  (select coalesce(sale.receiptNumber, originalSale.receiptNumber)
    from sale left join sale as originalSale on originalSale.documentId = sale.originalSaleId
    where sale.documentId = document.id) as receiptNumber,
  coalesce(
    (select coalesce(customer.name, supplier.name) from partyTransaction
      left join customer on customer.id = partyId left join supplier on supplier.id = partyId
      where documentId = document.id),
    (select name from delivery cross join supplier on supplier.id = supplierId where documentId = document.id)
  ) as partyName,
  (select method from partyTransaction where documentId = document.id) as partyPaymentMethod,
  (select reason from cashMovement where documentId = document.id) as cashMovementReason`;
