import { FlashList, type ListRenderItemInfo } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ReportLink, ReportTable } from '@/services/reports/Report';
import { CardSegment } from '@/ui/CardSegment';
import { layoutStyles } from '@/ui/layoutStyles';
import { useTheme } from '@/ui/theme';

import { TableHeading } from './TableHeading';
import { TableRow } from './TableRow';
import { TableTitle } from './TableTitle';
import { useReportTable, type TableRowModel } from './useReportTable';

type Item = 'heading' | TableRowModel | 'total';

const HEADING_INDICES = [0];

interface VirtualizedTableProps {
  table: ReportTable;
  onOpenLink: (link: ReportLink) => void;
  onEndReached?: () => void;
  /** Scrolls above the table. */
  children: ReactNode;
}

/** A table of any length whose column headings stay in view. It fills its parent. */
export function VirtualizedTable({ table, onOpenLink, onEndReached, children }: VirtualizedTableProps) {
  const theme = useTheme();
  const model = useReportTable(table);
  const items: Item[] = [...model.rows];
  if (model.isGrid) items.unshift('heading');
  if (table.totalRow) items.push('total');

  function renderContent(item: Item) {
    if (item === 'heading') return <TableHeading model={model} />;
    const rowProps =
      item === 'total'
        ? { row: { ...table.totalRow, isTotal: true } }
        : { row: item.original, rowModel: item };
    return <TableRow model={model} onOpenLink={onOpenLink} {...rowProps} />;
  }

  function renderItem({ item, index, target }: ListRenderItemInfo<Item>) {
    return (
      <View
        style={[
          layoutStyles.screenMargins,
          { backgroundColor: theme.background },
          target === 'StickyHeader' && styles.stickyHeading,
        ]}
      >
        <CardSegment isFirst={index === 0} isLast={index === items.length - 1}>
          {renderContent(item)}
        </CardSegment>
      </View>
    );
  }

  return (
    <FlashList
      data={items}
      keyExtractor={(item) => (typeof item === 'string' ? item : item.id)}
      getItemType={(item) => (item === 'heading' ? item : 'row')}
      renderItem={renderItem}
      stickyHeaderIndices={model.isGrid ? HEADING_INDICES : undefined}
      ListHeaderComponent={
        <View style={[layoutStyles.screenMargins, styles.header]}>
          {children}
          <TableTitle model={model} />
        </View>
      }
      onEndReached={onEndReached}
      onEndReachedThreshold={2}
      // The default would follow the first visible row to its new position after a sort.
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: 12, paddingBottom: 12 },
  stickyHeading: { paddingBottom: 2 },
  content: { paddingBottom: 12 },
});
