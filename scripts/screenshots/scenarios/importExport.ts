import { readFileSync } from 'node:fs';

import { range } from 'es-toolkit/math';

import type { PreviewApp } from '../../browser/PreviewApp';
import type { Scenario } from '../Scenario';

function readFixture(name: string) {
  return { name, buffer: readFileSync(`test/fixtures/import/${name}`) };
}

function createCsvFile(name: string, lines: string[]) {
  return { name, buffer: Buffer.from(lines.join('\n')) };
}

function chooseFile(app: PreviewApp, buttonLabel: string, file: { name: string; buffer: Buffer }) {
  return app.pickFile(file, () => app.pressButton(buttonLabel));
}

async function waitForPreview(app: PreviewApp, rowCount: number) {
  await app.getControl('button', app.t('importExport.importRows', { count: rowCount })).waitFor();
}

async function openImportExport(app: PreviewApp) {
  await app.openTab('Settings');
  await app.pressButton(app.t('settings.importExport'));
}

function createPriceList(app: PreviewApp) {
  const oil = app.selectName(
    'Extra virgin olive oil, early harvest, cold pressed, 5 L tin|Erken hasat soğuk sıkım natürel sızma zeytinyağı, 5 L teneke|Aceite de oliva virgen extra de cosecha temprana, lata de 5 L|زيت زيتون بكر ممتاز من الحصاد المبكر معصور على البارد 5 لتر',
  );
  return createCsvFile('price-list.csv', [
    'Barcode;Name;Category;Cost;Price;Stock;Expiry;Shelf',
    `8690000000012;${app.selectName('Water 500 ml|Su 500 ml|Agua 500 ml|ماء 500 مل')};;0,25;0,60;48;;A1`,
    `8410000000047;${oil};${app.selectName('Pantry|Temel gıda|Despensa|مواد غذائية')};900.000,00;1.234.567,89;6;03/04/2030;B2`,
    `;${app.selectName('Rice 1 kg|Pirinç 1 kg|Arroz 1 kg|أرز 1 كغ')};;1,10;;30;;B3`,
    `8,69E+12;${app.selectName('Soap|Sabun|Jabón|صابون')};;;2,00;;;C1`,
  ]);
}

export const scenarios: Scenario[] = [
  {
    name: 'import-products',
    shop: 'empty',
    async run(app, captureScreen) {
      const { t } = app;
      await openImportExport(app);
      await captureScreen('menu');
      await app.pressButton(t('importExport.importTitles.products'));
      await captureScreen('intro');
      await chooseFile(app, t('importExport.chooseFile'), readFixture('loyverse-layout.csv'));
      await waitForPreview(app, 4);
      await captureScreen('preview');
      await app.selectOption(t('importExport.tabs.columns'));
      await app.page.mouse.wheel(0, 2000);
      await captureScreen('columns');
      await app.pressButton(t('importExport.importRows', { count: 4 }));
      await app.pressButton(t('common.done'));

      await app.pressButton(t('importExport.importTitles.products'));
      await chooseFile(app, t('importExport.chooseFile'), createPriceList(app));
      await waitForPreview(app, 2);
      await captureScreen('question');
      await app.selectOption(t('importExport.answers.dayFirst'));
      await app.getControl('switch', t('importExport.updateQuantities')).click();
      await app.page.mouse.wheel(0, 2000);
      await captureScreen('updates');
      await app.pressButton(t('importExport.importRows', { count: 2 }));
      await app.getControl('button', t('common.done')).waitFor();
      await captureScreen('result');
    },
  },
  {
    name: 'import-states',
    shop: 'empty',
    async run(app, captureScreen) {
      const { t } = app;
      await app.setLocalValue('isPro', false);
      await openImportExport(app);
      await app.pressButton(t('importExport.importTitles.products'));
      const legacyFile = readFixture('turkish-excel-windows-1254.csv');
      await chooseFile(app, t('importExport.chooseFile'), legacyFile);
      await app.getControl('button', t('importExport.encoding')).waitFor();
      await captureScreen('encoding');
      await app.pressButton(t('importExport.encoding'));
      await captureScreen('encoding-sheet');
      await app.selectOption(t('importExport.encodings.windows-1254'));
      const productLines = range(412).map((index) => `Item ${index + 1},1.50`);
      await chooseFile(app, legacyFile.name, createCsvFile('catalogue.csv', ['Name,Price', ...productLines]));
      await waitForPreview(app, 100);
      await captureScreen('free-limit');
      await app.pressButton(t('common.close'));

      await app.pressButton(t('importExport.importTitles.customers'));
      await captureScreen('customers-intro');
      const customerName = app.selectName('Flat|Daire|Piso|شقة');
      const customerLines = range(900).map(
        (index) => `${customerName} ${index + 1},0555 010 ${1000 + index},84.20`,
      );
      await chooseFile(app, t('importExport.chooseFile'), createCsvFile('credit-book.csv', customerLines));
      await app.getControl('button', t('importExport.headerRow')).waitFor();
      await captureScreen('no-header');
      await app.pressButton(t('importExport.column', { columnNumber: 1 }));
      await captureScreen('field-sheet');
      await app.selectOption(t('importExport.fields.name'));
      await app.pressButton(t('importExport.column', { columnNumber: 3 }));
      await app.selectOption(t('importExport.fields.openingBalance'));
      await app.pressButton(t('importExport.importRows', { count: 900 }));
      await captureScreen('progress');
    },
  },
];
