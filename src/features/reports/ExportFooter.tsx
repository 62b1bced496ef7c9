import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useDependencies, useServiceContext } from '@/components/contexts';
import { ScreenFooter } from '@/components/screen/ScreenFooter';
import { TaskProgress } from '@/components/TaskProgress';
import { useLongTask } from '@/components/useLongTask';
import { hasErrorCode } from '@/domain/errors/DomainError';
import { useLocalization } from '@/i18n/useLocalization';
import { shareReportCsv, shareReportPdf } from '@/services/reports/export/shareReport';
import { PDF_ROW_LIMIT } from '@/services/reports/pdf/buildPrintJob';
import type { Report } from '@/services/reports/Report';
import { Button } from '@/ui/Button';
import { layoutStyles } from '@/ui/layoutStyles';
import { Notice } from '@/ui/Notice';

export function ExportFooter({ report }: { report: Report }) {
  const localization = useLocalization();
  const { t } = localization;
  const context = useServiceContext();
  const dependencies = useDependencies();
  const task = useLongTask();
  const [oversizedReport, setOversizedReport] = useState<Report | null>(null);

  function runExport(shareReport: typeof shareReportCsv) {
    return task.runTask((options) =>
      shareReport(context, report, { ...options, dependencies, localization }),
    );
  }

  async function exportPdf() {
    try {
      await runExport(shareReportPdf);
    } catch (error) {
      if (!hasErrorCode(error, 'pdfRowLimitExceeded')) throw error;
      setOversizedReport(report);
    }
  }

  if (task.isRunning) {
    return (
      <ScreenFooter>
        <TaskProgress label={t('reports.exporting')} task={task} />
      </ScreenFooter>
    );
  }
  const isOversized = oversizedReport === report;
  return (
    <ScreenFooter>
      {isOversized && (
        <Notice tone="yellow" message={t('errors.pdfRowLimitExceeded', { limit: PDF_ROW_LIMIT })} />
      )}
      <View style={layoutStyles.columns}>
        {!isOversized && <Button label={t('reports.exportPdf')} onPress={exportPdf} style={styles.button} />}
        <Button
          variant={isOversized ? 'primary' : 'secondary'}
          label={t('reports.exportCsv')}
          onPress={() => runExport(shareReportCsv)}
          style={styles.button}
        />
      </View>
    </ScreenFooter>
  );
}

const styles = StyleSheet.create({ button: { flex: 1, minHeight: 48 } });
