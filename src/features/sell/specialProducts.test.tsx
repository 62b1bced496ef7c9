import { fireEvent, screen } from '@testing-library/react-native';

import { listScaleLabelLayouts, replaceScaleLabelLayouts } from '@/services/business/scaleLabelLayouts';
import { createProduct } from '@/services/catalog/createProduct';
import { openTab, pressButton, typeOnKeypad, typeText } from '@test/support/appDriver';
import { expectCartTotal, MILK_BARCODE, renderAndScan, renderRegister } from '@test/support/renderRegister';

const PACK_BARCODE = '8690000000012';
const WEIGHT_LABEL = '2800123003470';
const WEIGHT_LAYOUT = {
  prefix: '28',
  itemDigitCount: 5,
  valueKind: 'weight',
  valueDigitCount: 5,
  valueExponent: 3,
};
const CHEESE = { name: 'Cheese', sku: '123', unit: 'kg', salePrice: 38900 };

function createColaWithPack({ context }) {
  return createProduct(context, {
    name: 'Cola',
    salePrice: 95,
    barcodes: [{ code: PACK_BARCODE, packSize: 24, packPrice: 2000 }],
  });
}

function scanWeightLabel(product) {
  return renderAndScan(WEIGHT_LABEL, async ({ context }) => {
    await replaceScaleLabelLayouts(context, [WEIGHT_LAYOUT]);
    if (product) await createProduct(context, product);
  });
}

describe('pack barcode', () => {
  test('sells the pack when scanned', async () => {
    await renderAndScan(PACK_BARCODE, createColaWithPack);

    await expectCartTotal('€20.00');
  });

  test('sells the pack when typed', async () => {
    await renderRegister(createColaWithPack);

    await typeText('Search name or barcode', PACK_BARCODE);
    await pressButton(/^Cola.*24.*, €20.00/);

    await expectCartTotal('€20.00');
  });
});

describe('scale label', () => {
  test('sells its weight', async () => {
    await scanWeightLabel(CHEESE);

    await expectCartTotal('€134.98');
  });

  test('shows its weight and price when typed', async () => {
    await renderRegister(async ({ context }) => {
      await replaceScaleLabelLayouts(context, [WEIGHT_LAYOUT]);
      await createProduct(context, CHEESE);
    });

    await typeText('Search name or barcode', WEIGHT_LABEL);

    expect(await screen.findByRole('button', { name: /^Cheese, 0.347.kg, €134.98/ })).toBeOnTheScreen();
  });

  test('creates a weighed product for an unknown item code', async () => {
    await scanWeightLabel();

    await pressButton('Create product');
    await typeText('Name', 'Cheese');
    await typeOnKeypad('389');
    await pressButton('Save');

    await expectCartTotal('€134.98');
  });

  test('asks for the price of an open-priced product', async () => {
    await scanWeightLabel({ ...CHEESE, isOpenPrice: true });

    await typeOnKeypad('10');
    await pressButton('Add');

    await expectCartTotal('€3.47');
  });

  test('a layout is added in Settings', async () => {
    const { context } = await renderRegister();
    await openTab('Settings');
    await pressButton('Scale labels');

    await pressButton('Add label layout');
    await typeText('Prefix', '28');
    await pressButton('Save');

    await screen.findByText(/Starts with .?28/);
    expect(await listScaleLabelLayouts(context)).toEqual([WEIGHT_LAYOUT]);
  });
});

describe('weighed product', () => {
  async function openWeightSheet() {
    await renderRegister(({ context }) => createProduct(context, CHEESE));
    await pressButton('Cheese');
    await screen.findByRole('radio', { name: 'Amount' });
  }

  test('keeps the typed amount when its price is saved unchanged', async () => {
    await openWeightSheet();
    await fireEvent.press(screen.getByRole('radio', { name: 'Amount' }));
    await typeOnKeypad('20');
    await pressButton(/^Add · /);

    await pressButton('Edit Cheese');
    await pressButton('Price');
    await pressButton('Save');

    await expectCartTotal('€20.00');
  });

  test('reports a handheld scan that arrives before the weight', async () => {
    await openWeightSheet();

    await fireEvent(screen.getByLabelText('Handheld scanner input'), 'submitEditing', {
      nativeEvent: { text: MILK_BARCODE },
    });

    expect(await screen.findByRole('alert', { name: /That scan was not added/ })).toBeOnTheScreen();
  });
});
