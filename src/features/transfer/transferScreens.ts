import type { FeatureScreens } from '@/components/navigation/Routes';

export const transferScreens: FeatureScreens = { insideTabs: {}, aboveTabs: {} };
