import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import { StyleSheet, View } from 'react-native';

import type { CartLine } from '@/domain/cart/Cart';
import { isCountableLine } from '@/domain/cart/cartEdits';
import { ONE_UNIT } from '@/domain/quantity';
import { formatLineName } from '@/i18n/formatLineName';
import { useLocalization } from '@/i18n/useLocalization';
import { Icon } from '@/ui/Icon';
import { Text } from '@/ui/Text';
import { useTheme } from '@/ui/theme';
import { RADIUS } from '@/ui/tokens';
import { Touchable } from '@/ui/Touchable';

import { useCartStore } from './CartProvider';

export function QuantityStepper({ line, onEdit }: { line: CartLine; onEdit: () => void }) {
  const theme = useTheme();
  const { t, formatQuantity } = useLocalization();
  const store = useCartStore();
  const name = formatLineName(line, t);
  const quantity = formatQuantity(line.quantity, line.unit);
  const quantityLabel = t('sell.lineQuantity', { name, quantity });
  const pillStyle = [styles.pill, { backgroundColor: theme.background }];

  if (!isCountableLine(line)) {
    return (
      <Touchable label={quantityLabel} hitSlop={4} onPress={onEdit} style={[pillStyle, styles.weight]}>
        <Text weight={600}>{quantity}</Text>
      </Touchable>
    );
  }

  const isLastUnit = line.quantity === ONE_UNIT;
  const changeQuantity = (delta: number) => store.updateLine(line.id, { quantity: line.quantity + delta });
  return (
    <View style={pillStyle}>
      <Touchable
        label={t(isLastUnit ? 'sell.removeLine' : 'sell.decreaseLine', { name })}
        hitSlop={4}
        onPress={() => (isLastUnit ? store.removeLines([line]) : changeQuantity(-ONE_UNIT))}
        style={styles.button}
      >
        <Icon icon={isLastUnit ? Trash : Minus} size={18} />
      </Touchable>
      <Text aria-label={quantityLabel} weight={600} align="center" style={styles.quantity}>
        {quantity}
      </Text>
      <Touchable
        label={t('sell.increaseLine', { name })}
        hitSlop={4}
        onPress={() => changeQuantity(ONE_UNIT)}
        style={styles.button}
      >
        <Icon icon={Plus} size={18} />
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    minWidth: 104,
    minHeight: 40,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.full,
  },
  weight: { paddingHorizontal: 12 },
  button: { width: 40, height: 40, alignItems: 'center', justifyContent: 'center' },
  quantity: { minWidth: 24 },
});
