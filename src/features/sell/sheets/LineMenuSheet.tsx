import Hash from 'lucide-react-native/icons/hash';
import Percent from 'lucide-react-native/icons/percent';
import Tag from 'lucide-react-native/icons/tag';
import Trash from 'lucide-react-native/icons/trash';

import { ScanRefusalInput } from '@/components/scanner/ScanRefusalInput';
import type { CartLine } from '@/domain/cart/Cart';
import { calculateLineDiscount } from '@/domain/cart/priceCart';
import { formatLineName } from '@/i18n/formatLineName';
import { useLocalization } from '@/i18n/useLocalization';
import { MenuSheet } from '@/ui/sheets/MenuSheet';

import { useCartStore } from '../cart/CartProvider';
import type { SetSellSheet } from '../SellSheets';

export function LineMenuSheet({ line, setSheet }: { line: CartLine; setSheet: SetSellSheet }) {
  const { t, formatMoney, formatQuantity, formatUnitPrice } = useLocalization();
  const store = useCartStore();
  return (
    <MenuSheet
      title={formatLineName(line, t)}
      onClose={() => setSheet(null)}
      items={[
        {
          icon: Hash,
          tone: 'blue',
          title: t('common.quantity'),
          detail: formatQuantity(line.quantity, line.unit),
          onPress: () => setSheet({ type: 'quantity', line }),
        },
        {
          icon: Tag,
          tone: 'purple',
          title: t('sell.pricePer.piece'),
          detail: formatUnitPrice(line.unitPrice, line.unit),
          onPress: () => setSheet({ type: 'price', line }),
        },
        {
          icon: Percent,
          tone: 'green',
          title: t('sell.discount'),
          detail: line.discount && formatMoney(-calculateLineDiscount(line)),
          onPress: () => setSheet({ type: 'lineDiscount', line }),
        },
        { icon: Trash, tone: 'red', title: t('common.remove'), onPress: () => store.removeLines([line]) },
      ]}
    >
      <ScanRefusalInput />
    </MenuSheet>
  );
}
