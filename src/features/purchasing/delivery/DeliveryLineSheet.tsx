import { isEqual } from 'es-toolkit/predicate';
import Trash from 'lucide-react-native/icons/trash';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import { View } from 'react-native';

import { useCommand } from '@/components/data/useCommand';
import { ScanRefusalInput } from '@/components/scanner/ScanRefusalInput';
import { useLocalization } from '@/i18n/useLocalization';
import { removeDeliveryDraftLine, type DeliveryDraftLine } from '@/services/deliveries/deliveryDraftLines';
import { Button } from '@/ui/Button';
import { Chip } from '@/ui/Chip';
import { ChipRow } from '@/ui/ChipRow';
import { IconButton } from '@/ui/IconButton';
import { Keypad } from '@/ui/keypad/Keypad';
import { layoutStyles } from '@/ui/layoutStyles';
import { Sheet } from '@/ui/sheets/Sheet';

import { ExpiryDateChip } from './ExpiryDateChip';
import { LineNumberTiles } from './LineNumberTiles';
import { useLineEditor } from './useLineEditor';
import { useLinePricing, type LineTerms } from './useLinePricing';

interface DeliveryLineSheetProps {
  initialLine: DeliveryDraftLine;
  terms: LineTerms;
  /** The sheet closes when it resolves. */
  onSave: (line: DeliveryDraftLine) => unknown;
  onClose: () => void;
}

export function DeliveryLineSheet({ initialLine, terms, onSave, onClose }: DeliveryLineSheetProps) {
  const { id, product } = initialLine;
  const { t } = useLocalization();
  const removeDraftLine = useCommand(removeDeliveryDraftLine);
  const editor = useLineEditor(initialLine);
  const { suggestedPrice } = useLinePricing(editor.line, terms);

  async function saveLine() {
    await onSave(editor.line);
    onClose();
  }

  async function removeLine(lineId: string) {
    await removeDraftLine({ id: lineId });
    onClose();
  }

  return (
    <Sheet
      title={product.name}
      onClose={onClose}
      hasUnsavedChanges={!isEqual(editor.line, initialLine)}
      footer={
        <>
          <Keypad input={editor.keypadInput} />
          <View style={layoutStyles.row}>
            {id !== undefined && (
              <IconButton icon={Trash} label={t('common.remove')} onPress={() => removeLine(id)} />
            )}
            <Button
              label={t('common.done')}
              disabled={editor.line.quantity === 0}
              onPress={saveLine}
              style={layoutStyles.fill}
            />
          </View>
        </>
      }
    >
      <LineNumberTiles editor={editor} terms={terms} />
      <ChipRow>
        {suggestedPrice !== null && (
          <Chip
            icon={TrendingUp}
            label={t('purchasing.line.useSuggestedPrice', { price: suggestedPrice })}
            onPress={() => editor.inputs.newSalePrice.setValue(suggestedPrice)}
          />
        )}
        {product.tracksStock === 1 && (
          <ExpiryDateChip value={editor.line.expiryDate} onChange={editor.setExpiryDate} />
        )}
      </ChipRow>
      <ScanRefusalInput />
    </Sheet>
  );
}
