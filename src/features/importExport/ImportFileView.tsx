import FileX from 'lucide-react-native/icons/file-x';
import { useState } from 'react';

import { ScreenFooter } from '@/components/screen/ScreenFooter';
import { hasErrorCode } from '@/domain/errors/DomainError';
import { useLocalization } from '@/i18n/useLocalization';
import type { PickedFile } from '@/platform/DocumentPicker';
import type { ImportEntity } from '@/services/import/columns/columnAliases';
import { TEXT_ENCODINGS, type TextEncoding } from '@/services/import/table/readImportFile';
import { Button } from '@/ui/Button';
import { SelectField } from '@/ui/fields/SelectField';
import { LoadingState } from '@/ui/LoadingState';
import { ScrollContent } from '@/ui/ScrollContent';
import { StatusMessage } from '@/ui/StatusMessage';

import { FileRow } from './FileRow';
import { ImportEditor } from './ImportEditor';
import { useImportSource } from './useImportQueries';

interface ImportFileViewProps {
  entity: ImportEntity;
  file: PickedFile;
  onPickFile: () => Promise<void>;
}

/** Reads file, and shows either why it cannot be read or its editor. */
export function ImportFileView({ entity, file, onPickFile }: ImportFileViewProps) {
  const { t, formatError } = useLocalization();
  const [encoding, setEncoding] = useState<TextEncoding>('utf-8');
  const { data: source, error } = useImportSource(file, encoding);

  const encodingField = (encoding !== 'utf-8' || hasErrorCode(error, 'importEncodingInvalid')) && (
    <SelectField
      label={t('importExport.encoding')}
      options={TEXT_ENCODINGS.map((value) => ({
        value,
        label: t(`importExport.encodings.${value}`),
        description: value.toUpperCase(),
      }))}
      value={encoding}
      onChange={setEncoding}
    />
  );

  if (error) {
    return (
      <>
        <ScrollContent>
          <StatusMessage
            icon={FileX}
            tone="red"
            title={t('importExport.readFailed')}
            message={formatError(error)}
          >
            {encodingField}
          </StatusMessage>
        </ScrollContent>
        <ScreenFooter>
          <Button
            label={t('importExport.chooseAnotherFile')}
            variant={encodingField ? 'secondary' : 'primary'}
            onPress={onPickFile}
          />
        </ScreenFooter>
      </>
    );
  }
  if (!source) return <LoadingState />;
  return (
    <ImportEditor key={encoding} entity={entity} table={source.table}>
      <FileRow fileName={file.name} sheetName={source.sheetName} onPress={onPickFile} />
      {encodingField}
    </ImportEditor>
  );
}
