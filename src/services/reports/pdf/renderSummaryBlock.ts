import { escape } from 'es-toolkit/string';

import type { Localization } from '@/i18n/createLocalization';

import { countTextLines } from './countTextLines';
import { FONT_SIZE, KEY_FIGURES_HEIGHT, LINE_HEIGHT, NOTICE_SPACING } from './pageMetrics';
import type { Block } from './paginateBlocks';
import { formatReportValue } from '../formatReportValue';
import type { Report } from '../Report';

/** Renders the key figures and notices that open the first page. */
export function renderSummaryBlock(
  { keyFigures, notices }: Report,
  contentWidth: number,
  localization: Localization,
): Block {
  const figuresHtml = keyFigures.columns.map(
    (column) => `<div>
      <dt>${escape(localization.t(`reports.columns.${column}`))}</dt>
      <dd>${escape(formatReportValue(keyFigures.row, column, localization) || '—')}</dd>
    </div>`,
  );
  const noticeFragments = notices.map(({ message }) => ({
    html: `<p class="notice">${escape(message)}</p>`,
    height: countTextLines(message, contentWidth / FONT_SIZE) * LINE_HEIGHT + NOTICE_SPACING,
  }));
  return {
    opening: { html: '', height: 0 },
    rows: [{ html: `<dl>${figuresHtml.join('')}</dl>`, height: KEY_FIGURES_HEIGHT }, ...noticeFragments],
    closingHtml: '',
  };
}
