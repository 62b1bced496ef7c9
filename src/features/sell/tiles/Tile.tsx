import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Badge } from '@/ui/Badge';
import { Text } from '@/ui/Text';
import { useTheme } from '@/ui/theme';
import { RADIUS } from '@/ui/tokens';
import { Touchable } from '@/ui/Touchable';

export const TILE_MARGIN = 4;

interface TileProps {
  icon: ReactNode;
  title: string;
  priceText: string;
  /** The quantity in the cart. */
  quantityText?: string;
  onPress: () => void;
}

export function Tile({ icon, title, priceText, quantityText, onPress }: TileProps) {
  const theme = useTheme();
  const borderColor = quantityText === undefined ? theme.surface : theme.primary;
  return (
    <Touchable
      label={`${title}, ${priceText}`}
      aria-valuetext={quantityText}
      onPress={onPress}
      style={[styles.tile, { backgroundColor: theme.surface, borderColor }]}
    >
      {icon}
      <View>
        <Text variant="secondary" weight={500} color={theme.text} numberOfLines={2}>
          {title}
        </Text>
        <Text variant="secondary">{priceText}</Text>
      </View>
      {quantityText !== undefined && (
        <View style={styles.quantity}>
          <Badge tone="green" label={quantityText} />
        </View>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    minHeight: 124,
    justifyContent: 'space-between',
    gap: 4,
    margin: TILE_MARGIN,
    padding: 10,
    borderWidth: 2,
    borderRadius: RADIUS.medium,
  },
  quantity: { position: 'absolute', top: 6, end: 6 },
});
