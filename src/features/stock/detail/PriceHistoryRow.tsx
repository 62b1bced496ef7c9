import Tag from 'lucide-react-native/icons/tag';
import TrendingDown from 'lucide-react-native/icons/trending-down';
import TrendingUp from 'lucide-react-native/icons/trending-up';

import { useLocalization } from '@/i18n/useLocalization';
import type { PriceHistoryEntry } from '@/services/catalog/listPriceHistory';
import { IconTile } from '@/ui/IconTile';
import { ListRow } from '@/ui/ListRow';

function selectIcon({ price, previousPrice }: PriceHistoryEntry) {
  if (!previousPrice) return Tag;
  return price > previousPrice ? TrendingUp : TrendingDown;
}

export function PriceHistoryRow({ entry }: { entry: PriceHistoryEntry }) {
  const { t, formatMoney, formatRelativeDate } = useLocalization();
  return (
    <ListRow
      leading={<IconTile icon={selectIcon(entry)} tone={entry.field === 'salePrice' ? 'green' : 'neutral'} />}
      title={t(`stock.fields.${entry.field}`)}
      subtitle={formatRelativeDate(entry.changedAt)}
      value={formatMoney(entry.price)}
      detail={
        entry.previousPrice ? t('stock.history.previousPrice', { price: entry.previousPrice }) : undefined
      }
    />
  );
}
