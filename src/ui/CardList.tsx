import { FlashList } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { CardSegment } from './CardSegment';
import { SectionTitle } from './SectionTitle';
import { SCREEN_MARGIN } from './tokens';

export interface CardListProps<Row> {
  rows: readonly Row[];
  getRowKey: (row: Row) => string;
  renderRow: (row: Row) => ReactNode;
  /** Consecutive rows with the same title form one card. */
  getSectionTitle?: (row: Row) => string;
  /** Scrolls with the rows. */
  header?: ReactNode;
  emptyState?: ReactElement;
  onEndReached?: () => void;
}

/** A virtualized list inside the screen margins. It fills its parent. */
export function CardList<Row>({
  rows,
  getRowKey,
  renderRow,
  getSectionTitle,
  header,
  emptyState,
  onEndReached,
}: CardListProps<Row>) {
  function renderItem({ item, index }: { item: Row; index: number }) {
    const title = getSectionTitle?.(item);
    const isOutsideSection = (row: Row | undefined) => row === undefined || getSectionTitle?.(row) !== title;
    const isFirst = isOutsideSection(rows[index - 1]);
    return (
      <View>
        {isFirst && title !== undefined && (
          <View style={[styles.sectionTitle, index > 0 && styles.laterSectionTitle]}>
            <SectionTitle title={title} />
          </View>
        )}
        <CardSegment isFirst={isFirst} isLast={isOutsideSection(rows[index + 1])}>
          {renderRow(item)}
        </CardSegment>
      </View>
    );
  }

  return (
    <FlashList
      data={rows}
      keyExtractor={getRowKey}
      renderItem={renderItem}
      ListHeaderComponent={header ? <View style={styles.header}>{header}</View> : null}
      ListEmptyComponent={emptyState}
      onEndReached={onEndReached}
      onEndReachedThreshold={1}
      // The default keeps the former first row at the top, which hides rows that a filter adds above it.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SCREEN_MARGIN, paddingBottom: 16 },
  header: { gap: 12, paddingBottom: 12 },
  sectionTitle: { paddingBottom: 8 },
  laterSectionTitle: { paddingTop: 12 },
});
