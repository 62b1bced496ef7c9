import { useNavigation } from '@react-navigation/native';
import { uniq } from 'es-toolkit/array';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Share from 'lucide-react-native/icons/share';

import { ScreenFooter } from '@/components/screen/ScreenFooter';
import type { Localization } from '@/i18n/createLocalization';
import { useLocalization } from '@/i18n/useLocalization';
import { buildSkippedRowsCsv } from '@/services/import/buildSkippedRowsCsv';
import type { ImportRequest, ImportSummary } from '@/services/import/previewImport';
import { Button } from '@/ui/Button';
import { CardList } from '@/ui/CardList';
import { StatusMessage } from '@/ui/StatusMessage';
import { useAnnouncement } from '@/ui/useAnnouncement';

import { ImportCounts } from './ImportCounts';
import { SkippedRowItem } from './SkippedRowItem';
import { useShareCsv } from './useShareCsv';

/** With more reasons than this, only the list of rows names them. */
const MAXIMUM_TITLE_REASON_COUNT = 2;

function formatTitle(
  { createdCount, updatedCount, skippedRows }: ImportSummary,
  t: Localization['t'],
): string {
  const result = t('importExport.result', {
    importedCount: createdCount + updatedCount,
    skippedCount: skippedRows.length,
  });
  const reasons = uniq(skippedRows.map((row) => row.reason)).map((reason) =>
    t(`importExport.reasons.${reason}`),
  );
  if (reasons.length === 0 || reasons.length > MAXIMUM_TITLE_REASON_COUNT) return result;
  return t('importExport.resultWithReasons', { result, reasons: reasons.join(' · ') });
}

export function ImportResultView({ request, result }: { request: ImportRequest; result: ImportSummary }) {
  const { t } = useLocalization();
  const navigation = useNavigation();
  const shareCsv = useShareCsv();
  const { skippedRows } = result;
  const title = formatTitle(result, t);
  useAnnouncement(title);

  return (
    <>
      <CardList
        rows={skippedRows}
        getRowKey={(row) => String(row.rowNumber)}
        renderRow={(row) => <SkippedRowItem row={row} />}
        header={
          <>
            <StatusMessage
              icon={CircleCheck}
              tone="green"
              title={title}
              message={skippedRows.length > 0 ? t('importExport.repairHint') : undefined}
            />
            <ImportCounts summary={result} />
          </>
        }
      />
      <ScreenFooter>
        {skippedRows.length > 0 && (
          <Button
            icon={Share}
            variant="secondary"
            label={t('importExport.exportSkippedRows')}
            onPress={() =>
              shareCsv(`skipped-${request.entity}`, [buildSkippedRowsCsv(request, skippedRows, t)])
            }
          />
        )}
        <Button label={t('common.done')} onPress={() => navigation.goBack()} />
      </ScreenFooter>
    </>
  );
}
