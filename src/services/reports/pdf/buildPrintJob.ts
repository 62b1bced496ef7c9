import { escape } from 'es-toolkit/string';

import { DomainError } from '@/domain/errors/DomainError';
import type { Localization } from '@/i18n/createLocalization';
import type { PrintJob } from '@/platform/Printer';

import { buildStylesheet } from './buildStylesheet';
import { A4_LANDSCAPE, A4_PORTRAIT, FOOTER_HEIGHT, HEADER_HEIGHT, PAGE_MARGIN } from './pageMetrics';
import { paginateBlocks } from './paginateBlocks';
import { renderSummaryBlock } from './renderSummaryBlock';
import { renderTableBlock, type FlatTable } from './renderTableBlock';
import { renderText } from './renderText';
import { getBusiness } from '../../business/getBusiness';
import { divideProgress } from '../../divideProgress';
import { getIsPro } from '../../license/proStatus';
import type { LongTaskOptions } from '../../longTask';
import type { ServiceContext } from '../../ServiceContext';
import { readTableRows } from '../export/readTableRows';
import { formatDateRange } from '../formatReportValue';
import type { Report, ReportRow } from '../Report';

/** About 60 pages. The phone's renderer holds the whole document in memory and cannot be canceled. */
export const PDF_ROW_LIMIT = 2000;

const MAXIMUM_PORTRAIT_FIGURE_COUNT = 6;

/** Throws as soon as the row count passes PDF_ROW_LIMIT, without reading the remaining rows. */
async function readTables({ tables }: Report, options: LongTaskOptions): Promise<FlatTable[]> {
  const flatTables: FlatTable[] = [];
  let rowCount = 0;
  const startStep = divideProgress(options, tables.length);
  for (const table of tables) {
    const rows: ReportRow[] = [];
    for await (const rowChunk of readTableRows(table, startStep(1))) {
      rowCount += rowChunk.length;
      if (rowCount > PDF_ROW_LIMIT) throw new DomainError('pdfRowLimitExceeded', { limit: PDF_ROW_LIMIT });
      rows.push(...rowChunk);
    }
    flatTables.push({ ...table, rows });
  }
  return flatTables;
}

/** Lays out report on A4 pages, each with its header, its page number and, without Pro, a watermark. */
export async function buildPrintJob(
  context: ServiceContext,
  report: Report,
  localization: Localization,
  options: LongTaskOptions = {},
): Promise<PrintJob> {
  const { t, language, direction, currencyCode, formatDate } = localization;
  const tables = await readTables(report, options);
  const isWide = tables.some((table) => table.figureColumns.length > MAXIMUM_PORTRAIT_FIGURE_COUNT);
  const pageSize = isWide ? A4_LANDSCAPE : A4_PORTRAIT;
  const contentWidth = pageSize.width - 2 * PAGE_MARGIN;
  const blocks = [
    renderSummaryBlock(report, contentWidth, localization),
    ...tables.map((table) => renderTableBlock(table, contentWidth, localization)),
  ];
  const pageBodies = paginateBlocks(
    blocks,
    pageSize.height - 2 * PAGE_MARGIN - HEADER_HEIGHT - FOOTER_HEIGHT,
  );

  const business = await getBusiness(context);
  const header = `<header>
    <div><b>${renderText(business.name)}</b><span>${escape(formatDateRange(report.range, formatDate))}</span></div>
    <h1>${escape(report.title)}</h1>
  </header>`;
  const watermark = (await getIsPro(context))
    ? ''
    : `<div class="watermark">${escape(t('reports.pdf.watermark'))}<div>${escape(t('common.appName'))}</div></div>`;
  const footnote = escape(t('reports.pdf.footnote', { currencyCode, createdAt: context.clock.getTime() }));
  const pages = pageBodies.map((body, pageIndex) => {
    const pageLabel = t('reports.pdf.page', { pageNumber: pageIndex + 1, pageCount: pageBodies.length });
    return `<section class="page">${header}<main>${body}</main>${watermark}
      <footer><span>${footnote}</span><span>${escape(pageLabel)}</span></footer>
    </section>`;
  });

  return {
    html: `<!doctype html><html lang="${language}" dir="${direction}">
      <head><meta charset="utf-8"><title>${escape(report.title)}</title><style>${buildStylesheet(pageSize)}</style></head>
      <body>${pages.join('')}</body></html>`,
    pageWidthPoints: pageSize.width,
    pageHeightPoints: pageSize.height,
  };
}
