import { createDemoBarcode } from '@dev/demo/demoCatalog';

import type { PreviewApp } from '../../browser/PreviewApp';
import type { Scenario } from '../Scenario';

const APPLES = 'Apples|Elma|Manzanas|تفاح';
const MILK = 'Milk 1 L|Süt 1 L|Leche 1 L|حليب 1 لتر';
const MILK_BARCODE = createDemoBarcode(10);
const LONG_NAME = [
  'Extra virgin cold-pressed early harvest olive oil, 5 litre tin',
  'Erken hasat soğuk sıkım natürel sızma zeytinyağı, 5 L teneke',
  'Aceite de oliva virgen extra de cosecha temprana, lata de 5 L',
  'زيت زيتون بكر ممتاز معصور على البارد من الحصاد المبكر، 5 لتر',
].join('|');

function scrollToControl(app: PreviewApp, ...control: Parameters<PreviewApp['getControl']>) {
  return app.getControl(...control).evaluate((element) => element.scrollIntoView());
}

export const scenarios: Scenario[] = [
  {
    name: 'stock-list',
    shop: 'demo',
    async run(app, captureScreen) {
      await app.openTab('Stock');
      await captureScreen('alert-prompt');
      await app.pressButton(app.t('alerts.notNow'));
      await captureScreen('all');
      await app.typeText(app.t('stock.search'), 'Quinoa');
      await captureScreen('no-results');
      await app.pressButton(app.t('common.clearSearch'));
      await app.pressButton(app.t('stock.filters.expiring'));
      await captureScreen('expiring');
      await app.pressButton(app.t('stock.filters.expired'));
      await app.pressButton(app.selectName('Fresh cream|Krema|Nata para cocinar|قشطة'));
      await captureScreen('expired-product');
      await app.pressButton(app.t('stock.detail.discardBatch'));
      await app.pressButton(app.t('common.back'));
      await captureScreen('nothing-expired');
      await app.pressButton(app.t('common.more'));
      await captureScreen('menu');
      await app.pressButton(app.t('stock.categories.title'));
      await captureScreen('categories');
      await app.pressButton(app.t('stock.categories.reorder'));
      await captureScreen('category-order');
      await app.pressButton(app.t('common.done'));
      await app.pressButton(app.selectName('Dairy|Süt ürünleri|Lácteos|ألبان'));
      await captureScreen('category');
    },
  },
  {
    name: 'stock-product',
    shop: 'demo',
    async run(app, captureScreen) {
      await app.openTab('Stock');
      await app.pressButton(app.t('alerts.notNow'));
      await app.typeText(app.t('stock.search'), MILK_BARCODE);
      await app.pressButton(app.selectName(MILK));
      await captureScreen('detail');
      await app.pressButton(app.t('stock.adjust.title'));
      await app.selectOption(app.t('stock.adjust.reasons.damage'));
      await app.fillNumberField(app.t('stock.adjust.quantities.damage'), '240');
      await app.pressButton(app.t('common.save'));
      await captureScreen('damaged-error');
      await app.selectOption(app.t('stock.adjust.reasons.receive'));
      await app.fillNumberField(app.t('stock.adjust.quantities.receive'), '24');
      await captureScreen('received');
      await app.pressButton(app.t('common.save'));
      await app.pressButton(app.t('common.edit'));
      await app.fillNumberField(app.t('stock.fields.salePrice'), app.selectName('1.29|45|1.29|0.4'));
      await app.pressButton(app.t('common.save'));
      await scrollToControl(app, 'heading', app.t('stock.history.title'));
      await captureScreen('movements');
      await app.selectOption(app.t('stock.history.prices'));
      await captureScreen('prices');
      await app.pressButton(app.t('common.edit'));
      await captureScreen('edit');
      await app.pressButton(app.t('stock.delete.action'));
      await captureScreen('delete');
      await app.pressButton(app.t('common.delete'));
      await app.pressButton(app.t('common.clearSearch'));
      await app.pressButton(app.t('common.scanner.scan'));
      await captureScreen('scan');
      await app.scanCode(MILK_BARCODE);
      await app.page.getByText(app.t('stock.reasons.writeOff'), { exact: true }).waitFor();
      await captureScreen('archived');
      await app.pressButton(app.t('common.back'));
      await app.pressButton(app.t('common.more'));
      await app.pressButton(app.t('stock.archive.title'));
      await captureScreen('archive');
      await app.setLocalValue('isStaffModeActive', true);
      await app.restart();
      await app.openTab('Stock');
      await app.typeText(app.t('stock.search'), app.selectName(APPLES));
      await app.pressButton(app.selectName(APPLES));
      await app.getControl('button', app.t('stock.reasons.sale')).waitFor();
      await captureScreen('staff');
    },
  },
  {
    name: 'stock-new',
    shop: 'empty',
    async run(app, captureScreen) {
      await app.openTab('Stock');
      await captureScreen('empty');
      await app.pressButton(app.t('common.more'));
      await app.pressButton(app.t('stock.categories.title'));
      await captureScreen('no-categories');
      await app.pressButton(app.t('common.back'));
      await app.pressButton(app.t('common.more'));
      await app.pressButton(app.t('stock.archive.title'));
      await captureScreen('empty-archive');
      await app.pressButton(app.t('common.back'));
      await app.pressButton(app.t('stock.empty.manual'));
      await app.pressButton(app.t('common.save'));
      await captureScreen('errors');
      await app.typeText(app.t('common.name'), app.selectName(LONG_NAME));
      await app.fillNumberField(app.t('stock.fields.costPrice'), '987654.32');
      await app.pressButton(app.t('stock.fields.salePrice'));
      await app.typeOnKeypad('1234567.89');
      await captureScreen('margin');
      await app.pressButton(app.t('common.done'));
      await app.fillNumberField(app.t('common.quantity'), '12');
      await app.pressButton(app.t('stock.form.addBatch'));
      await app.pressButton(app.t('common.nextMonth'));
      await app.pressButton(/^28 /);
      await scrollToControl(app, 'button', app.t('stock.fields.salePrice'));
      await captureScreen('batch');
      await app.pressButton(app.t('stock.form.addBarcode'));
      await app.typeText(app.t('stock.fields.barcode'), createDemoBarcode(99));
      await app.fillNumberField(app.t('stock.fields.packSize'), '4');
      await captureScreen('pack');
      await app.pressButton(app.t('common.add'));
      await app.pressButton(app.t('stock.fields.icon'));
      await captureScreen('icon');
      await app.selectOption(app.t('stock.icons.droplet'));
      await scrollToControl(app, 'heading', app.t('stock.form.moreOptions'));
      await captureScreen('options');
      await app.pressButton(app.t('common.save'));
      await app.pressButton(app.t('alerts.notNow'));
      await app.page.getByRole('alert').waitFor({ state: 'hidden' });
      await captureScreen('long-name-row');
      await app.pressButton(app.selectName(LONG_NAME));
      await captureScreen('long-name-detail');
    },
  },
];
