import { compact } from 'es-toolkit/array';

import type { Localization } from '@/i18n/createLocalization';
import { isolateLeftToRight } from '@/i18n/createNumberFormatters';
import type { ImportRecord, RecordField } from '@/services/import/values/fieldParsers';

/** Returns the values of record as parsed, other than its name and its main amount. */
export function describeRecord(record: ImportRecord, localization: Localization): string[] {
  const { t, formatMoney, formatPercent, formatQuantity, formatDate } = localization;
  const formatStock = (quantity: number) => formatQuantity(quantity, record.unit ?? 'piece');

  function describeField<Field extends RecordField>(
    field: Field,
    formatValue: (value: NonNullable<ImportRecord[Field]>) => string,
  ): string | undefined {
    const value = record[field];
    return value === undefined
      ? undefined
      : `${t(`importExport.fields.${field as RecordField}`)} ${formatValue(value)}`;
  }

  return compact([
    record.categoryName,
    record.barcode && isolateLeftToRight(record.barcode),
    record.phone && isolateLeftToRight(record.phone),
    describeField('sku', isolateLeftToRight),
    describeField('costPrice', formatMoney),
    describeField('vatRateBasisPoints', formatPercent),
    describeField('quantity', formatStock),
    describeField('lowStockThreshold', formatStock),
    describeField('expiryDate', formatDate),
    describeField('batches', (batches) => batches.map((batch) => formatDate(batch.expiryDate)).join(', ')),
    describeField('supplierName', String),
    describeField('creditLimit', formatMoney),
    record.note,
  ]);
}
