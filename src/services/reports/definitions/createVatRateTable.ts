import type { VatRateTotal } from '../queries/listVatRateTotals';
import type { ReportTable } from '../Report';
import { sumFields } from '../sumFields';

export const VAT_FIGURES = ['netAmount', 'vatAmount', 'grossAmount'] as const;

export function createVatRateTable(title: string, rates: VatRateTotal[]): ReportTable {
  return {
    title,
    labelColumns: ['vatRateBasisPoints'],
    figureColumns: [...VAT_FIGURES],
    rows: rates,
    totalRow: sumFields(rates, VAT_FIGURES),
  };
}
