import type { FeatureScreens } from '@/components/navigation/Routes';

export const syncScreens: FeatureScreens = { insideTabs: {}, aboveTabs: {} };
