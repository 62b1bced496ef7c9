import { useNavigation } from '@react-navigation/native';

import { useLocalization } from '@/i18n/useLocalization';
import { getBackupStatus } from '@/services/backup/backupStatus';
import { Notice } from '@/ui/Notice';

import { useIsOwner } from '../contexts';
import { useServiceQuery } from '../data/useServiceQuery';

/** Tells the owner of an overdue backup or a failed automatic one. Otherwise it renders nothing. */
export function BackupReminder() {
  const { t } = useLocalization();
  const navigation = useNavigation();
  const isOwner = useIsOwner();
  const { data: status } = useServiceQuery(getBackupStatus);
  if (!isOwner || !(status?.isOverdue || status?.directory?.hasFailed)) return null;

  return (
    <Notice
      tone="yellow"
      message={
        status.isOverdue
          ? t('backup.reminder.overdue', { count: status.elapsedDayCount })
          : t('backup.reminder.automaticFailed')
      }
      action={{ label: t('backup.reminder.action'), onPress: () => navigation.navigate('Backup') }}
    />
  );
}
