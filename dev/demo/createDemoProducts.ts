import { sumBy } from 'es-toolkit/math';

import { addCalendarDays, type CalendarDate } from '@/domain/calendarDate';
import { ONE_UNIT } from '@/domain/quantity';
import { createCategory } from '@/services/catalog/categories';
import { createProduct } from '@/services/catalog/createProduct';
import type { ProductInput } from '@/services/catalog/productInputSchema';
import type { ProductSummary } from '@/services/catalog/productSummary';
import type { ServiceContext } from '@/services/ServiceContext';

import type { DemoShopOptions } from '../DevControls';
import {
  convertDemoAmount,
  createDemoBarcode,
  DEMO_CATEGORIES,
  DEMO_PRODUCTS,
  selectDemoName,
  type DemoProduct,
} from './demoCatalog';
import type { PlannedSale } from './planDemoSales';

interface CatalogOptions extends DemoShopOptions {
  plannedSales: PlannedSale[];
  lastDate: CalendarDate;
}

function buildProductInput(
  product: DemoProduct,
  { language, currencyCode, plannedSales, lastDate }: CatalogOptions,
): ProductInput {
  const { kind, daysUntilExpiry } = product;
  const itemNumber = DEMO_PRODUCTS.indexOf(product) + 1;
  const soldLines = plannedSales.flatMap((sale) => sale.lines).filter((line) => line.product === product);
  const quantity = Math.round(product.finalUnitCount * ONE_UNIT) + sumBy(soldLines, (line) => line.quantity);
  const salePrice = convertDemoAmount(product.priceEuroCents, currencyCode);
  return {
    name: selectDemoName(product.names, language),
    barcodes: kind === 'packed' ? [{ code: createDemoBarcode(itemNumber) }] : [],
    sku: String(100 + itemNumber),
    salePrice,
    costPrice: Math.round(salePrice * (0.58 + (itemNumber % 5) * 0.03)),
    // Kuwait has no VAT, which shows the app with its VAT fields hidden.
    vatRateBasisPoints: currencyCode === 'KWD' ? 0 : product.vatPercent * 100,
    unit: kind === 'weighed' ? 'kg' : 'piece',
    quantity,
    batches:
      daysUntilExpiry === undefined
        ? []
        : [{ expiryDate: addCalendarDays(lastDate, daysUntilExpiry), quantity }],
    lowStockThreshold: 5 * ONE_UNIT,
    icon: product.icon,
    isFavorite: kind !== 'packed',
    tracksStock: kind !== 'untracked',
  };
}

export async function createDemoProducts(
  context: ServiceContext,
  options: CatalogOptions,
): Promise<Map<DemoProduct, ProductSummary>> {
  const storedProducts = new Map<DemoProduct, ProductSummary>();
  for (const { names, icon, tint, products } of DEMO_CATEGORIES) {
    const category = await createCategory(context, {
      name: selectDemoName(names, options.language),
      icon,
      tint,
    });
    for (const product of products) {
      storedProducts.set(
        product,
        await createProduct(context, { ...buildProductInput(product, options), categoryId: category.id }),
      );
    }
  }
  return storedProducts;
}
