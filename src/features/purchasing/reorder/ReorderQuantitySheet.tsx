import Ban from 'lucide-react-native/icons/ban';
import Sparkles from 'lucide-react-native/icons/sparkles';

import { useCommand } from '@/components/data/useCommand';
import { useLocalization } from '@/i18n/useLocalization';
import type { ProductSummary } from '@/services/catalog/productSummary';
import type { ReorderLine } from '@/services/reorder/getReorderList';
import { resetReorderQuantities, setReorderQuantity } from '@/services/reorder/reorderDraft';
import { Chip } from '@/ui/Chip';
import { ChipRow } from '@/ui/ChipRow';
import { useKeypadInput } from '@/ui/keypad/useKeypadInput';
import { KeypadSheet } from '@/ui/sheets/KeypadSheet';

interface ReorderQuantitySheetProps {
  product: ProductSummary;
  /** Undefined for a product that is not on the list. */
  line: ReorderLine | undefined;
  onClose: () => void;
}

export function ReorderQuantitySheet({ product, line, onClose }: ReorderQuantitySheetProps) {
  const { t, formatQuantity } = useLocalization();
  const setQuantity = useCommand(setReorderQuantity);
  const resetQuantities = useCommand(resetReorderQuantities);
  const input = useKeypadInput(product.unit, line?.orderQuantity);
  const suggestedQuantity = line?.suggestedQuantity ?? 0;

  async function saveQuantity(quantity: number) {
    if (quantity === suggestedQuantity) await resetQuantities({ productIds: [product.id] });
    else await setQuantity({ productId: product.id, quantity });
    onClose();
  }

  return (
    <KeypadSheet
      title={product.name}
      input={input}
      caption={t('purchasing.reorder.orderQuantity')}
      submitLabel={t('common.done')}
      onSubmit={saveQuantity}
      onClose={onClose}
    >
      {line && (
        <ChipRow>
          {suggestedQuantity > 0 && (
            <Chip
              icon={Sparkles}
              label={t('purchasing.reorder.suggestion', {
                quantity: formatQuantity(suggestedQuantity, product.unit),
              })}
              onPress={() => saveQuantity(suggestedQuantity)}
            />
          )}
          <Chip icon={Ban} label={t('purchasing.reorder.skip')} onPress={() => saveQuantity(0)} />
        </ChipRow>
      )}
    </KeypadSheet>
  );
}
