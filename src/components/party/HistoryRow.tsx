import type { LucideIcon } from 'lucide-react-native';
import Ban from 'lucide-react-native/icons/ban';
import Eraser from 'lucide-react-native/icons/eraser';
import HandCoins from 'lucide-react-native/icons/hand-coins';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import PackageMinus from 'lucide-react-native/icons/package-minus';
import ShoppingBasket from 'lucide-react-native/icons/shopping-basket';
import Truck from 'lucide-react-native/icons/truck';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { StyleSheet, View } from 'react-native';

import type { DocumentType } from '@/domain/documentType';
import { useLocalization } from '@/i18n/useLocalization';
import type { PartyHistoryEntry } from '@/services/parties/listPartyHistory';
import { Badge } from '@/ui/Badge';
import { IconTile } from '@/ui/IconTile';
import { ListRow } from '@/ui/ListRow';
import { Text } from '@/ui/Text';
import type { Tone } from '@/ui/theme';

import { useCurrentDate } from '../contexts';
import { formatHistoryTitle } from './formatHistoryTitle';

/** Opening balances and corrections use the default icon. */
const DOCUMENT_ICONS: Partial<Record<DocumentType, { icon: LucideIcon; tone: Tone }>> = {
  sale: { icon: ShoppingBasket, tone: 'red' },
  refund: { icon: Undo2, tone: 'purple' },
  void: { icon: Ban, tone: 'neutral' },
  customerPayment: { icon: HandCoins, tone: 'green' },
  customerPaymentReversal: { icon: Undo2, tone: 'yellow' },
  customerWriteOff: { icon: Eraser, tone: 'purple' },
  delivery: { icon: Truck, tone: 'red' },
  supplierReturn: { icon: PackageMinus, tone: 'purple' },
  supplierPayment: { icon: HandCoins, tone: 'green' },
  supplierPaymentReversal: { icon: Undo2, tone: 'yellow' },
};

export function HistoryRow({ entry, onPress }: { entry: PartyHistoryEntry; onPress: () => void }) {
  const { t, formatMoney, formatSignedMoney, formatRelativeDate, formatRelativeDateTime } = useLocalization();
  const title = formatHistoryTitle(entry, t);
  const isToday = entry.businessDate === useCurrentDate();
  const timeText = isToday
    ? formatRelativeDateTime(entry.occurredAt)
    : formatRelativeDate(entry.businessDate);
  const amountText = formatSignedMoney(entry.amount);
  const balanceText = formatMoney(entry.balance);
  const statusText = entry.isReversed ? t('customers.history.reversed') : '';
  const labelParts = [
    title,
    amountText,
    `${t('customers.history.balanceAfter')} ${balanceText}`,
    timeText,
    statusText,
  ];
  return (
    <ListRow
      leading={<IconTile icon={NotebookPen} tone="blue" {...DOCUMENT_ICONS[entry.type]} />}
      title={title}
      subtitle={
        <>
          <View style={styles.status}>
            <Text variant="secondary">{timeText}</Text>
            {statusText !== '' && <Badge label={statusText} tone="yellow" />}
          </View>
          {entry.note !== '' && (
            <Text variant="secondary" numberOfLines={2}>
              {entry.note}
            </Text>
          )}
        </>
      }
      value={amountText}
      detail={balanceText}
      label={labelParts.filter(Boolean).join(', ')}
      onPress={onPress}
    />
  );
}

const styles = StyleSheet.create({
  status: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 8 },
});
