import { orderBy } from 'es-toolkit/array';

import { EXPIRY_WARNING_DAY_COUNT } from '@/domain/stockStatus';
import type { Localization } from '@/i18n/createLocalization';

import { groupRows } from './groupRows';
import type { ReportRequest } from './ReportRequest';
import type { ServiceContext } from '../../ServiceContext';
import { getStockValue, type ValuedStock } from '../queries/getStockValue';
import type { Report, ReportNotice, ReportRow } from '../Report';
import { createDayRange } from '../reportPeriod';
import { sumFields } from '../sumFields';

const SLOW_MOVING_DAY_COUNT = 30;

function sumStock(products: readonly ValuedStock[]) {
  return sumFields(products, ['stockValue', 'retailValue', 'expiringValue']);
}

function listNotices(products: readonly ValuedStock[], t: Localization['t']): ReportNotice[] {
  const productCounts = {
    uncostedStock: products.filter(({ quantity, stockValue }) => quantity > 0 && stockValue === 0).length,
    negativeStock: products.filter(({ quantity }) => quantity < 0).length,
  };
  return (['uncostedStock', 'negativeStock'] as const)
    .filter((name) => productCounts[name] > 0)
    .map((name) => ({
      tone: 'yellow',
      message: t(`reports.notices.${name}`, { productCount: productCounts[name] }),
    }));
}

export async function buildStockValueReport(
  context: ServiceContext,
  { range }: ReportRequest,
  { t }: Localization,
): Promise<Report> {
  const products = await getStockValue(context, { date: range.endDate });
  const noCategoryLabel = t('reports.noCategory');
  const rows = products.map((product): ValuedStock & ReportRow => ({
    ...product,
    categoryName: product.categoryName ?? noCategoryLabel,
    link: { type: 'product', productId: product.productId },
  }));
  const expiringRows = rows
    .filter((row) => row.expiringQuantity > 0)
    .map((row) => ({ ...row, quantity: row.expiringQuantity }));
  const slowMovingRows = rows.filter((row) => row.quantity > 0 && row.idleDayCount >= SLOW_MOVING_DAY_COUNT);
  const totalRow = sumStock(rows);
  const slowMovingTotalRow = sumStock(slowMovingRows);
  return {
    title: t('reports.titles.stockValue'),
    range: createDayRange(range.endDate),
    keyFigures: {
      columns: ['stockValue', 'retailValue', 'expiringValue', 'slowMovingValue'],
      row: { ...totalRow, slowMovingValue: slowMovingTotalRow.stockValue },
    },
    notices: listNotices(products, t),
    tables: [
      {
        title: t('reports.columns.expiringValue'),
        subtitle: t('reports.hints.expiring', { dayCount: EXPIRY_WARNING_DAY_COUNT }),
        labelColumns: ['productName', 'expiryDate'],
        figureColumns: ['quantity', 'expiringValue'],
        rows: orderBy(expiringRows, ['expiryDate'], ['asc']),
        totalRow,
      },
      {
        title: t('reports.columns.slowMovingValue'),
        subtitle: t('reports.hints.slowMoving', { dayCount: SLOW_MOVING_DAY_COUNT }),
        labelColumns: ['productName'],
        figureColumns: ['idleDayCount', 'stockValue'],
        isSortable: true,
        rows: slowMovingRows,
        totalRow: slowMovingTotalRow,
      },
      {
        title: t('reports.tables.byCategory'),
        labelColumns: ['categoryName', 'productName', 'quantity'],
        figureColumns: ['stockValue', 'retailValue'],
        isSortable: true,
        rows: orderBy(groupRows(rows, 'categoryName', sumStock), ['stockValue'], ['desc']),
        totalRow,
      },
    ],
  };
}
