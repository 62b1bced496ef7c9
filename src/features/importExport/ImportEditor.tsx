import FileDown from 'lucide-react-native/icons/file-down';
import { useState, type ReactNode } from 'react';

import { QueryView } from '@/components/data/QueryView';
import { useCommand } from '@/components/data/useCommand';
import { ScreenFooter } from '@/components/screen/ScreenFooter';
import { TaskProgress } from '@/components/TaskProgress';
import { useLongTask } from '@/components/useLongTask';
import { useLocalization } from '@/i18n/useLocalization';
import type { ImportEntity } from '@/services/import/columns/columnAliases';
import { detectLayout } from '@/services/import/columns/detectLayout';
import { importTable } from '@/services/import/importTable';
import type { ImportRequest, ImportSummary } from '@/services/import/previewImport';
import type { Table } from '@/services/import/table/Table';
import { findOpenQuestion } from '@/services/import/values/ValueFormat';
import { Button } from '@/ui/Button';
import { EmptyState } from '@/ui/EmptyState';

import { ACCENT_ICONS } from './entityIcons';
import { ImportResultView } from './ImportResultView';
import { PreviewOptions } from './PreviewOptions';
import { PreviewTabs } from './PreviewTabs';
import { useImportPreview } from './useImportQueries';

interface ImportEditorProps {
  entity: ImportEntity;
  table: Table;
  /** The file's controls, shown above the preview. */
  children: ReactNode;
}

/** Holds the user's choices for one table, and moves from the preview through progress to the result. */
export function ImportEditor({ entity, table, children }: ImportEditorProps) {
  const { t } = useLocalization();
  const [request, setRequest] = useState<ImportRequest>(() => ({
    entity,
    table,
    layout: detectLayout(entity, table),
  }));
  const [result, setResult] = useState<ImportSummary | null>(null);
  const query = useImportPreview(request);
  const runImport = useCommand(importTable);
  const task = useLongTask();

  const updateRequest = (patch: Partial<ImportRequest>) => setRequest({ ...request, ...patch });
  const startImport = () => task.runTask(async (options) => setResult(await runImport(request, options)));

  function getActionLabel(rowCount: number): string {
    if (query.isFetching) return t('importExport.checking');
    return rowCount === 0 ? t('importExport.import') : t('importExport.importRows', { count: rowCount });
  }

  if (result) return <ImportResultView request={request} result={result} />;
  if (task.isRunning) {
    return (
      <>
        <EmptyState
          icon={FileDown}
          accentIcons={ACCENT_ICONS[entity]}
          title={t('importExport.progressTitle')}
          message={t('importExport.progressHint')}
        />
        <ScreenFooter>
          <TaskProgress label={t('importExport.importing')} task={task} />
        </ScreenFooter>
      </>
    );
  }
  return (
    <QueryView query={query}>
      {(preview) => (
        <>
          <PreviewTabs request={request} preview={preview} onChange={updateRequest}>
            {children}
            <PreviewOptions request={request} preview={preview} onChange={updateRequest} />
          </PreviewTabs>
          <ScreenFooter>
            <Button
              label={getActionLabel(preview.rows.length)}
              disabled={
                query.isFetching ||
                preview.rows.length === 0 ||
                findOpenQuestion(preview.questions, request.answers) !== undefined
              }
              onPress={startImport}
            />
          </ScreenFooter>
        </>
      )}
    </QueryView>
  );
}
