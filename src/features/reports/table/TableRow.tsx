import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { StyleSheet, View } from 'react-native';

import { useLocalization } from '@/i18n/useLocalization';
import { formatReportValue, formatTableCell } from '@/services/reports/formatReportValue';
import type { ReportLink, ReportRow } from '@/services/reports/Report';
import type { ReportColumn } from '@/services/reports/reportColumns';
import { Icon } from '@/ui/Icon';
import { layoutStyles } from '@/ui/layoutStyles';
import { Text } from '@/ui/Text';
import { useTheme } from '@/ui/theme';
import { TOUCH_TARGET_SIZE } from '@/ui/tokens';
import { Touchable } from '@/ui/Touchable';

import { getFigureColor } from '../getFigureColor';
import { AmountRow } from './AmountRow';
import { formatRowLabel } from './formatRowLabel';
import { GridRow } from './GridRow';
import type { TableModel, TableRowModel } from './useReportTable';

interface TableRowProps {
  model: TableModel;
  row: ReportRow;
  /** Omitted for the table's total, which is outside the sorted rows. */
  rowModel?: TableRowModel;
  onOpenLink: (link: ReportLink) => void;
}

export function TableRow({ model, row, rowModel, onOpenLink }: TableRowProps) {
  'use no memo'; // React Compiler cannot see the table state that a row's methods read.
  const theme = useTheme();
  const localization = useLocalization();
  const depth = rowModel?.depth ?? 0;
  // A row inside a group omits the first label column, which its group shows.
  const { title, subtitle } = formatRowLabel(row, model.table.labelColumns.slice(depth), localization);
  const isEmphasized = row.isTotal ?? rowModel?.getIsExpanded();

  const label = (
    <View style={depth > 0 && styles.indented}>
      <View style={styles.title}>
        <Text
          variant={model.isGrid ? 'secondary' : 'body'}
          weight={isEmphasized ? 600 : 400}
          color={theme.text}
          style={layoutStyles.shrink}
        >
          {title}
        </Text>
        {row.subRows && (
          <Icon icon={isEmphasized ? ChevronUp : ChevronDown} size={16} color={theme.secondaryText} />
        )}
      </View>
      {subtitle !== '' && (
        <Text variant="label" weight={400}>
          {subtitle}
        </Text>
      )}
    </View>
  );
  const renderFigure = (column: ReportColumn) => (
    <Text
      variant="secondary"
      weight={isEmphasized ? 600 : 500}
      color={getFigureColor(row, column, theme)}
      align={model.figureAlignment}
    >
      {formatTableCell(row, column, localization)}
    </Text>
  );
  const figureLabels = model.figures.flatMap(({ column }) => {
    const value = formatReportValue(row, column, localization);
    return value === '' ? [] : `${localization.t(`reports.columns.${column}`)}: ${value}`;
  });
  const accessibilityLabel = [title, subtitle, ...figureLabels].filter(Boolean).join(', ');
  const content = model.isGrid ? (
    <GridRow model={model} label={label} renderFigure={renderFigure} />
  ) : (
    <AmountRow model={model} label={label} row={row} />
  );

  if (!row.link && !row.subRows) {
    return (
      <View accessible aria-label={accessibilityLabel} style={styles.row}>
        {content}
      </View>
    );
  }
  return (
    <Touchable
      label={accessibilityLabel}
      aria-expanded={row.subRows && rowModel?.getIsExpanded()}
      onPress={() => (row.link ? onOpenLink(row.link) : rowModel?.toggleExpanded())}
      style={styles.row}
    >
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: TOUCH_TARGET_SIZE, justifyContent: 'center', paddingVertical: 8 },
  indented: { paddingStart: 12 },
  title: { flexDirection: 'row', alignItems: 'center', gap: 2 },
});
