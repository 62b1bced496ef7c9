import { useNavigation } from '@react-navigation/native';
import DatabaseBackup from 'lucide-react-native/icons/database-backup';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import QrCode from 'lucide-react-native/icons/qr-code';

import { useLocalization } from '@/i18n/useLocalization';
import { NavigationRow } from '@/ui/NavigationRow';
import { RowGroup } from '@/ui/RowGroup';
import { SectionTitle } from '@/ui/SectionTitle';

export function DataSection() {
  const { t } = useLocalization();
  const navigation = useNavigation();
  return (
    <>
      <SectionTitle title={t('settings.sections.data')} />
      <RowGroup>
        <NavigationRow
          icon={DatabaseBackup}
          tone="blue"
          title={t('settings.backup')}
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
