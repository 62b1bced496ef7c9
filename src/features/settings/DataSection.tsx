import { useNavigation } from '@react-navigation/native';
import DatabaseBackup from 'lucide-react-native/icons/database-backup';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import QrCode from 'lucide-react-native/icons/qr-code';

import { BackupReminder } from '@/components/backup/BackupReminder';
import { useBackupAgeText } from '@/components/backup/useBackupAgeText';
import { useLocalization } from '@/i18n/useLocalization';
import { NavigationRow } from '@/ui/NavigationRow';
import { RowGroup } from '@/ui/RowGroup';
import { SectionTitle } from '@/ui/SectionTitle';

export function DataSection() {
  const { t } = useLocalization();
  const navigation = useNavigation();
  const backupAgeText = useBackupAgeText();
  return (
    <>
      <SectionTitle title={t('settings.sections.data')} />
      <BackupReminder />
      <RowGroup>
        <NavigationRow
          icon={DatabaseBackup}
          tone="blue"
          title={t('settings.backup')}
          subtitle={backupAgeText}
          onPress={() => navigation.navigate('Backup')}
        />
        <NavigationRow
          icon={FileSpreadsheet}
          tone="green"
          title={t('settings.importExport')}
          onPress={() => navigation.navigate('ImportExport')}
        />
        <NavigationRow
          icon={QrCode}
          tone="purple"
          title={t('settings.dataTransfer')}
          onPress={() => navigation.navigate('DataTransfer')}
        />
      </RowGroup>
    </>
  );
}
