import type { FeatureScreens } from '@/components/navigation/Routes';

import { StockAdjustScreen } from './adjust/StockAdjustScreen';
import { CategoriesScreen } from './categories/CategoriesScreen';
import { ProductDetailScreen } from './detail/ProductDetailScreen';
import { ProductFormScreen } from './form/ProductFormScreen';
import { ArchivedProductsScreen } from './list/ArchivedProductsScreen';
import { StockScreen } from './list/StockScreen';

export const stockScreens: FeatureScreens = {
  insideTabs: {
    Stock: StockScreen,
    ProductDetail: ProductDetailScreen,
    Categories: CategoriesScreen,
    ArchivedProducts: ArchivedProductsScreen,
  },
  aboveTabs: { ProductForm: ProductFormScreen, StockAdjust: StockAdjustScreen },
};
