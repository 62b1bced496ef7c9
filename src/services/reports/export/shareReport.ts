import type { Localization } from '@/i18n/createLocalization';
import type { AppDependencies } from '@/platform/AppDependencies';

import { buildFileName } from './buildFileName';
import { generateCsvRows } from './generateCsvRows';
import { getBusiness } from '../../business/getBusiness';
import { shareCsvFile } from '../../csv/shareCsvFile';
import { divideProgress } from '../../divideProgress';
import { reportProgress, type LongTaskOptions } from '../../longTask';
import type { ServiceContext } from '../../ServiceContext';
import { buildPrintJob } from '../pdf/buildPrintJob';
import type { Report } from '../Report';

export interface ExportOptions extends LongTaskOptions {
  dependencies: Pick<AppDependencies, 'fileSystem' | 'printer' | 'sharing'>;
  localization: Localization;
}

export async function shareReportPdf(context: ServiceContext, report: Report, options: ExportOptions) {
  const { fileSystem, printer, sharing } = options.dependencies;
  const business = await getBusiness(context);
  // The second half of the task is rendering, which reports no progress.
  const layoutOptions = divideProgress(options, 2)(1);
  const printJob = await buildPrintJob(context, report, options.localization, layoutOptions);
  const bytes = await printer.renderPdf(printJob);
  await reportProgress(options, 1);
  const uri = await fileSystem.writeCacheFile(`${buildFileName(business.name, report)}.pdf`, [bytes]);
  await sharing.shareFile(uri, 'application/pdf');
}

export async function shareReportCsv(context: ServiceContext, report: Report, options: ExportOptions) {
  const business = await getBusiness(context);
  await shareCsvFile(options.dependencies, {
    fileName: `${buildFileName(business.name, report)}.csv`,
    decimalSeparator: options.localization.decimalSeparator,
    rowChunks: generateCsvRows(report, { ...options, businessName: business.name }),
  });
}
