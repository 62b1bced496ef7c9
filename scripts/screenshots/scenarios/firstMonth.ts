import { addMonths, startOfMonth } from 'date-fns';

import { createDemoBarcode } from '@dev/demo/demoCatalog';

import type { Scenario } from '../Scenario';

const BARCODE = createDemoBarcode(1);
const TIME_PATTERN = /\d:\d\d/;

const recordFirstSale: Scenario['run'] = async (app, captureScreen) => {
  const { t } = app;
  await app.pressButton(t('settings.createBusiness'));
  await app.typeText(
    t('settings.businessName'),
    app.selectName('Rose Market|Gül Market|Tienda Rosa|بقالة الورد'),
  );
  await app.pressButton(t('settings.createBusiness'));
  await app.pressButton(t('shift.open'));
  await app.typeOnKeypad('50');
  await captureScreen('opening-float');
  await app.pressButton(t('shift.open'));
  await app.pressButton(t('common.scanner.scan'));
  await captureScreen('empty-cart');
  await app.scanCode(BARCODE);
  await app.pressButton(t('sell.createProduct'));
  await app.typeText(t('common.name'), app.selectName('Tea|Çay|Té|شاي'));
  await app.typeOnKeypad('4');
  await app.pressButton(t('common.save'));
  await app.pressButton(t('sell.charge'));
  await app.pressButton(t('sell.completeSale'));
  await app.getControl('button', t('sell.receipt')).waitFor();
  await captureScreen('first-sale');
};

const sellOnCredit: Scenario['run'] = async (app, captureScreen) => {
  const { t } = app;
  await app.scanCode(BARCODE);
  await app.pressButton(t('sell.charge'));
  await app.typeOnKeypad('1');
  await captureScreen('short-payment');
  await app.pressButton(t('sell.restOnCredit'));
  await captureScreen('no-customers');
  await app.pressButton(t('customers.customer.new'));
  await app.typeText(t('common.name'), app.selectName('Maria|Ayşe|Carmen|أحمد'));
  await app.pressButton(t('common.save'));
  await app.getControl('button', t('sell.completeSale')).waitFor();
  await captureScreen('rest-on-credit');
  await app.pressButton(t('sell.completeSale'));
};

const closeShift: Scenario['run'] = async (app, captureScreen) => {
  const { t } = app;
  await app.pressButton(TIME_PATTERN);
  await app.pressButton(t('shift.close'));
  await app.typeOnKeypad('55');
  await app.pressButton(t('common.continue'));
  await captureScreen('drawer-matches');
  await app.pressButton(t('shift.close'));
  await app.getControl('button', t('shift.exportPdf')).waitFor();
  await captureScreen('shift-summary');
  await app.pressButton(t('common.done'));
};

const closeMonth: Scenario['run'] = async (app, captureScreen) => {
  const { t } = app;
  await app.page.clock.setSystemTime(startOfMonth(addMonths(Date.now(), 1)));
  await app.restart();
  await captureScreen('backup-reminder');
  await app.openTab('Reports');
  await app.pressButton(t('reports.accountant.title'));
  await captureScreen('locked-report');
  await app.pressButton(t('license.purchase'));
  await app.getControl('button', t('common.done')).waitFor();
  await captureScreen('pro');
  await app.pressButton(t('common.done'));
  await app.pressButton(t('reports.accountant.title'));
  await Promise.all([app.page.waitForEvent('download'), app.pressButton(t('reports.accountant.share'))]);
};

export const scenarios: Scenario[] = [
  {
    name: 'first-month',
    shop: 'none',
    async run(app, captureScreen) {
      for (const runStep of [recordFirstSale, sellOnCredit, closeShift, closeMonth])
        await runStep(app, captureScreen);
    },
  },
];
