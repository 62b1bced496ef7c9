import { StyleSheet, View } from 'react-native';

import { Card } from '@/ui/Card';
import { Text } from '@/ui/Text';

interface FigureTilesProps {
  figures: readonly { label: string; value: string; color?: string }[];
  /** Omits each tile's own card, for tiles that share one. */
  isInsideCard?: boolean;
}

/** Tiles that share a row, and wrap when a value is too wide for its share. */
export function FigureTiles({ figures, isInsideCard = false }: FigureTilesProps) {
  return (
    <View style={styles.tiles}>
      {figures.map(({ label, value, color }) => (
        <Card
          key={label}
          accessible
          aria-label={`${label}: ${value}`}
          style={[styles.tile, isInsideCard && styles.innerTile]}
        >
          <Text variant="secondary">{label}</Text>
          <Text variant="heading" color={color}>
            {value}
          </Text>
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  tile: { flexGrow: 1, minWidth: '28%', maxWidth: '100%', gap: 2, padding: 12, paddingEnd: 6 },
  innerTile: { padding: 0, paddingEnd: 8 },
});
