import { useLocalization } from '@/i18n/useLocalization';
import type { SkippedRow } from '@/services/import/SkippedRow';
import { Badge } from '@/ui/Badge';
import { ListRow } from '@/ui/ListRow';
import { Text } from '@/ui/Text';

export function SkippedRowItem({ row }: { row: SkippedRow }) {
  const { t } = useLocalization();
  return (
    <ListRow
      title={t('importExport.row', { rowNumber: row.rowNumber })}
      subtitle={
        row.text && (
          <Text variant="secondary" numberOfLines={2}>
            {row.text}
          </Text>
        )
      }
      detail={<Badge label={t(`importExport.reasons.${row.reason}`)} tone="red" />}
    />
  );
}
