import type { FeatureScreens } from '@/components/navigation/Routes';

export const salesScreens: FeatureScreens = { insideTabs: {}, aboveTabs: {} };
