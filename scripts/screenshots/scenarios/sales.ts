import type { PreviewApp } from '../../browser/PreviewApp';
import type { Scenario } from '../Scenario';

/** A history row's label ends with its line names, so this matches a sale of three lines or more. */
const LONG_SALE_PATTERN = /\d:\d\d.* · .* · /;
const AMOUNT_PATTERN = /\d[.,]\d\d/;

function openLongSale(app: PreviewApp, index: number): Promise<void> {
  return app.page.getByRole('button', { name: LONG_SALE_PATTERN }).nth(index).click();
}

export const scenarios: Scenario[] = [
  {
    name: 'sales',
    shop: 'demo',
    async run(app, captureScreen) {
      await app.pressButton(app.t('sales.history'));
      await openLongSale(app, 1);
      await app.pressButton(app.t('sales.void.action'));
      await app.getControl('heading', app.t('sales.void.title')).waitFor();
      await captureScreen('void');
      await app.pressButton(app.t('sales.void.confirm'));
      await app.pressButton(app.t('common.back'));

      await openLongSale(app, 0);
      await captureScreen('detail');
      await app.pressButton(app.t('sales.receipt'));
      await captureScreen('receipt');
      await app.pressButton(app.t('common.close'));
      await app.pressButton(app.t('sales.refund.action'));
      await app.pressButton(new RegExp(app.t('sales.refund.increase', { name: '.+' })));
      await captureScreen('refund');
      await app.pressButton(AMOUNT_PATTERN);
      await app.pressButton(new RegExp(`^${app.t('common.documentTypes.refund')},`));
      await app.page.getByRole('alert').waitFor({ state: 'hidden' });
      await captureScreen('refund-detail');
      await app.pressButton(app.t('common.back'));
      await captureScreen('partly-refunded');
      await app.pressButton(app.t('common.back'));

      await captureScreen('history');
      await app.typeText(app.t('sales.search'), app.selectName('maria|ayse|carmen|احمد'));
      await captureScreen('search');
      await app.typeText(app.t('sales.search'), 'xyz');
      await captureScreen('no-results');
      await app.pressButton(app.t('sales.chooseDay'));
      await app.pressButton(/^1 \D+ \d{4}$/);
      await captureScreen('day');
    },
  },
  {
    name: 'sales-first-use',
    shop: 'empty',
    async run(app, captureScreen) {
      await app.pressButton(app.t('sales.history'));
      await captureScreen('history');
      await app.openTab('Settings');
      await app.pressButton(app.t('settings.receipt'));
      await app.typeText(app.t('sales.settings.header'), '+44 7700 900123');
      await captureScreen('receipt-settings');
    },
  },
];
