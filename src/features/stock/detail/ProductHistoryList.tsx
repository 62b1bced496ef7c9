import Clock from 'lucide-react-native/icons/clock';
import { useState, type ReactNode } from 'react';

import { PagedList } from '@/components/data/PagedList';
import { usePagedQuery } from '@/components/data/useServiceQuery';
import { useLocalization } from '@/i18n/useLocalization';
import { listPriceHistory, type PriceHistoryEntry } from '@/services/catalog/listPriceHistory';
import type { ProductSummary } from '@/services/catalog/productSummary';
import { listStockHistory, type StockHistoryEntry } from '@/services/stock/listStockHistory';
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
  return (
    <PagedList<StockHistoryEntry | PriceHistoryEntry>
      query={queries[kind]}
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
        <StatusMessage
          icon={Clock}
          title={t('stock.history.emptyTitle')}
          message={t(`stock.history.empty.${kind}`)}
        />
      }
    />
  );
}
