import { createDemoBarcode } from '@dev/demo/demoCatalog';

import type { PreviewApp } from '../../browser/PreviewApp';
import type { Scenario } from '../Scenario';

const ITEM_NUMBERS = { milk: 10, cola: 15, cherries: 25, unknown: 999 };
const MILK_NAMES = 'Milk 1 L|Süt 1 L|Leche 1 L|حليب 1 لتر';
const APPLE_NAMES = 'Apples|Elma|Manzanas|تفاح';
const SUPPLIER_NAMES = 'Harbour Foods|Liman Gıda|Alimentos del Puerto|أغذية الميناء';

async function openStockMenuItem(app: PreviewApp, label: string) {
  await app.openTab('Stock');
  await app.pressButton(app.t('common.more'));
  await app.pressButton(label);
}

function waitUntilHidden(app: PreviewApp, buttonLabel: string) {
  return app.getControl('button', buttonLabel).waitFor({ state: 'hidden' });
}

async function submitSheet(app: PreviewApp, buttonLabel: string) {
  await app.pressButton(buttonLabel);
  await waitUntilHidden(app, buttonLabel);
}

async function scanItems(app: PreviewApp, ...itemNames: (keyof typeof ITEM_NUMBERS)[]) {
  // The scanner is paused until the previous sheet has closed.
  await waitUntilHidden(app, app.t('common.close'));
  for (const itemName of itemNames) await app.scanCode(createDemoBarcode(ITEM_NUMBERS[itemName]));
}

function openConfirmation(app: PreviewApp) {
  return app.pressButton(new RegExp(`^${app.t('common.continue')} ·`));
}

const receiveDelivery: Scenario['run'] = async (app, captureScreen) => {
  await openStockMenuItem(app, app.t('purchasing.delivery.title'));
  await captureScreen('empty');
  await scanItems(app, 'unknown');
  await app.typeText(app.t('common.name'), app.selectName('Lemonade|Limonata|Limonada|عصير ليمون'));
  await app.typeOnKeypad('2');
  await submitSheet(app, app.t('common.save'));
  await submitSheet(app, app.t('common.done'));
  await scanItems(app, 'cherries', 'cola', 'milk');
  await app.pressButton(app.selectName(MILK_NAMES));
  await app.typeOnKeypad('6');
  await app.selectOption(app.t('purchasing.line.total'));
  await app.typeOnKeypad(app.selectName('4.7|165|4.7|1.4'));
  await app.pressButton(app.t('purchasing.line.expiryDate'));
  await app.pressButton(app.t('common.nextMonth'));
  await app.pressButton(/^15 /);
  await captureScreen('line');
  await submitSheet(app, app.t('common.done'));
  await captureScreen('lines');
  await openConfirmation(app);
  await app.selectOption(app.t('purchasing.methods.credit'));
  await app.pressButton(app.t('customers.supplier.label'));
  await app.pressButton(app.t('customers.supplier.new'));
  await app.typeText(app.t('common.name'), app.selectName(SUPPLIER_NAMES));
  await submitSheet(app, app.t('common.save'));
  await captureScreen('confirm');
  await submitSheet(app, app.t('purchasing.delivery.confirm'));
  await app.page.getByText(app.t('purchasing.history.date'), { exact: true }).waitFor();
  await captureScreen('detail');
};

const returnGoods: Scenario['run'] = async (app, captureScreen) => {
  await openStockMenuItem(app, app.t('stock.suppliers'));
  await app.pressButton(app.selectName(SUPPLIER_NAMES));
  await app.pressButton(app.t('customers.supplier.returnGoods'));
  await captureScreen('empty');
  await scanItems(app, 'milk');
  await openConfirmation(app);
  await captureScreen('confirm');
  await submitSheet(app, app.t('purchasing.supplierReturn.confirm'));
  await app.restart();
  await openStockMenuItem(app, app.t('purchasing.history.title'));
  await captureScreen('history');
};

const editReorderList: Scenario['run'] = async (app, captureScreen) => {
  await openStockMenuItem(app, app.t('purchasing.reorder.title'));
  await app.getControl('button', app.t('purchasing.reorder.share')).waitFor();
  await captureScreen('list');
  await app.pressButton(app.selectName('Cola 330 ml|Kola 330 ml|Cola 330 ml|كولا'));
  await captureScreen('quantity');
  await submitSheet(app, app.t('purchasing.reorder.skip'));
  await app.pressButton(app.t('purchasing.reorder.share'));
  await captureScreen('share');
};

const countStock: Scenario['run'] = async (app, captureScreen) => {
  await openStockMenuItem(app, app.t('purchasing.count.title'));
  await captureScreen('setup');
  await app.pressButton(app.t('purchasing.count.start'));
  await captureScreen('empty');
  await app.typeText(app.t('sell.search'), app.selectName(APPLE_NAMES));
  await app.fillNumberField(app.selectName(APPLE_NAMES), '17.9');
  await scanItems(app, 'cherries', 'cola', 'milk');
  await app.pressButton(app.selectName(MILK_NAMES));
  await app.selectOption(app.t('purchasing.count.addMore'));
  await app.typeOnKeypad('2');
  await captureScreen('quantity');
  await submitSheet(app, app.t('common.done'));
  await captureScreen('counted');
  await app.pressButton(app.t('purchasing.hideCamera'));
  await app.page.getByRole('radio', { checked: false }).click();
  await captureScreen('uncounted');
  await app.pressButton(app.t('common.delete'));
  await captureScreen('discard');
  await app.pressButton(app.t('common.keepEditing'));
  await app.pressButton(app.t('purchasing.count.review'));
  await captureScreen('review');
};

const changePrices: Scenario['run'] = async (app, captureScreen) => {
  await openStockMenuItem(app, app.t('purchasing.prices.title'));
  await app.fillNumberField(app.t('purchasing.prices.values.percent'), '12');
  await captureScreen('preview');
  await app.pressButton(app.t('purchasing.prices.scope'));
  await captureScreen('scope');
  await app.pressButton(app.t('purchasing.prices.selectionScope'));
  await app.page.getByRole('checkbox').nth(0).click();
  await app.page.getByRole('checkbox').nth(2).click();
  await captureScreen('selection');
  await app.pressButton(new RegExp(`^${app.t('common.done')} ·`));
  await app.pressButton(app.t('purchasing.prices.apply', { count: 2 }));
  await app.getControl('button', app.t('common.undo')).waitFor();
  await captureScreen('undo');
};

/** In order: the return and the reorder list use the supplier that the delivery creates. */
const FLOWS = {
  delivery: receiveDelivery,
  count: countStock,
  prices: changePrices,
  reorder: editReorderList,
  return: returnGoods,
};

export const scenarios: Scenario[] = [
  {
    name: 'purchasing',
    shop: 'demo',
    async run(app, captureScreen) {
      for (const [flowName, runFlow] of Object.entries(FLOWS)) {
        await runFlow(app, (stateName) => captureScreen(`${flowName}-${stateName}`));
        await app.restart();
      }
    },
  },
  {
    name: 'purchasing-first-use',
    shop: 'empty',
    async run(app, captureScreen) {
      for (const screenName of ['history', 'reorder', 'prices'] as const) {
        await openStockMenuItem(app, app.t(`purchasing.${screenName}.title`));
        await captureScreen(screenName);
        await app.pressButton(app.t('common.back'));
      }
    },
  },
];
