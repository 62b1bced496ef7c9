import { StyleSheet, View } from 'react-native';

import { useLocalization } from '@/i18n/useLocalization';
import type { ReportColumn } from '@/services/reports/reportColumns';
import { Text } from '@/ui/Text';
import { useTheme } from '@/ui/theme';
import { Touchable } from '@/ui/Touchable';

import { GridRow } from './GridRow';
import type { TableModel } from './useReportTable';

const SORT_ARROWS = { asc: ' ↑', desc: ' ↓' };

export function TableHeading({ model }: { model: TableModel }) {
  'use no memo'; // React Compiler cannot see the table state that a column's methods read.
  const theme = useTheme();
  const { t } = useLocalization();

  function renderHeading(column: ReportColumn, align: 'start' | 'end') {
    const heading = t(`reports.columns.${column}`);
    const columnModel = model.getColumn(column);
    if (!columnModel?.getCanSort()) {
      return (
        <Text variant="label" align={align}>
          {heading}
        </Text>
      );
    }
    const sortDirection = columnModel.getIsSorted();
    return (
      <Touchable
        label={t('reports.sortBy', { column: heading })}
        aria-selected={sortDirection !== false}
        hitSlop={{ top: 14, bottom: 14 }}
        onPress={() => columnModel.toggleSorting()}
      >
        <Text variant="label" weight={600} color={sortDirection ? theme.text : theme.primary} align={align}>
          {heading}
          {sortDirection && SORT_ARROWS[sortDirection]}
        </Text>
      </Touchable>
    );
  }

  return (
    <View style={styles.heading}>
      <GridRow
        model={model}
        label={renderHeading(model.table.labelColumns[0], 'start')}
        renderFigure={(column) => renderHeading(column, model.figureAlignment)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { minHeight: 44, justifyContent: 'center', paddingVertical: 6 },
});
