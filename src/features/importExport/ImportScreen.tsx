import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import { useState } from 'react';

import { useDependencies } from '@/components/contexts';
import type { ScreenProps } from '@/components/navigation/Routes';
import { Screen } from '@/components/screen/Screen';
import { ScreenFooter } from '@/components/screen/ScreenFooter';
import { useLocalization } from '@/i18n/useLocalization';
import { MAXIMUM_FILE_BYTE_COUNT } from '@/services/import/table/importLimits';
import { Button } from '@/ui/Button';
import { EmptyState } from '@/ui/EmptyState';
import { Text } from '@/ui/Text';

import { ACCENT_ICONS } from './entityIcons';
import { ImportFileView } from './ImportFileView';

export function ImportScreen({ route }: ScreenProps<'Import'>) {
  const { entity } = route.params;
  const { t } = useLocalization();
  const { documentPicker } = useDependencies();
  const [file, setFile] = useState(route.params.file);

  async function pickFile() {
    const pickedFile = await documentPicker.pickFile(MAXIMUM_FILE_BYTE_COUNT);
    if (pickedFile) setFile(pickedFile);
  }

  return (
    <Screen title={t(`importExport.importTitles.${entity}`)} headerKind="close">
      {file ? (
        <ImportFileView key={file.uri} entity={entity} file={file} onPickFile={pickFile} />
      ) : (
        <>
          <EmptyState
            icon={FileSpreadsheet}
            accentIcons={ACCENT_ICONS[entity]}
            title={t(`importExport.intro.${entity}.title`)}
            message={t(`importExport.intro.${entity}.message`)}
          />
          <ScreenFooter>
            <Text variant="secondary" align="center">
              {t('importExport.fileTypes')}
            </Text>
            <Button icon={FolderOpen} label={t('importExport.chooseFile')} onPress={pickFile} />
          </ScreenFooter>
        </>
      )}
    </Screen>
  );
}
