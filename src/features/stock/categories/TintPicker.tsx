import { StyleSheet, View } from 'react-native';

import { TINTS, type Tint } from '@/domain/appearance';
import { useLocalization } from '@/i18n/useLocalization';
import { useTheme } from '@/ui/theme';
import { RADIUS } from '@/ui/tokens';

import { OptionTile } from '../OptionTile';

export function TintPicker({ value, onChange }: { value: Tint; onChange: (tint: Tint) => void }) {
  const { t } = useLocalization();
  const { tones } = useTheme();
  return (
    <View role="radiogroup" aria-label={t('stock.fields.tint')} style={styles.row}>
      {TINTS.map((tint) => (
        <OptionTile
          key={tint}
          label={t(`stock.tints.${tint}`)}
          isSelected={tint === value}
          onPress={() => onChange(tint)}
        >
          <View style={[styles.swatch, { backgroundColor: tones[tint].fill }]}>
            <View style={[styles.dot, { backgroundColor: tones[tint].text }]} />
          </View>
        </OptionTile>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 3 },
  swatch: { padding: 10, borderRadius: RADIUS.small },
  dot: { width: 20, height: 20, borderRadius: RADIUS.full },
});
