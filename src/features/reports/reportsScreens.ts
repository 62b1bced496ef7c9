import type { FeatureScreens } from '@/components/navigation/Routes';

import { ReportsScreen } from './ReportsScreen';

export const reportsScreens: FeatureScreens = { insideTabs: { Reports: ReportsScreen }, aboveTabs: {} };
