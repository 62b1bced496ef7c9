import Clock from 'lucide-react-native/icons/clock';
import { useState, type ReactNode } from 'react';

import { loadNextPage } from '@/components/data/PagedList';
import { QueryView } from '@/components/data/QueryView';
import { usePagedQuery } from '@/components/data/useServiceQuery';
import { useLocalization } from '@/i18n/useLocalization';
import { listPriceHistory, type PriceHistoryEntry } from '@/services/catalog/listPriceHistory';
import type { ProductSummary } from '@/services/catalog/productSummary';
import { listStockHistory, type StockHistoryEntry } from '@/services/stock/listStockHistory';
import { CardList } from '@/ui/CardList';
import { SectionTitle } from '@/ui/SectionTitle';
import { SegmentedControl } from '@/ui/SegmentedControl';
import { StatusMessage } from '@/ui/StatusMessage';

import { PriceHistoryRow } from './PriceHistoryRow';
import { StockHistoryRow } from './StockHistoryRow';

const HISTORY_KINDS = ['movements', 'prices'] as const;

interface ProductHistoryListProps {
  product: ProductSummary;
  /** Scrolls above the history. */
  children: ReactNode;
}

export function ProductHistoryList({ product, children }: ProductHistoryListProps) {
  const { t } = useLocalization();
  const [kind, setKind] = useState<(typeof HISTORY_KINDS)[number]>(
    product.tracksStock ? 'movements' : 'prices',
  );
  const queries = {
    movements: usePagedQuery(listStockHistory, { productId: product.id }),
    prices: usePagedQuery(listPriceHistory, { productId: product.id }),
  };

  // One list shows both kinds, so that switching keeps the scroll position.
  // Unlike PagedList, it shows children while the history is still loading.
  return (
    <CardList<StockHistoryEntry | PriceHistoryEntry>
      rows={queries[kind].data ?? []}
      onEndReached={() => loadNextPage(queries[kind])}
      getRowKey={(entry) => ('documentId' in entry ? entry.documentId : String(entry.entryNumber))}
      renderRow={(entry) =>
        'documentId' in entry ? (
          <StockHistoryRow entry={entry} unit={product.unit} />
        ) : (
          <PriceHistoryRow entry={entry} />
        )
      }
      header={
        <>
          {children}
          <SectionTitle title={t('stock.history.title')} />
          <SegmentedControl
            label={t('stock.history.title')}
            options={HISTORY_KINDS.map((value) => ({ value, label: t(`stock.history.${value}`) }))}
            value={kind}
            onChange={setKind}
          />
        </>
      }
      emptyState={
        <QueryView<unknown> query={queries[kind]}>
          {() => (
            <StatusMessage
              icon={Clock}
              title={t('stock.history.emptyTitle')}
              message={t(`stock.history.empty.${kind}`)}
            />
          )}
        </QueryView>
      }
    />
  );
}
