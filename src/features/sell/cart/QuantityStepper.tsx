import Trash from 'lucide-react-native/icons/trash';

import type { CartLine } from '@/domain/cart/Cart';
import { isCountableLine } from '@/domain/cart/cartEdits';
import { ONE_UNIT } from '@/domain/quantity';
import { formatLineName } from '@/i18n/formatLineName';
import { useLocalization } from '@/i18n/useLocalization';
import { Stepper } from '@/ui/Stepper';

import { useCartStore } from './CartProvider';

export function QuantityStepper({ line, onEdit }: { line: CartLine; onEdit: () => void }) {
  const { t, formatQuantity } = useLocalization();
  const store = useCartStore();
  const name = formatLineName(line, t);
  const quantity = formatQuantity(line.quantity, line.unit);
  const edit = { label: t('sell.lineQuantity', { name, quantity }), onPress: onEdit };
  if (!isCountableLine(line)) return <Stepper valueText={quantity} edit={edit} />;

  const changeQuantity = (delta: number) => store.updateLine(line.id, { quantity: line.quantity + delta });
  return (
    <Stepper
      valueText={quantity}
      edit={edit}
      decrease={
        line.quantity === ONE_UNIT
          ? { icon: Trash, label: t('sell.removeLine', { name }), onPress: () => store.removeLines([line]) }
          : { label: t('sell.decreaseLine', { name }), onPress: () => changeQuantity(-ONE_UNIT) }
      }
      increase={{ label: t('sell.increaseLine', { name }), onPress: () => changeQuantity(ONE_UNIT) }}
    />
  );
}
