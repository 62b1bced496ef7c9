import type { ProductSummary } from '@/services/catalog/productSummary';
import type { ServiceContext } from '@/services/ServiceContext';

import type { SeededRandom } from '../createSeededRandom';
import type { DemoShopOptions } from '../DevControls';
import type { FakeClock } from '../fakeClock';
import type { DemoProduct } from './demoCatalog';

export interface DemoShop extends DemoShopOptions {
  context: ServiceContext & { clock: FakeClock };
  random: SeededRandom;
  products: Map<DemoProduct, ProductSummary>;
  customerIds: string[];
  supplierId: string;
}
