import { concatBytes } from '@noble/hashes/utils.js';
import JSZip from 'jszip';

import type { DateRange } from '@/domain/calendarDate';
import { hasErrorCode } from '@/domain/errors/DomainError';

import { buildFileName } from './buildFileName';
import { generateCsvRows } from './generateCsvRows';
import type { ExportOptions } from './shareReport';
import { getBusiness } from '../../business/getBusiness';
import { encodeCsv } from '../../csv/encodeCsv';
import { divideProgress } from '../../divideProgress';
import { getCurrentDate } from '../../getCurrentDate';
import { requirePro } from '../../license/proStatus';
import { reportProgress } from '../../longTask';
import type { ServiceContext } from '../../ServiceContext';
import { getSession } from '../../session/getSession';
import { addCompressedFile, ZIP_OPTIONS } from '../../zip/addCompressedFile';
import { buildReport } from '../buildReport';
import { buildPrintJob } from '../pdf/buildPrintJob';
import type { Report } from '../Report';
import { listReportIds } from '../reportAccess';

/** Encoding the CSV, compressing it, and rendering the PDF. */
const STEPS_PER_REPORT = 3;

async function encodeReportCsv(report: Report, businessName: string, options: ExportOptions) {
  const rowChunks = generateCsvRows(report, { ...options, businessName });
  const chunks: Uint8Array[] = [];
  for await (const chunk of encodeCsv(rowChunks, options.localization.decimalSeparator)) chunks.push(chunk);
  return concatBytes(...chunks);
}

/** Returns null when report has too many rows for a PDF. */
async function renderReportPdf(context: ServiceContext, report: Report, options: ExportOptions) {
  try {
    return await options.dependencies.printer.renderPdf(
      await buildPrintJob(context, report, options.localization, options),
    );
  } catch (error) {
    if (hasErrorCode(error, 'pdfRowLimitExceeded')) return null;
    throw error;
  }
}

/** Opens the share sheet with a zip of every report for month, up to today, each as CSV and PDF. */
export async function shareReportArchive(
  context: ServiceContext,
  month: DateRange,
  options: ExportOptions,
): Promise<void> {
  const { localization, dependencies } = options;
  await requirePro(context);
  const currentDate = getCurrentDate(context.clock);
  const range = month.endDate > currentDate ? { ...month, endDate: currentDate } : month;
  const business = await getBusiness(context);
  const reportIds = listReportIds((await getSession(context)).isVatEnabled);
  const startStep = divideProgress(options, reportIds.length * STEPS_PER_REPORT);
  const archive = new JSZip();
  for (const reportId of reportIds) {
    const report = await buildReport(context, { reportId, range }, localization);
    const fileName = buildFileName(business.name, report);
    const csvBytes = await encodeReportCsv(report, business.name, { ...options, ...startStep(1) });
    await addCompressedFile(archive, `${fileName}.csv`, csvBytes, startStep(1));
    const pdfBytes = await renderReportPdf(context, report, { ...options, ...startStep(1) });
    if (pdfBytes) archive.file(`${fileName}.pdf`, pdfBytes, { compression: 'STORE' });
  }

  await reportProgress(options, 1);
  const archiveBytes = await archive.generateAsync(ZIP_OPTIONS);
  const archiveName = buildFileName(business.name, { title: localization.t('common.tabs.Reports'), range });
  const uri = await dependencies.fileSystem.writeCacheFile(`${archiveName}.zip`, [archiveBytes]);
  await dependencies.sharing.shareFile(uri, 'application/zip');
}
