import type { FeatureScreens } from '@/components/navigation/Routes';

export const shiftScreens: FeatureScreens = { insideTabs: {}, aboveTabs: {} };
