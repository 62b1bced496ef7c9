import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';

import { useLocalization } from '@/i18n/useLocalization';
import { NavigationRow } from '@/ui/NavigationRow';
import { RowGroup } from '@/ui/RowGroup';

interface FileRowProps {
  fileName: string;
  sheetName?: string;
  onPress: () => unknown;
}

export function FileRow({ fileName, sheetName, onPress }: FileRowProps) {
  const { t } = useLocalization();
  return (
    <RowGroup>
      <NavigationRow
        icon={FileSpreadsheet}
        tone="green"
        title={fileName}
        subtitle={sheetName ? t('importExport.sheet', { sheetName }) : t('importExport.chooseAnotherFile')}
        onPress={onPress}
      />
    </RowGroup>
  );
}
