import { useNavigation } from '@react-navigation/native';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import ListChecks from 'lucide-react-native/icons/list-checks';
import PackageCheck from 'lucide-react-native/icons/package-check';
import PackagePlus from 'lucide-react-native/icons/package-plus';
import Tags from 'lucide-react-native/icons/tags';
import Truck from 'lucide-react-native/icons/truck';

import { useLocalization } from '@/i18n/useLocalization';
import { MenuSheet } from '@/ui/sheets/MenuSheet';

const LINKS = [
  { route: 'ReceiveDelivery', icon: PackagePlus, tone: 'green', titleKey: 'purchasing.delivery.title' },
  { route: 'ReorderList', icon: ListChecks, tone: 'yellow', titleKey: 'purchasing.reorder.title' },
  { route: 'StockCount', icon: ClipboardCheck, tone: 'blue', titleKey: 'purchasing.count.title' },
  { route: 'PriceChange', icon: Tags, tone: 'red', titleKey: 'purchasing.prices.title' },
  { route: 'Categories', icon: LayoutGrid, tone: 'purple', titleKey: 'stock.categories.title' },
  { route: 'Suppliers', icon: Truck, tone: 'blue', titleKey: 'stock.suppliers' },
  { route: 'Deliveries', icon: PackageCheck, tone: 'yellow', titleKey: 'purchasing.history.title' },
  { route: 'ArchivedProducts', icon: ArchiveRestore, tone: 'neutral', titleKey: 'stock.archive.title' },
] as const;

export function StockMenuSheet({ onClose }: { onClose: () => void }) {
  const { t } = useLocalization();
  const navigation = useNavigation();
  return (
    <MenuSheet
      title={t('common.tabs.Stock')}
      items={[
        ...LINKS.map(({ route, titleKey, ...appearance }) => ({
          ...appearance,
          title: t(titleKey),
          onPress: () => navigation.navigate(route),
        })),
        {
          icon: FileSpreadsheet,
          tone: 'green',
          title: t('stock.importProducts'),
          onPress: () => navigation.navigate('Import', { entity: 'products' }),
        },
      ]}
      onClose={onClose}
    />
  );
}
