import { StyleSheet, View } from 'react-native';

import { QUANTITY_EXPONENT } from '@/domain/quantity';
import { getScaleLabelValue, type ScaleLabel } from '@/domain/scaleLabel';
import { useLocalization } from '@/i18n/useLocalization';
import { Card } from '@/ui/Card';
import { layoutStyles } from '@/ui/layoutStyles';
import { Text } from '@/ui/Text';
import { useTheme, type Tone } from '@/ui/theme';
import { RADIUS } from '@/ui/tokens';

/** Shows which digits of a label are its prefix, its item code and its value. */
export function ScaleLabelDiagram({ label }: { label: ScaleLabel }) {
  const theme = useTheme();
  const { t, currencyExponent, formatMoney, formatQuantity } = useLocalization();
  const valueText =
    label.layout.valueKind === 'weight'
      ? formatQuantity(getScaleLabelValue(label, QUANTITY_EXPONENT), 'kg')
      : formatMoney(getScaleLabelValue(label, currencyExponent));

  function renderSegment(digits: string, caption: string, tone: Tone) {
    return (
      <View
        accessible
        aria-label={`${caption}: ${digits}`}
        style={[styles.segment, { flexGrow: digits.length, backgroundColor: theme.tones[tone].fill }]}
      >
        <Text variant="heading" color={theme.tones[tone].text}>
          {digits}
        </Text>
        <Text variant="label" color={theme.tones[tone].text}>
          {caption}
        </Text>
      </View>
    );
  }

  return (
    <Card style={[layoutStyles.wrappingRow, { direction: 'ltr' }]}>
      {renderSegment(label.layout.prefix, t('sell.scale.prefix'), 'purple')}
      {renderSegment(label.itemCode, t('sell.scale.itemCode'), 'blue')}
      {renderSegment(label.valueDigits, valueText, 'green')}
    </Card>
  );
}

const styles = StyleSheet.create({
  segment: { alignItems: 'center', padding: 8, borderRadius: RADIUS.small },
});
