import { View } from 'react-native';

import { useLocalization } from '@/i18n/useLocalization';
import { SectionTitle } from '@/ui/SectionTitle';
import { SegmentedControl } from '@/ui/SegmentedControl';
import { Text } from '@/ui/Text';

import type { TableModel } from './useReportTable';

/** The title of a table and, when it has several column sets, the control that switches them. */
export function TableTitle({ model }: { model: TableModel }) {
  const { t } = useLocalization();
  const { title, subtitle, columnSets = [] } = model.table;
  return (
    <>
      <View>
        <SectionTitle title={title} />
        {subtitle !== undefined && <Text variant="secondary">{subtitle}</Text>}
      </View>
      {columnSets.length > 1 && (
        <SegmentedControl
          label={t('reports.figures')}
          options={columnSets.map(({ label }, index) => ({ value: index, label }))}
          value={model.columnSetIndex}
          onChange={model.setColumnSetIndex}
        />
      )}
    </>
  );
}
