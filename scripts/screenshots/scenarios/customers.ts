import type { PreviewApp } from '../../browser/PreviewApp';
import type { Scenario } from '../Scenario';

const DEMO_CUSTOMER_NAMES = 'Flat 4, Rose Street|Gül Apartmanı No 4|Piso 4, calle Rosa|شقة 4، شارع الورد';
const LONG_NAMES = [
  'The Rose Street Residents’ Association, third-floor caretaker',
  'Gül Sokağı Apartman Yöneticiliği, üçüncü kat kapıcısı Mehmet',
  'Comunidad de vecinos de la calle Rosa, portería del tercero',
  'جمعية سكان شارع الورد، حارس الطابق الثالث أبو عبد الرحمن',
].join('|');

/** Presses a sheet's main action, whose label contains an amount. */
async function submitSheet({ page }: PreviewApp): Promise<void> {
  await page.getByRole('dialog').getByRole('button').last().click();
  await page.getByRole('dialog').waitFor({ state: 'hidden' });
}

async function waitUntilToastEnds({ page }: PreviewApp): Promise<void> {
  await page.getByRole('alert').waitFor({ state: 'hidden' });
}

export const scenarios: Scenario[] = [
  {
    name: 'customers',
    shop: 'demo',
    async run(app, captureScreen) {
      const { t } = app;
      await app.openTab('Customers');
      await app.getControl('button', app.selectName(DEMO_CUSTOMER_NAMES)).waitFor();
      await captureScreen('list');
      await app.typeText(t('customers.search'), 'zzz');
      await captureScreen('no-results');
      await app.pressButton(t('common.clearSearch'));
      await app.pressButton(app.selectName(DEMO_CUSTOMER_NAMES));
      await app.pressButton(t('customers.payment.title'));
      await app.typeOnKeypad('20000');
      await captureScreen('payment-change');
      await app.selectOption(t('common.paymentMethods.card'));
      await captureScreen('payment-refused');
      for (let index = 0; index < 3; index += 1) await app.pressButton(t('common.backspace'));
      await submitSheet(app);
      await waitUntilToastEnds(app);
      await captureScreen('detail');
      await app.pressButton(t('customers.history.customerPayment.card'));
      await captureScreen('history-entry');
      await app.pressButton(t('customers.reversal.title'));
      await app.typeText(
        t('customers.reason'),
        app.selectName('Wrong customer|Yanlış müşteri|Cliente equivocado|عميل آخر'),
      );
      await captureScreen('reversal');
      await submitSheet(app);
      await captureScreen('reversed');
      await app.pressButton(t('common.more'));
      await captureScreen('menu');
      await app.pressButton(t('customers.correction.title'));
      await captureScreen('correction');
    },
  },
  {
    name: 'customers-first-use',
    shop: 'empty',
    async run(app, captureScreen) {
      const { t } = app;
      const name = app.selectName(LONG_NAMES);
      await app.openTab('Customers');
      await captureScreen('empty');
      await app.pressButton(t('customers.customer.add'));
      await app.typeText(t('common.name'), name);
      await app.fillNumberField(t('customers.customer.openingBalance'), '1234567.89');
      await app.fillNumberField(t('customers.creditLimit'), '500');
      await app.typeText(
        t('common.note'),
        app.selectName('Pays on Fridays|Cuma günleri öder|Paga los viernes|يسدد يوم الجمعة'),
      );
      await captureScreen('form');
      await app.pressButton(t('common.save'));
      await app.getControl('button', name).waitFor();
      await waitUntilToastEnds(app);
      await captureScreen('long-list-row');
      await app.pressButton(name);
      await captureScreen('long-detail');
      await app.pressButton(t('customers.payment.title'));
      await captureScreen('shift-required');
      await app.pressButton(t('common.close'));
      await app.pressButton(t('common.more'));
      await app.pressButton(t('customers.writeOff.title'));
      await app.typeText(t('customers.reason'), app.selectName('Moved away|Taşındı|Se mudó|انتقل من الحي'));
      await captureScreen('write-off');
      await submitSheet(app);
      await app.pressButton(t('common.more'));
      await app.pressButton(t('customers.archive.title'));
      await app.getControl('button', t('customers.archive.reactivate')).waitFor();
      await captureScreen('archived-detail');
      await app.pressButton(t('common.back'));
      await captureScreen('all-archived');
      await app.pressButton(t('customers.archive.filter'));
      await captureScreen('archive');
    },
  },
  {
    name: 'suppliers',
    shop: 'empty',
    async run(app, captureScreen) {
      const { t } = app;
      const name = app.selectName('Valley Dairy|Ova Süt Ürünleri|Lácteos del Valle|ألبان الوادي');
      await app.openTab('Stock');
      await app.pressButton(t('common.more'));
      await app.pressButton(t('customers.supplier.listTitle'));
      await captureScreen('empty');
      await app.pressButton(t('customers.supplier.add'));
      await app.typeText(t('common.name'), name);
      await app.typeText(t('customers.phone'), '+44 7700 900200');
      await app.fillNumberField(t('customers.supplier.openingBalance'), '480');
      await captureScreen('form');
      await app.pressButton(t('common.save'));
      await app.pressButton(name);
      await app.pressButton(t('customers.payment.title'));
      await app.selectOption(t('customers.supplier.fromBank'));
      await app.typeOnKeypad('200');
      await captureScreen('payment');
      await submitSheet(app);
      await waitUntilToastEnds(app);
      await captureScreen('detail');
      await app.pressButton(t('common.back'));
      await captureScreen('list');
      await app.pressButton(t('common.back'));
      await app.pressButton(t('stock.empty.manual'));
      await app.pressButton(t('customers.supplier.label'));
      await captureScreen('picker');
      await app.typeText(t('customers.search'), name);
      await app.pressButton(t('customers.supplier.new'));
      await captureScreen('picker-duplicate');
    },
  },
];
