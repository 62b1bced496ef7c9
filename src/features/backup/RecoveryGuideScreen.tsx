import FileArchive from 'lucide-react-native/icons/file-archive';
import QrCode from 'lucide-react-native/icons/qr-code';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Store from 'lucide-react-native/icons/store';
import { StyleSheet, View } from 'react-native';

import { useDependencies } from '@/components/contexts';
import type { ScreenProps } from '@/components/navigation/Routes';
import { Screen } from '@/components/screen/Screen';
import { ScreenFooter } from '@/components/screen/ScreenFooter';
import { useLocalization } from '@/i18n/useLocalization';
import { MAXIMUM_ARCHIVE_BYTE_COUNT } from '@/services/backup/archive/archiveLimits';
import { Button } from '@/ui/Button';
import { IconTile } from '@/ui/IconTile';
import { Illustration } from '@/ui/Illustration';
import { ListRow } from '@/ui/ListRow';
import { RowGroup } from '@/ui/RowGroup';
import { ScrollContent } from '@/ui/ScrollContent';
import { SectionTitle } from '@/ui/SectionTitle';
import { Text } from '@/ui/Text';
import { useIsShortScreen } from '@/ui/useIsShortScreen';

import { LocalCopyRow } from './LocalCopyRow';
import { useLocalCopies } from './useLocalCopies';

const STEP_NAMES = ['find', 'pick', 'confirm'] as const;
const SPREADSHEET_NAME_PATTERN = /\.(csv|tsv|txt|xlsx)$/i;

export function RecoveryGuideScreen({ navigation }: ScreenProps<'RecoveryGuide'>) {
  const { t } = useLocalization();
  const { documentPicker } = useDependencies();
  const isShortScreen = useIsShortScreen();
  const localCopies = useLocalCopies();

  async function pickBackupFile() {
    const file = await documentPicker.pickFile(MAXIMUM_ARCHIVE_BYTE_COUNT);
    if (!file) return;
    if (SPREADSHEET_NAME_PATTERN.test(file.name)) navigation.navigate('CreateBusiness', { importFile: file });
    else navigation.navigate('RestoreBackup', { file });
  }

  return (
    <Screen title={t('backup.guide.title')}>
      <ScrollContent>
        {!isShortScreen && (
          <View style={styles.illustration}>
            <Illustration icon={Store} accentIcons={[FileArchive, Smartphone, QrCode]} />
          </View>
        )}
        <RowGroup>
          {STEP_NAMES.map((stepName, index) => (
            <ListRow
              key={stepName}
              leading={<IconTile name={String(index + 1)} tone="green" size={32} />}
              title={t(`backup.guide.${stepName}.title`)}
              subtitle={t(`backup.guide.${stepName}.hint`)}
            />
          ))}
        </RowGroup>
        <Text variant="secondary">{t('backup.guide.spreadsheetHint')}</Text>
        {localCopies.length > 0 && (
          <>
            <SectionTitle title={t('backup.localCopies.title')} />
            <RowGroup>
              {localCopies.map((localCopy) => (
                <LocalCopyRow
                  key={localCopy.fileName}
                  localCopy={localCopy}
                  onPress={() => navigation.navigate('RestoreBackup', { localCopy })}
                />
              ))}
            </RowGroup>
          </>
        )}
      </ScrollContent>
      <ScreenFooter>
        <Button icon={FileArchive} label={t('backup.pickFile')} onPress={pickBackupFile} />
        <Button
          label={t('backup.guide.scanTransfer')}
          variant="secondary"
          onPress={() => navigation.navigate('ReceiveTransfer')}
        />
      </ScreenFooter>
    </Screen>
  );
}

const styles = StyleSheet.create({
  illustration: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
});
