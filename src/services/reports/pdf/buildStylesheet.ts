import {
  CELL_PADDING,
  FONT_SIZE,
  HEADER_HEIGHT,
  KEY_FIGURES_HEIGHT,
  LINE_HEIGHT,
  NOTICE_SPACING,
  PAGE_MARGIN,
  ROW_SPACING,
  TABLE_TITLE_HEIGHT,
  type PageSize,
} from './pageMetrics';

/** A page box of the paper's exact height can round up and spill an empty page. */
const PAGE_HEIGHT_TOLERANCE = 4;

/**
 * Uses system fonts, which cover Arabic, because the iOS renderer loads no local assets. A page has only a
 * minimum height, so text that is wider than estimated spills onto another sheet instead of being cut.
 */
export function buildStylesheet({ width, height }: PageSize): string {
  return `
    @page { size: ${width}pt ${height}pt; margin: 0; }
    * { box-sizing: border-box; margin: 0; }
    body {
      width: ${width}pt; color: #1B1D1C;
      font: ${FONT_SIZE}pt/${LINE_HEIGHT}pt -apple-system, Roboto, Arial, 'Noto Sans Arabic', sans-serif;
      font-variant-numeric: tabular-nums; -webkit-print-color-adjust: exact; -webkit-text-size-adjust: none;
    }
    .page {
      position: relative; min-height: ${height - PAGE_HEIGHT_TOLERANCE}pt; padding: ${PAGE_MARGIN}pt; overflow: hidden;
    }
    .page + .page { page-break-before: always; }
    header { height: ${HEADER_HEIGHT}pt; border-bottom: 1.5pt solid #0B6E4F; }
    header div, footer, h2 { display: flex; justify-content: space-between; align-items: baseline; gap: 16pt; }
    header, h2 { white-space: nowrap; }
    header div { font-size: 10pt; line-height: 18pt; }
    h1 { font-size: 18pt; line-height: 30pt; }
    h1, header b, h2 bdi { overflow: hidden; text-overflow: ellipsis; }
    footer { position: absolute; left: ${PAGE_MARGIN}pt; right: ${PAGE_MARGIN}pt; bottom: 24pt; }
    footer, dt, th, small { color: #5C625F; }
    dl { display: flex; gap: 28pt; height: ${KEY_FIGURES_HEIGHT}pt; padding-top: 14pt; white-space: nowrap; }
    dd { font-size: 13pt; line-height: 22pt; font-weight: 700; }
    .notice {
      margin-bottom: ${NOTICE_SPACING - 10}pt; padding: 5pt 8pt; border-radius: 4pt; background: #F1F2EF;
    }
    h2 { height: ${TABLE_TITLE_HEIGHT}pt; padding-top: 13pt; font-size: 11pt; line-height: 18pt; }
    small { font-size: ${FONT_SIZE}pt; font-weight: 400; }
    table { width: 100%; table-layout: fixed; border-spacing: 0; }
    th, td {
      padding: ${(ROW_SPACING - 1) / 2}pt ${CELL_PADDING}pt; border-bottom: 0.75pt solid #E3E5E1;
      text-align: start; vertical-align: top; overflow-wrap: anywhere;
    }
    th { vertical-align: bottom; border-color: #838985; }
    .figure { text-align: right; }
    td.figure { white-space: nowrap; }
    .subtotal td, .total td { font-weight: 700; background: #F6F6F3; }
    .total td { background: #E1F3EA; }
    .watermark {
      position: absolute; top: 42%; left: 0; right: 0; transform: rotate(-30deg);
      font-size: 56pt; line-height: 70pt; font-weight: 700; text-align: center; color: #0B6E4F; opacity: 0.12;
    }
    .watermark div { font-size: 24pt; line-height: 34pt; }`;
}
