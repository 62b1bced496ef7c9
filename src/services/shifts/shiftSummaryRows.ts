import type { DocumentType } from '@/domain/documentType';
import type { Money } from '@/domain/money';
import type { Localization } from '@/i18n/createLocalization';

import type { ShiftSummary } from './getShiftSummary';

type Translate = Localization['t'];

interface ShiftSummaryRow {
  key: string;
  label: string;
  amount: Money;
}

function getCashTotalLabel(documentType: DocumentType, t: Translate): string {
  switch (documentType) {
    case 'sale':
    case 'refund':
    case 'void':
    case 'customerPayment':
    case 'supplierPayment':
    case 'delivery':
      return t(`shift.cashTotals.${documentType}`);
    default:
      return t(`common.documentTypes.${documentType}`);
  }
}

/** Returns the signed amounts that lead from the opening float to the expected cash. */
export function listCashRows({ cashTotals, cashMovements }: ShiftSummary, t: Translate): ShiftSummaryRow[] {
  const totalRows = cashTotals
    .filter(({ documentType }) => documentType !== 'cashIn' && documentType !== 'cashOut')
    .map(({ documentType, amount }) => ({
      key: documentType,
      label: getCashTotalLabel(documentType, t),
      amount,
    }));
  const movementRows = cashMovements.map(({ id, type, reason, note, amount }) => ({
    key: id,
    label: `${t(`common.documentTypes.${type}`)} · ${note || t(`shift.reasons.${reason}`)}`,
    amount,
  }));
  return [...totalRows, ...movementRows];
}

/** Returns the non-zero parts of summary.salesTotal. */
export function listSalesRows(summary: ShiftSummary, t: Translate): ShiftSummaryRow[] {
  return (['grossSales', 'refundTotal', 'voidTotal', 'roundingTotal'] as const)
    .map((key) => ({ key, label: t(`shift.salesTotals.${key}`), amount: summary[key] }))
    .filter((row) => row.amount !== 0);
}
