import { useState } from 'react';

import { useLocalization } from '@/i18n/useLocalization';
import { listImportFields, type ImportField } from '@/services/import/columns/columnAliases';
import { assignField } from '@/services/import/columns/Layout';
import { Badge } from '@/ui/Badge';
import { ListRow } from '@/ui/ListRow';
import { OptionSheet } from '@/ui/sheets/OptionSheet';
import { Text } from '@/ui/Text';

import { formatCellSample } from './formatCellSample';
import type { PreviewProps } from './PreviewProps';

const SAMPLE_ROW_COUNT = 50;

/** One column of the file: its name, its first values and the field that it is mapped to. */
export function ColumnRow({
  request,
  columnIndex,
  onChange,
}: Omit<PreviewProps, 'preview'> & { columnIndex: number }) {
  const { t } = useLocalization();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { entity, table, layout } = request;
  const field = layout.fields[columnIndex] ?? null;
  const columnName =
    String(table[layout.headerRowIndex]?.[columnIndex] ?? '') ||
    t('importExport.column', { columnNumber: columnIndex + 1 });
  const sampleCells = table
    .slice(layout.headerRowIndex + 1, SAMPLE_ROW_COUNT)
    .map((row) => row[columnIndex] ?? '');

  const formatField = (value: ImportField | null) =>
    value === null ? t('importExport.ignoredColumn') : t(`importExport.fields.${value}`);

  return (
    <>
      <ListRow
        title={columnName}
        subtitle={
          <Text variant="secondary" numberOfLines={1}>
            {formatCellSample(sampleCells) || '—'}
          </Text>
        }
        detail={<Badge label={formatField(field)} tone={field === null ? 'neutral' : 'green'} />}
        label={`${columnName}, ${formatField(field)}`}
        hasChevron
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <OptionSheet
          title={columnName}
          options={[null, ...listImportFields(entity)].map((value) => ({ value, label: formatField(value) }))}
          value={field}
          onChange={(value) => onChange({ layout: assignField(layout, columnIndex, value) })}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
