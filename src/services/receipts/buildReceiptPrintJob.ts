import { sumBy } from 'es-toolkit/math';
import { escape } from 'es-toolkit/string';

import type { PrintJob } from '@/platform/Printer';

import type { Receipt, ReceiptRow } from './Receipt';
import type { PaperWidthMm } from './receiptSettings';

const POINTS_PER_MILLIMETER = 72 / 25.4;

/** A thermal head prints 48 mm of a 58 mm roll and 72 mm of an 80 mm roll. */
const PRINTABLE_WIDTHS_MM = { 58: 48, 80: 72 };
const FONT_SIZES_POINTS = { title: 12, centered: 9, plain: 9, detail: 8, total: 12 };
const LINE_HEIGHT_RATIO = 1.4;
const SECTION_PADDING_POINTS = 5;
const PAGE_PADDING_POINTS = 8;

/** Wider than the average character, so that the estimated page is too tall rather than too short. */
const CHARACTER_WIDTH_EM = 0.62;

/** iOS prints a CSS pixel as 0.8 points instead of 0.75. */
const MAXIMUM_PRINT_SCALE = 0.8 / 0.75;

function estimateRowHeight({ style, label, value }: ReceiptRow, widthPoints: number): number {
  const fontSize = FONT_SIZES_POINTS[style];
  const columnCount = widthPoints / (fontSize * CHARACTER_WIDTH_EM);
  const labelColumnCount = value === undefined ? columnCount : columnCount - value.length - 1;
  const lineCount =
    labelColumnCount < columnCount / 3
      ? Math.ceil(label.length / columnCount) + 1
      : Math.ceil(label.length / labelColumnCount);
  return lineCount * fontSize * LINE_HEIGHT_RATIO;
}

/** The printer needs the page size before it lays out the HTML, so the height cannot be measured. */
function estimatePageHeight({ sections }: Receipt, widthPoints: number): number {
  const textHeight = sumBy(sections.flat(), (row) => estimateRowHeight(row, widthPoints));
  const spacing = sections.length * (2 * SECTION_PADDING_POINTS + 1) + 2 * PAGE_PADDING_POINTS;
  return (textHeight + spacing) * MAXIMUM_PRINT_SCALE;
}

/** Android's print dialog ignores the job's page size, so the style sheet also limits the width. */
function renderStyleSheet(paperWidthMm: PaperWidthMm): string {
  const printableWidthMm = PRINTABLE_WIDTHS_MM[paperWidthMm];
  const fontRules = Object.entries(FONT_SIZES_POINTS).map(
    ([style, size]) => `.${style} { font-size: ${size}pt }`,
  );
  return `
    @page { margin: 0 }
    body { width: ${printableWidthMm}mm; max-width: ${(100 * printableWidthMm) / paperWidthMm}%; margin: 0 auto;
      padding: ${PAGE_PADDING_POINTS}pt 0; font-family: system-ui, sans-serif; line-height: ${LINE_HEIGHT_RATIO};
      overflow-wrap: anywhere; -webkit-text-size-adjust: none }
    section { padding: ${SECTION_PADDING_POINTS}pt 0 }
    section + section { border-top: 1px dashed }
    div { display: flex; flex-wrap: wrap; column-gap: 0.6em; break-inside: avoid }
    .label { flex: 1 1 33% }
    .value { margin-inline-start: auto }
    .title, .centered { text-align: center }
    .title, .total { font-weight: 700 }
    .detail { padding-inline-start: 0.8em }
    ${fontRules.join('\n')}`;
}

/** `<bdi>` keeps the order of a phone number or a Latin name, such as "7 Up", on an Arabic receipt. */
function renderRow({ style, label, value }: ReceiptRow): string {
  const valueHtml = value === undefined ? '' : `<span class="value">${escape(value)}</span>`;
  return `<div class="${style}"><span class="label"><bdi>${escape(label)}</bdi></span>${valueHtml}</div>`;
}

/** Returns receipt as one page of roll paper. Android accepts only whole points as the page size. */
export function buildReceiptPrintJob(receipt: Receipt, paperWidthMm: PaperWidthMm): PrintJob {
  const body = receipt.sections.map((rows) => `<section>${rows.map(renderRow).join('')}</section>`).join('');
  const printableWidthPoints = PRINTABLE_WIDTHS_MM[paperWidthMm] * POINTS_PER_MILLIMETER;
  return {
    html: `<!doctype html><html dir="${receipt.direction}"><head><meta charset="utf-8">
      <meta name="viewport" content="width=device-width, initial-scale=1">
      <style>${renderStyleSheet(paperWidthMm)}</style></head><body>${body}</body></html>`,
    pageWidthPoints: Math.round(paperWidthMm * POINTS_PER_MILLIMETER),
    pageHeightPoints: Math.ceil(estimatePageHeight(receipt, printableWidthPoints)),
  };
}
