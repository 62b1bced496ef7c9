import { useLocalization } from '@/i18n/useLocalization';
import { changeHeaderRow, HEADER_SEARCH_ROW_COUNT } from '@/services/import/columns/detectLayout';
import { NO_HEADER_ROW } from '@/services/import/columns/Layout';
import { SelectField } from '@/ui/fields/SelectField';

import { formatCellSample } from './formatCellSample';
import type { PreviewProps } from './PreviewProps';

export function HeaderRowField({ request, onChange }: Omit<PreviewProps, 'preview'>) {
  const { t } = useLocalization();
  const { entity, table, layout } = request;
  const rowOptions = table
    .slice(0, HEADER_SEARCH_ROW_COUNT)
    .map((row, index) => ({
      value: index,
      label: t('importExport.row', { rowNumber: index + 1 }),
      description: formatCellSample(row),
    }))
    .filter((option) => option.description !== '');
  return (
    <SelectField
      label={t('importExport.headerRow')}
      options={[{ value: NO_HEADER_ROW, label: t('importExport.noHeaderRow') }, ...rowOptions]}
      value={layout.headerRowIndex}
      onChange={(headerRowIndex) =>
        onChange({ layout: changeHeaderRow(entity, table, layout, headerRowIndex) })
      }
    />
  );
}
