import { useNavigation } from '@react-navigation/native';
import FileArchive from 'lucide-react-native/icons/file-archive';

import { useDependencies } from '@/components/contexts';
import type { LongTask } from '@/components/useLongTask';
import { useLocalization } from '@/i18n/useLocalization';
import { MAXIMUM_ARCHIVE_BYTE_COUNT } from '@/services/backup/archive/archiveLimits';
import type { RestoreSource } from '@/services/backup/restore';
import { NavigationRow } from '@/ui/NavigationRow';
import { RowGroup } from '@/ui/RowGroup';
import { SectionTitle } from '@/ui/SectionTitle';

import { LocalCopyRow } from './LocalCopyRow';
import { useLocalCopies } from './useLocalCopies';

export function RestoreSection({ task }: { task: LongTask }) {
  const { t } = useLocalization();
  const navigation = useNavigation();
  const { documentPicker } = useDependencies();
  const localCopies = useLocalCopies();

  function openRestore(source: RestoreSource) {
    // A running backup would open its share sheet over the restore.
    task.cancelTask();
    navigation.navigate('RestoreBackup', source);
  }

  async function pickBackupFile() {
    const file = await documentPicker.pickFile(MAXIMUM_ARCHIVE_BYTE_COUNT);
    if (file) openRestore({ file });
  }

  return (
    <>
      <SectionTitle title={t('backup.restore.title')} />
      <RowGroup>
        <NavigationRow
          icon={FileArchive}
          tone="blue"
          title={t('backup.pickFile')}
          subtitle={t('backup.pickFileHint')}
          onPress={pickBackupFile}
        />
        {localCopies.map((localCopy) => (
          <LocalCopyRow
            key={localCopy.fileName}
            localCopy={localCopy}
            onPress={() => openRestore({ localCopy })}
          />
        ))}
      </RowGroup>
    </>
  );
}
