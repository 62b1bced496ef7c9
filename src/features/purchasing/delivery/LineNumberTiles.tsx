import { StyleSheet, View } from 'react-native';

import { useSession } from '@/components/contexts';
import { calculateMargin } from '@/domain/margin';
import { useLocalization } from '@/i18n/useLocalization';
import { Text } from '@/ui/Text';
import { useTheme } from '@/ui/theme';

import { NumberTile } from './NumberTile';
import type { LineEditor, LineField } from './useLineEditor';
import { useLinePricing, type LineTerms } from './useLinePricing';

export function LineNumberTiles({ editor, terms }: { editor: LineEditor; terms: LineTerms }) {
  const { t, formatMoney, formatQuantity } = useLocalization();
  const theme = useTheme();
  const { isVatEnabled } = useSession();
  const { product, quantity, newSalePrice } = editor.line;
  const pricing = useLinePricing(editor.line, terms);
  const salePrice = newSalePrice ?? product.salePrice;
  const margin = calculateMargin({ ...product, salePrice, costPrice: pricing.netUnitCost });
  const vatCostLabel = t(`purchasing.line.${terms.isVatIncluded ? 'grossCost' : 'netCost'}`);

  function renderTile(field: LineField, label: string, valueText: string) {
    const isActive = field === editor.activeField;
    const input = editor.inputs[field];
    return (
      <NumberTile
        label={label}
        valueText={isActive && input.value !== null ? input.displayText : valueText}
        isActive={isActive}
        onPress={() => editor.selectField(field)}
      />
    );
  }

  return (
    <View style={styles.grid}>
      {renderTile('quantity', t('common.quantity'), formatQuantity(quantity, product.unit))}
      {renderTile(
        'unitCost',
        isVatEnabled ? vatCostLabel : t('purchasing.line.cost'),
        formatMoney(pricing.invoiceUnitCost),
      )}
      {renderTile('fixedAmount', t('purchasing.line.total'), formatMoney(pricing.invoiceAmount))}
      {pricing.canEditSalePrice && (
        <>
          {renderTile('newSalePrice', t('sell.salePrice'), formatMoney(salePrice))}
          <Text
            variant="secondary"
            align="center"
            color={margin && margin.profit < 0 ? theme.tones.red.text : undefined}
            style={styles.caption}
          >
            {margin ? t('purchasing.line.margin', margin) : t('purchasing.line.noMargin')}
          </Text>
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  caption: { width: '100%' },
});
