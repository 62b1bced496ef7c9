import { StyleSheet, View } from 'react-native';

import { useLocalization } from '@/i18n/useLocalization';
import type { ImportSummary } from '@/services/import/previewImport';
import { Card } from '@/ui/Card';
import { Text } from '@/ui/Text';
import { useTheme } from '@/ui/theme';

export function ImportCounts({ summary }: { summary: ImportSummary }) {
  const { t, formatInteger } = useLocalization();
  const { tones, text: textColor } = useTheme();
  const tiles = [
    { label: t('importExport.counts.created'), rowCount: summary.createdCount, color: tones.green.text },
    { label: t('importExport.counts.updated'), rowCount: summary.updatedCount, color: tones.blue.text },
    { label: t('importExport.counts.skipped'), rowCount: summary.skippedRows.length, color: tones.red.text },
  ];
  return (
    <View style={styles.row}>
      {tiles.map(({ label, rowCount, color }) => (
        <Card key={label} accessible aria-label={`${label}: ${rowCount}`} style={styles.tile}>
          <Text variant="secondary">{label}</Text>
          <Text variant="subtitle" color={rowCount > 0 ? color : textColor}>
            {formatInteger(rowCount)}
          </Text>
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  tile: { flexGrow: 1, minWidth: '30%', padding: 12 },
});
