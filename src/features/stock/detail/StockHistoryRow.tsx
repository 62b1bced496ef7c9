import { useNavigation } from '@react-navigation/native';
import type { LucideIcon } from 'lucide-react-native';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import Coins from 'lucide-react-native/icons/coins';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import PackageOpen from 'lucide-react-native/icons/package-open';
import PackagePlus from 'lucide-react-native/icons/package-plus';
import PackageX from 'lucide-react-native/icons/package-x';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import ShoppingBasket from 'lucide-react-native/icons/shopping-basket';
import Trash from 'lucide-react-native/icons/trash';
import Truck from 'lucide-react-native/icons/truck';
import Undo2 from 'lucide-react-native/icons/undo-2';

import { useIsOwner } from '@/components/contexts';
import type { Unit } from '@/domain/quantity';
import type { StockMovementReason } from '@/domain/stockMovement';
import { useLocalization } from '@/i18n/useLocalization';
import type { StockHistoryEntry } from '@/services/stock/listStockHistory';
import { IconTile } from '@/ui/IconTile';
import { ListRow } from '@/ui/ListRow';
import type { Tone } from '@/ui/theme';

const APPEARANCES: Record<StockMovementReason, { icon: LucideIcon; tone: Tone }> = {
  sale: { icon: ShoppingBasket, tone: 'blue' },
  refund: { icon: Undo2, tone: 'yellow' },
  void: { icon: Undo2, tone: 'yellow' },
  opening: { icon: PackageOpen, tone: 'green' },
  import: { icon: FileSpreadsheet, tone: 'green' },
  receive: { icon: PackagePlus, tone: 'green' },
  supplierReturn: { icon: Truck, tone: 'yellow' },
  damage: { icon: PackageX, tone: 'red' },
  expired: { icon: CalendarClock, tone: 'red' },
  writeOff: { icon: Trash, tone: 'red' },
  correction: { icon: ClipboardCheck, tone: 'purple' },
  revaluation: { icon: Coins, tone: 'neutral' },
  expiryEdit: { icon: CalendarClock, tone: 'neutral' },
  reconciliation: { icon: RefreshCw, tone: 'neutral' },
};

export function StockHistoryRow({ entry, unit }: { entry: StockHistoryEntry; unit: Unit }) {
  const { t, formatQuantity, formatSignedQuantity, formatRelativeDateTime } = useLocalization();
  const navigation = useNavigation();
  const isOwner = useIsOwner();
  const { documentId, reason, quantityDelta } = entry;

  function getPressHandler() {
    if (reason === 'sale' || reason === 'refund' || reason === 'void') {
      return () => navigation.navigate('SaleDetail', { saleId: documentId });
    }
    if (isOwner && (reason === 'receive' || reason === 'supplierReturn')) {
      return () => navigation.navigate('DeliveryDetail', { documentId });
    }
    return undefined;
  }

  return (
    <ListRow
      leading={<IconTile {...APPEARANCES[reason]} />}
      title={t(`stock.reasons.${reason}`)}
      subtitle={[formatRelativeDateTime(entry.occurredAt), entry.note].filter(Boolean).join(' · ')}
      value={quantityDelta === 0 ? undefined : formatSignedQuantity(quantityDelta, unit)}
      detail={formatQuantity(entry.runningQuantity, unit)}
      onPress={getPressHandler()}
    />
  );
}
