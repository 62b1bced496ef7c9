import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Trash from 'lucide-react-native/icons/trash';
import { StyleSheet, View } from 'react-native';

import { useCurrentDate, useIsOwner } from '@/components/contexts';
import { useCommand } from '@/components/data/useCommand';
import type { ExpiryBatch } from '@/domain/expiryBatches';
import { getExpiryStatus } from '@/domain/stockStatus';
import { useLocalization } from '@/i18n/useLocalization';
import type { ProductDetail } from '@/services/catalog/getProductDetail';
import { recordStockLoss } from '@/services/stock/recordStockLoss';
import { Button } from '@/ui/Button';
import { IconTile } from '@/ui/IconTile';
import { ListRow } from '@/ui/ListRow';
import { RowGroup } from '@/ui/RowGroup';
import { useToast } from '@/ui/useToast';

import { useStatusLabels } from '../useStatusLabels';

export function BatchList({ product }: { product: ProductDetail }) {
  const { t, formatDate, formatQuantity } = useLocalization();
  const { describeExpiry } = useStatusLabels();
  const currentDate = useCurrentDate();
  const isOwner = useIsOwner();
  const recordLoss = useCommand(recordStockLoss);
  const showToast = useToast();

  async function discardBatch(batch: ExpiryBatch) {
    await recordLoss({ ...batch, productId: product.id, reason: 'expired' });
    showToast(t('stock.detail.batchDiscarded'));
  }

  function renderBatch(batch: ExpiryBatch) {
    const status = getExpiryStatus(batch.expiryDate, currentDate);
    const { label, tone } = describeExpiry(batch.expiryDate);
    return (
      <View key={batch.expiryDate}>
        <ListRow
          leading={<IconTile icon={CalendarClock} tone={tone} />}
          title={label}
          subtitle={status === 'expiring' ? formatDate(batch.expiryDate) : undefined}
          value={formatQuantity(batch.quantity, product.unit)}
        />
        {isOwner && status === 'expired' && (
          <Button
            variant="danger"
            icon={Trash}
            label={t('stock.detail.discardBatch')}
            onPress={() => discardBatch(batch)}
            style={styles.discardButton}
          />
        )}
      </View>
    );
  }

  return <RowGroup>{product.batches.map(renderBatch)}</RowGroup>;
}

const styles = StyleSheet.create({ discardButton: { minHeight: 48, marginBottom: 12 } });
