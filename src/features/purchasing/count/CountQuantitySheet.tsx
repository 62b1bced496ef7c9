import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { View } from 'react-native';

import { useCommand } from '@/components/data/useCommand';
import { ScanRefusalInput } from '@/components/scanner/ScanRefusalInput';
import { useLocalization } from '@/i18n/useLocalization';
import {
  addCountedQuantity,
  removeCountedQuantity,
  setCountedQuantity,
} from '@/services/stockCounts/countedQuantity';
import { IconButton } from '@/ui/IconButton';
import { useKeypadInput } from '@/ui/keypad/useKeypadInput';
import { layoutStyles } from '@/ui/layoutStyles';
import { SegmentedControl } from '@/ui/SegmentedControl';
import { KeypadSheet } from '@/ui/sheets/KeypadSheet';

import type { CountSelection } from './useCountSelection';

export function CountQuantitySheet({
  product,
  countedQuantity,
  onClose,
}: CountSelection & { onClose: () => void }) {
  const { t, formatQuantity } = useLocalization();
  const setQuantity = useCommand(setCountedQuantity);
  const addQuantity = useCommand(addCountedQuantity);
  const removeQuantity = useCommand(removeCountedQuantity);
  const input = useKeypadInput(product.unit, countedQuantity);
  const [isAdding, setIsAdding] = useState(false);
  const totalQuantity = (input.value ?? 0) + (isAdding ? (countedQuantity ?? 0) : 0);

  function selectMode(nextIsAdding: boolean) {
    setIsAdding(nextIsAdding);
    input.setValue(nextIsAdding ? null : countedQuantity);
  }

  async function saveCount(quantity: number) {
    const saveQuantity = isAdding ? addQuantity : setQuantity;
    await saveQuantity({ productId: product.id, quantity });
    onClose();
  }

  async function removeCount() {
    await removeQuantity({ productId: product.id });
    onClose();
  }

  return (
    <KeypadSheet
      title={product.name}
      input={input}
      caption={
        isAdding
          ? t('purchasing.count.newTotal', { quantity: formatQuantity(totalQuantity, product.unit) })
          : t('purchasing.count.expected', { quantity: formatQuantity(product.quantity, product.unit) })
      }
      submitLabel={t('common.done')}
      onSubmit={saveCount}
      onClose={onClose}
    >
      {countedQuantity !== null && (
        <View style={layoutStyles.row}>
          <View style={layoutStyles.fill}>
            <SegmentedControl
              label={t('common.quantity')}
              options={[
                { value: false, label: t('common.total') },
                { value: true, label: t('purchasing.count.addMore') },
              ]}
              value={isAdding}
              onChange={selectMode}
            />
          </View>
          <IconButton icon={Trash} label={t('common.remove')} onPress={removeCount} />
        </View>
      )}
      <ScanRefusalInput />
    </KeypadSheet>
  );
}
