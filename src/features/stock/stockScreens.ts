import type { FeatureScreens } from '@/components/navigation/Routes';

import { StockScreen } from './StockScreen';

export const stockScreens: FeatureScreens = { insideTabs: { Stock: StockScreen }, aboveTabs: {} };
