import { orderBy } from 'es-toolkit/array';

import type { Localization } from '@/i18n/createLocalization';

import { calculateShare } from './calculateShare';
import { groupRows } from './groupRows';
import { listUncostedNotices } from './listUncostedNotices';
import type { ReportRequest } from './ReportRequest';
import type { ServiceContext } from '../../ServiceContext';
import { getDailySummary } from '../queries/getDailySummary';
import { getProductSales, type ProductSales } from '../queries/getProductSales';
import type { Report, ReportRow } from '../Report';
import { sumFields } from '../sumFields';

function sumProductSales(products: readonly ProductSales[]) {
  const totals = sumFields(products, ['totalSales', 'netSales', 'costAmount', 'profit']);
  return { ...totals, margin: calculateShare(totals.profit, totals.netSales) };
}

export async function buildProductSalesReport(
  context: ServiceContext,
  { range, isGrouped = false }: ReportRequest,
  { t }: Localization,
): Promise<Report> {
  const products = await getProductSales(context, range);
  const noCategoryLabel = t('reports.noCategory');
  const rows = products.map((product): ProductSales & ReportRow => ({
    ...product,
    productName: product.productName ?? t('reports.amountOnlySales'),
    categoryName: product.categoryName ?? noCategoryLabel,
    margin: product.costAmount === 0 ? null : calculateShare(product.profit, product.netSales),
    link: product.productId === null ? undefined : { type: 'product', productId: product.productId },
  }));
  const totalRow = sumProductSales(products);
  const hasVat = totalRow.netSales !== totalRow.totalSales;
  return {
    title: t('reports.titles.productSales'),
    range,
    keyFigures: { columns: ['totalSales', 'profit', 'margin'], row: totalRow },
    notices: listUncostedNotices(await getDailySummary(context, range), t),
    tables: [
      {
        title: t(isGrouped ? 'reports.tables.byCategory' : 'reports.tables.byProduct'),
        labelColumns: isGrouped ? ['categoryName', 'productName'] : ['productName', 'categoryName'],
        figureColumns: hasVat
          ? ['quantity', 'totalSales', 'netSales', 'costAmount', 'profit', 'margin']
          : ['quantity', 'totalSales', 'costAmount', 'profit', 'margin'],
        columnSets: [
          { label: t('reports.columns.totalSales'), columns: ['quantity', 'totalSales'] },
          { label: t('reports.columns.profit'), columns: ['margin', 'profit'] },
        ],
        isSortable: true,
        rows: isGrouped
          ? orderBy(groupRows(rows, 'categoryName', sumProductSales), ['totalSales'], ['desc'])
          : rows,
        totalRow,
      },
    ],
  };
}
