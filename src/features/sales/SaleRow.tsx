import { compact } from 'es-toolkit/array';
import Split from 'lucide-react-native/icons/split';
import Undo2 from 'lucide-react-native/icons/undo-2';

import { PAYMENT_METHOD_APPEARANCE } from '@/components/paymentMethodAppearance';
import { useLocalization } from '@/i18n/useLocalization';
import { formatReceiptNumber } from '@/services/receipts/saleRows';
import type { SaleListRow } from '@/services/sales/listSales';
import { IconTile } from '@/ui/IconTile';
import { ListRow } from '@/ui/ListRow';
import { Text } from '@/ui/Text';

import { ReversalBadge } from './ReversalBadge';

const APPEARANCE = {
  ...PAYMENT_METHOD_APPEARANCE,
  split: { icon: Split, tone: 'neutral' },
  refund: { icon: Undo2, tone: 'red' },
} as const;

export function SaleRow({ sale, onPress }: { sale: SaleListRow; onPress: () => void }) {
  const localization = useLocalization();
  const { t, formatMoney, formatTime } = localization;
  const { method, reversalStatus } = sale;
  const isRefund = sale.type === 'refund';
  const title = compact([
    formatReceiptNumber(sale.receiptNumber, localization),
    isRefund ? t('common.documentTypes.refund') : sale.customerName,
  ]).join(' · ');
  const lineNames = sale.lineNames ?? t('common.amountOnlyLine');
  const amountText = formatMoney(sale.paidTotal);
  const timeText = formatTime(sale.occurredAt);
  const methodLabel = method === 'split' ? t('sales.splitPayment') : t(`common.paymentMethods.${method}`);
  const statusLabel = reversalStatus && t(`sales.status.${reversalStatus}`);
  return (
    <ListRow
      leading={<IconTile {...APPEARANCE[isRefund ? 'refund' : method]} />}
      title={title}
      subtitle={
        <Text variant="secondary" numberOfLines={1}>
          {lineNames}
        </Text>
      }
      value={amountText}
      detail={reversalStatus ? <ReversalBadge status={reversalStatus} /> : timeText}
      label={compact([title, amountText, statusLabel, methodLabel, timeText, lineNames]).join(', ')}
      onPress={onPress}
    />
  );
}
