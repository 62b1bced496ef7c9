import { sumBy } from 'es-toolkit/math';

import type { Localization } from '@/i18n/createLocalization';

import { countTextLines } from './countTextLines';
import { CELL_PADDING, FONT_SIZE, LINE_HEIGHT, ROW_SPACING, TABLE_TITLE_HEIGHT } from './pageMetrics';
import type { Block, Fragment } from './paginateBlocks';
import { renderText } from './renderText';
import { formatTableCell } from '../formatReportValue';
import { measureColumn } from '../measureColumn';
import type { ReportRow, ReportTable } from '../Report';
import { COLUMN_KINDS } from '../reportColumns';

/** Longer text wraps instead of shrinking the font of its table. */
const MAXIMUM_TEXT_WIDTH_EM = 14;

/** A table with every row read: groups, streamed rows and the total. */
export type FlatTable = Pick<ReportTable, 'title' | 'subtitle' | 'labelColumns' | 'figureColumns' | 'rows'>;

/** Shrinks the font until every figure fits, then shares the spare width among the columns. */
function layOutTable(table: FlatTable, tableWidth: number, localization: Localization) {
  const measuredColumns = [...table.labelColumns, ...table.figureColumns].map((column) => {
    const widthEm = measureColumn(table.rows, column, localization);
    const isText = COLUMN_KINDS[column] === 'text';
    return {
      column,
      minimumWidthEm: isText ? Math.min(widthEm, MAXIMUM_TEXT_WIDTH_EM) : widthEm,
      growthWeight: isText ? widthEm : 2,
    };
  });
  const contentWidth = tableWidth - measuredColumns.length * 2 * CELL_PADDING;
  const minimumWidthEm = sumBy(measuredColumns, (measured) => measured.minimumWidthEm);
  const fontSize = Math.min(FONT_SIZE, Math.floor((10 * contentWidth) / minimumWidthEm) / 10);
  const spareWidthEm = contentWidth / fontSize - minimumWidthEm;
  const totalWeight = sumBy(measuredColumns, (measured) => measured.growthWeight);
  const columns = measuredColumns.map(({ column, minimumWidthEm, growthWeight }) => ({
    column,
    widthEm: minimumWidthEm + (spareWidthEm * growthWeight) / totalWeight,
    className: table.figureColumns.includes(column) ? 'figure' : 'label',
  }));
  return { fontSize, columns };
}

function getRowClassName(row: ReportRow): string {
  if (row.isTotal) return 'total';
  return row.subRows ? 'subtotal' : 'entry';
}

export function renderTableBlock(table: FlatTable, tableWidth: number, localization: Localization): Block {
  const { t } = localization;
  const { fontSize, columns } = layOutTable(table, tableWidth, localization);

  function renderRow(rowClassName: string, tag: 'th' | 'td', texts: string[]): Fragment {
    const cells = columns.map((layout, index) => ({ ...layout, text: texts[index] ?? '' }));
    const cellsHtml = cells.map(
      (cell) => `<${tag} class="${cell.className}">${renderText(cell.text)}</${tag}>`,
    );
    const lineCount = Math.max(...cells.map((cell) => countTextLines(cell.text, cell.widthEm)));
    return {
      html: `<tr class="${rowClassName}">${cellsHtml.join('')}</tr>`,
      height: lineCount * LINE_HEIGHT + ROW_SPACING,
    };
  }

  function renderBodyRow(row: ReportRow): Fragment {
    const texts = columns.map(({ column }) => formatTableCell(row, column, localization));
    if (row.isTotal) texts[0] ||= t('common.total');
    return renderRow(getRowClassName(row), 'td', texts);
  }

  const headings = columns.map(({ column }) => t(`reports.columns.${column}`));
  const headingRow = renderRow('heading', 'th', headings);
  const widths = columns.map(({ widthEm }) => (widthEm * fontSize + 2 * CELL_PADDING).toFixed(1));
  return {
    opening: {
      html: `<h2>${renderText(table.title)}<small>${renderText(table.subtitle ?? '')}</small></h2>
        <table style="font-size: ${fontSize}pt">
        ${widths.map((width) => `<col style="width: ${width}pt">`).join('')}${headingRow.html}`,
      height: TABLE_TITLE_HEIGHT + headingRow.height,
    },
    rows: table.rows.map(renderBodyRow),
    closingHtml: '</table>',
  };
}
