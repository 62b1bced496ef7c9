import type { FeatureScreens } from '@/components/navigation/Routes';

import { SellScreen } from './SellScreen';

export const sellScreens: FeatureScreens = { insideTabs: { Sell: SellScreen }, aboveTabs: {} };
