import { StyleSheet, View } from 'react-native';

import { useLocalization } from '@/i18n/useLocalization';
import { getAppliedRecord, type PlannedRow } from '@/services/import/entities/Importer';
import type { ImportRequest } from '@/services/import/previewImport';
import { Badge } from '@/ui/Badge';
import { ListRow } from '@/ui/ListRow';
import { Text } from '@/ui/Text';
import { useTheme } from '@/ui/theme';

import { describeRecord } from './describeRecord';

export function PlannedRowItem({ row, request }: { row: PlannedRow; request: ImportRequest }) {
  const localization = useLocalization();
  const { t, formatUnitPrice } = localization;
  const { tones } = useTheme();
  const record = getAppliedRecord(row, request);
  const name = record.name ?? row.match?.name ?? '';
  const descriptions = describeRecord(record, localization);

  function formatStatus(): string {
    if (!row.match) return t('importExport.new');
    return row.match.name === name
      ? t('importExport.update')
      : t('importExport.currentName', { name: row.match.name });
  }

  function formatMainAmount(): string | undefined {
    if (record.isOpenPrice) return t('importExport.fields.isOpenPrice');
    const amount = record.salePrice ?? record.openingBalance;
    return amount === undefined ? undefined : formatUnitPrice(amount, record.unit ?? 'piece');
  }

  return (
    <View>
      <ListRow
        title={name}
        value={formatMainAmount()}
        subtitle={
          <Text variant="secondary" weight={500} color={row.match ? tones.blue.text : tones.green.text}>
            {formatStatus()}
          </Text>
        }
      />
      {descriptions.length > 0 && (
        <View style={styles.badges}>
          {descriptions.map((description, index) => (
            <View key={index} style={styles.badge}>
              <Badge label={description} tone="neutral" />
            </View>
          ))}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: 4, marginTop: -4, paddingBottom: 12 },
  badge: { maxWidth: '100%' },
});
