import type { Localization } from '@/i18n/createLocalization';

import type { DocumentHeader } from '../queries/documentHeader';
import type { ReportRow, ReportTable } from '../Report';

export const DOCUMENT_LABEL_COLUMNS: ReportTable['labelColumns'] = ['localTime', 'description', 'details'];

/** Returns the DOCUMENT_LABEL_COLUMNS and the link of a row that stands for one document. */
export function createDocumentRow(header: DocumentHeader, t: Localization['t']): ReportRow {
  const { documentId, documentType, partyPaymentMethod, cashMovementReason } = header;
  const details = [
    header.receiptNumber,
    header.partyName,
    partyPaymentMethod && t(`common.paymentMethods.${partyPaymentMethod}`),
    cashMovementReason && t(`shift.reasons.${cashMovementReason}`),
    header.note,
  ];
  return {
    localTime: header.localTime,
    description: t(`common.documentTypes.${documentType}`),
    details: details.filter(Boolean).join(' · '),
    link: { type: 'document', documentId, documentType },
  };
}
