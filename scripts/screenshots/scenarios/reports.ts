import type { ReportId } from '@/services/reports/reportAccess';

import type { PreviewApp } from '../../browser/PreviewApp';
import type { Scenario } from '../Scenario';

async function scrollBy(app: PreviewApp, distance: number) {
  await app.page.mouse.move(160, 300);
  await app.page.mouse.wheel(0, distance);
}

async function switchReport(app: PreviewApp, reportId: ReportId) {
  await app.pressButton(app.t('common.back'));
  await app.pressButton(app.t(`reports.titles.${reportId}`));
}

export const scenarios: Scenario[] = [
  {
    name: 'reports-empty',
    shop: 'empty',
    async run(app, captureScreen) {
      const { t } = app;
      await app.openTab('Reports');
      await captureScreen('overview');
      await app.pressButton(t('reports.titles.dailySummary'));
      await captureScreen('no-records');
      await app.pressButton(t('reports.periods.last7Days'));
      await captureScreen('periods');
      await app.pressButton(t('reports.periods.custom'));
      await captureScreen('custom-period');
      await app.pressButton(t('reports.startDate'));
      await captureScreen('calendar');
      await app.setLocalValue('isStaffModeActive', true);
      await app.openTab('Reports');
      await captureScreen('staff');
    },
  },
  {
    name: 'reports',
    shop: 'demo',
    async run(app, captureScreen) {
      const { t } = app;
      await app.openTab('Reports');
      await captureScreen('overview');
      await app.setLocalValue('isPro', true);
      await app.pressButton(t('reports.periods.last7Days'));
      await app.selectOption(t('reports.periods.today'));
      await captureScreen('overview-by-hour');
      await app.pressButton(t('reports.periods.today'));
      await app.selectOption(t('reports.periods.lastMonth'));
      await captureScreen('overview-month');

      await app.pressButton(t('reports.titles.dailySummary'));
      await captureScreen('daily-summary');
      await app.selectOption(t('reports.columnSets.payments'));
      await scrollBy(app, 5000);
      await captureScreen('daily-summary-payments');
      await switchReport(app, 'endOfDay');
      await captureScreen('end-of-day');
      await scrollBy(app, 460);
      await captureScreen('end-of-day-shift');
      await switchReport(app, 'productSales');
      await captureScreen('product-sales');
      await app.pressButton(t('reports.tables.byCategory'));
      await app.selectOption(t('reports.columns.profit'));
      await app.pressButton(t('reports.sortBy', { column: t('reports.columns.margin') }));
      await app.page
        .getByRole('button', { expanded: false })
        .and(app.page.locator('[aria-expanded]'))
        .first()
        .click();
      await scrollBy(app, 220);
      await captureScreen('product-sales-grouped');
      // The Arabic demo shop charges no VAT.
      if (app.language !== 'ar') {
        await switchReport(app, 'vat');
        await captureScreen('vat');
      }
      await switchReport(app, 'trialBalance');
      await captureScreen('trial-balance');
      await scrollBy(app, 5000);
      await captureScreen('reconciliation');
      await switchReport(app, 'profitAndLoss');
      await captureScreen('profit-and-loss');
      await switchReport(app, 'stockValue');
      await captureScreen('stock-value');

      await switchReport(app, 'ledger');
      await app.pressButton(t('reports.exportPdf'));
      await app.getControl('button', t('reports.exportCsv')).waitFor();
      await captureScreen('ledger');
      await app.pressButton(t('reports.accounts.cash'));
      await captureScreen('ledger-account');
      await app.page
        .getByRole('button', { name: t('common.documentTypes.shiftOpen') })
        .first()
        .click();
      await captureScreen('ledger-document');
      await app.openTab('Reports');
      await app.pressButton(t('reports.accountant.title'));
      await captureScreen('accountant');
    },
  },
];
