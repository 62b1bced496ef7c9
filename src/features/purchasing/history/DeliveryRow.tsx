import { useLocalization } from '@/i18n/useLocalization';
import type { DeliverySummary } from '@/services/deliveries/deliveryHistory';
import { IconTile } from '@/ui/IconTile';
import { ListRow } from '@/ui/ListRow';

import { DELIVERY_APPEARANCES } from '../deliveryAppearances';

export function DeliveryRow({ delivery, onPress }: { delivery: DeliverySummary; onPress: () => void }) {
  const { t, formatMoney } = useLocalization();
  const typeLabel = t(`common.documentTypes.${delivery.type}`);
  const settlementLabel =
    delivery.type === 'delivery' ? t(`purchasing.methods.${delivery.method}`) : typeLabel;
  return (
    <ListRow
      leading={<IconTile {...DELIVERY_APPEARANCES[delivery.type]} />}
      title={delivery.supplierName ?? typeLabel}
      subtitle={settlementLabel}
      value={formatMoney(delivery.netTotal + delivery.vatTotal)}
      detail={t('common.itemCount', { count: delivery.lineCount })}
      onPress={onPress}
    />
  );
}
