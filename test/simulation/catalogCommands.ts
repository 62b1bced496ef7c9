import { updateBusiness } from '@/services/business/updateBusiness';
import { addVatRate, removeVatRate } from '@/services/business/vatRates';
import { archiveProduct, reactivateProduct } from '@/services/catalog/archiveProduct';
import { archiveCategory, createCategory, updateCategory } from '@/services/catalog/categories';
import { createProducts } from '@/services/catalog/createProduct';
import { moveCategory } from '@/services/catalog/moveCategory';
import { updateProducts } from '@/services/catalog/updateProduct';
import { renameDevice } from '@/services/devices/renameDevice';
import type { SeededRandom } from '@dev/createSeededRandom';

import { drawChance, drawExpiryDate, drawId, drawQuantity, type RandomCommand } from './drawValues';

const VAT_RATES = [0, 400, 1000, 2100];

// The small ranges make separate phones choose equal barcodes and category names.
const drawBarcodes = (random: SeededRandom) => [{ code: `CODE-${random.drawInteger(1, 40)}` }];
const drawCategoryName = (random: SeededRandom) => `Category ${random.drawInteger(1, 4)}`;

function drawProduct(random: SeededRandom) {
  const quantity = drawChance(random, 85) ? drawQuantity(random, 20) : 0;
  const isDated = quantity > 0 && drawChance(random, 50);
  return {
    name: `Product ${random.drawInteger(1, 999)}`,
    barcodes: drawChance(random, 50) ? drawBarcodes(random) : [],
    costPrice: drawChance(random, 90) ? random.drawInteger(1, 900) : 0,
    salePrice: random.drawInteger(1, 1500),
    vatRateBasisPoints: random.drawItem(VAT_RATES),
    unit: random.drawItem(['piece', 'kg'] as const),
    quantity,
    batches: isDated
      ? [{ expiryDate: drawExpiryDate(random), quantity: random.drawInteger(1, quantity) }]
      : [],
    tracksStock: drawChance(random, 90),
  };
}

function drawProductPatch(random: SeededRandom) {
  return random.drawItem([
    { salePrice: random.drawInteger(1, 1500), name: `Product ${random.drawInteger(1, 999)}` },
    { costPrice: random.drawInteger(0, 900) },
    { quantity: drawQuantity(random, 20) },
    { batches: [{ expiryDate: drawExpiryDate(random), quantity: drawQuantity(random, 3) }] },
    { barcodes: drawBarcodes(random), vatRateBasisPoints: random.drawItem(VAT_RATES) },
    { tracksStock: drawChance(random, 70) },
  ]);
}

export const CATALOG_COMMANDS = {
  createProduct: {
    weight: 4,
    run: (context, random) =>
      createProducts(context, [drawProduct(random)], random.drawItem(['opening', 'import'] as const)),
  },
  updateProduct: {
    weight: 10,
    async run(context, random) {
      const update = { productId: await drawId(context, random, 'product'), ...drawProductPatch(random) };
      await updateProducts(context, [update], random.drawItem(['correction', 'import'] as const));
    },
  },
  assignCategory: {
    weight: 1,
    async run(context, random) {
      const productId = await drawId(context, random, 'product');
      await updateProducts(context, [{ productId, categoryId: await drawId(context, random, 'category') }]);
    },
  },
  archiveProduct: {
    weight: 1,
    run: async (context, random) =>
      archiveProduct(context, { productId: await drawId(context, random, 'product') }),
  },
  reactivateProduct: {
    weight: 2,
    run: async (context, random) =>
      reactivateProduct(context, { productId: await drawId(context, random, 'product', 'isArchived = 1') }),
  },
  createCategory: {
    weight: 2,
    run: (context, random) => createCategory(context, { name: drawCategoryName(random) }),
  },
  editCategory: {
    weight: 1,
    async run(context, random) {
      const categoryId = await drawId(context, random, 'category');
      const runEdit = random.drawItem([
        () =>
          updateCategory(context, { categoryId, name: drawCategoryName(random), icon: null, tint: 'blue' }),
        () => moveCategory(context, { categoryId, offset: 1 }),
        () => archiveCategory(context, { categoryId }),
      ]);
      await runEdit();
    },
  },
  editSettings: {
    weight: 2,
    run(context, random) {
      const rateBasisPoints = random.drawItem(VAT_RATES);
      const runEdit = random.drawItem([
        () => updateBusiness(context, { cashRoundingStep: random.drawItem([1, 5, 50]) }),
        () => updateBusiness(context, { defaultVatRateBasisPoints: rateBasisPoints }),
        () => addVatRate(context, { rateBasisPoints }),
        () => removeVatRate(context, { rateBasisPoints }),
        () =>
          renameDevice(context, { deviceId: context.deviceId, name: `Phone ${random.drawInteger(1, 99)}` }),
      ]);
      return runEdit();
    },
  },
} satisfies Record<string, RandomCommand>;
