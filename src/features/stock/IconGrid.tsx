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
        <View key={icon} style={styles.cell}>
          <OptionTile
            label={t(`stock.icons.${icon}`)}
            isSelected={icon === value}
            onPress={() => onChange(icon === value ? null : icon)}
          >
            <ProductIcon product={{ name: '', icon, tint }} size={40} />
          </OptionTile>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: 2 },
  // Six or seven columns, either of which fills the last row.
  cell: { flexGrow: 1, flexBasis: '14%', minWidth: 48, alignItems: 'center' },
});
