import { StyleSheet, View } from 'react-native';

import { ProductIcon } from '@/components/product/ProductIcon';
import { CATALOG_ICON_NAMES, type CatalogIconName, type Tint } from '@/domain/appearance';
import { useLocalization } from '@/i18n/useLocalization';

import { OptionTile } from './OptionTile';

interface IconGridProps {
  tint: Tint | null;
  value: CatalogIconName | null;
  /** Receives null when the selected icon is pressed again. */
  onChange: (icon: CatalogIconName | null) => void;
}

export function IconGrid({ tint, value, onChange }: IconGridProps) {
  const { t } = useLocalization();
  return (
    <View role="radiogroup" aria-label={t('stock.fields.icon')} style={styles.grid}>
      {CATALOG_ICON_NAMES.map((icon) => (
        <OptionTile
          key={icon}
          label={t(`stock.icons.${icon}`)}
          isSelected={icon === value}
          onPress={() => onChange(icon === value ? null : icon)}
        >
          <ProductIcon product={{ name: '', icon, tint }} />
        </OptionTile>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: 2 },
});
