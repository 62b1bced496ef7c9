import type { FeatureScreens } from '@/components/navigation/Routes';

export const alertsScreens: FeatureScreens = { insideTabs: {}, aboveTabs: {} };
