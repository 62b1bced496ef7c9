import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { View } from 'react-native';

import { useBackupAgeText } from '@/components/backup/useBackupAgeText';
import { useLocalization } from '@/i18n/useLocalization';
import type { BackupStatus } from '@/services/backup/backupStatus';
import { Badge } from '@/ui/Badge';
import { Card } from '@/ui/Card';
import { IconTile } from '@/ui/IconTile';
import { layoutStyles } from '@/ui/layoutStyles';
import { Text } from '@/ui/Text';

export function BackupStatusCard({ status: { exportedAt, isOverdue } }: { status: BackupStatus }) {
  const { t, formatDateTime } = useLocalization();
  const ageText = useBackupAgeText();
  const isRecent = exportedAt !== null && !isOverdue;
  return (
    <Card style={layoutStyles.stack}>
      <View style={layoutStyles.row}>
        <View accessible aria-label={`${t('backup.lastBackup')}: ${ageText}`} style={layoutStyles.fill}>
          <Text variant="secondary">{t('backup.lastBackup')}</Text>
          <Text variant="title">{ageText}</Text>
          {exportedAt !== null && (
            <View style={layoutStyles.wrappingRow}>
              <Text variant="secondary">{formatDateTime(exportedAt)}</Text>
              {isOverdue && <Badge label={t('backup.overdue')} tone="yellow" />}
            </View>
          )}
        </View>
        <IconTile
          icon={isRecent ? ShieldCheck : ShieldAlert}
          tone={isRecent ? 'green' : 'yellow'}
          size={56}
        />
      </View>
      <Text variant="secondary">{t('backup.explanation')}</Text>
    </Card>
  );
}
