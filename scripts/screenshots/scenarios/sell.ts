import { createDemoBarcode } from '@dev/demo/demoCatalog';

import type { Scenario } from '../Scenario';

const OLIVE_OIL_BARCODE = createDemoBarcode(20);
const MILK_BARCODE = createDemoBarcode(10);
const LONG_NAME_BARCODE = createDemoBarcode(25);
const SCALE_LABEL = '2800123003470';

export const scenarios: Scenario[] = [
  {
    name: 'sell',
    shop: 'demo',
    async run(app, captureScreen) {
      const { t } = app;
      const breadName = app.selectName('Baguette|Ekmek|Barra de pan|خبز عربي');
      await app.pressButton(breadName);
      await app.pressButton(breadName);
      await app.pressButton(app.selectName('Apples|Elma|Manzanas|تفاح'));
      await app.typeOnKeypad('.65');
      await captureScreen('weight');
      await app.typeText(t('common.scanner.keyboardScanner'), MILK_BARCODE);
      await app.page.keyboard.press('Enter');
      await captureScreen('scan-refused');
      await app.pressButton(new RegExp(`^${t('common.add')} ·`));
      await captureScreen('tiles');
      await app.pressButton(t('common.scanner.scan'));
      await app.scanCode(MILK_BARCODE);
      await app.scanCode(OLIVE_OIL_BARCODE);
      await captureScreen('scanning');
      await app.pressButton(t('sell.charge'));
      await app.typeOnKeypad(app.language === 'tr' ? '500' : '20');
      await captureScreen('payment');
      await app.pressButton(t('sell.completeSale'));
      await app.pressButton(t('sell.showProducts'));
      await captureScreen('completed');

      await app.typeText(t('sell.search'), '1');
      await captureScreen('search');
      await app.typeText(t('sell.search'), 'zzz');
      await captureScreen('search-no-results');
      await app.pressButton(t('common.scanner.scan'));
      await app.scanCode(LONG_NAME_BARCODE);
      await app.scanCode(createDemoBarcode(999));
      await captureScreen('unknown-barcode');
      await app.pressButton(t('sell.createProduct'));
      await app.typeText(t('common.name'), 'Halva');
      await app.typeOnKeypad('1234567.89');
      await captureScreen('new-product');
      await app.pressButton(t('common.save'));
      await app.pressButton(t('sell.editLine', { name: 'Halva' }));
      await captureScreen('line-menu');
      await app.pressButton(t('sell.discount'));
      await app.typeOnKeypad('10');
      await captureScreen('discount');
      await app.pressButton(t('sell.applyDiscount'));
      await captureScreen('large-amounts');
      await app.pressButton(t('sell.hold'));
      await app.pressButton(t('sell.heldCartCount', { count: 1 }));
      await captureScreen('held-carts');
      await app.pressButton(/^Halva ·/);

      await app.pressButton(t('sell.charge'));
      await app.selectOption(t('common.paymentMethods.card'));
      await captureScreen('payment-card');
      await app.pressButton(t('sell.splitPayment'));
      await app.typeOnKeypad('15');
      await app.pressButton(/15[.,]00/);
      await captureScreen('payment-split');
      await app.selectOption(t('common.paymentMethods.credit'));
      await app.pressButton(app.selectName('Corner Café|Köşe Kahvesi|Bar La Esquina|مقهى الزاوية'));
      await captureScreen('payment-credit');
      await app.pressButton(t('sell.completeSale'));
      await captureScreen('payment-over-limit');
    },
  },
  {
    name: 'sell-first-use',
    shop: 'empty',
    async run(app, captureScreen) {
      const { t } = app;
      await captureScreen('no-shift');
      await app.pressButton(t('shift.open'));
      await app.typeOnKeypad('100');
      await app.pressButton(t('shift.open'));
      await captureScreen('no-products');
      await app.pressButton(t('common.amountOnlyLine'));
      await app.typeOnKeypad('2.5');
      await captureScreen('amount');
      await app.pressButton(t('common.add'));
      await app.page.evaluate(() => devControls?.dependencies.barcodeScanner.setPermission('blocked'));
      await app.pressButton(t('common.scanner.scan'));
      await app.pressButton(t('sell.removeLine', { name: t('common.amountOnlyLine') }));
      await captureScreen('camera-denied');
      await app.page.evaluate(() => devControls?.dependencies.barcodeScanner.setPermission('granted'));

      await app.openTab('Settings');
      await app.pressButton(t('settings.scaleLabels'));
      await captureScreen('scale-labels-empty');
      await app.pressButton(t('sell.scale.addLayout'));
      await captureScreen('scale-label-form');
      await app.pressButton(t('common.save'));
      await app.pressButton(t('sell.scale.testLabel'));
      await app.scanCode(SCALE_LABEL);
      await captureScreen('scale-labels');
      await app.restart();
      await app.typeText(t('sell.search'), SCALE_LABEL);
      await app.pressButton(t('sell.createProduct'));
      await app.typeText(
        t('common.name'),
        app.selectName('White cheese|Beyaz peynir|Queso fresco|جبنة بيضاء'),
      );
      await app.typeOnKeypad('9');
      await captureScreen('scale-label-product');
      await app.pressButton(t('common.save'));
      await app.getControl('button', t('sell.charge')).waitFor();
      await app.typeText(t('sell.search'), SCALE_LABEL);
      await captureScreen('scale-label-typed');
    },
  },
];
