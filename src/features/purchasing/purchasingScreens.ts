import type { FeatureScreens } from '@/components/navigation/Routes';

export const purchasingScreens: FeatureScreens = { insideTabs: {}, aboveTabs: {} };
