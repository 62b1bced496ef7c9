import type { FeatureScreens } from '@/components/navigation/Routes';

export const backupScreens: FeatureScreens = { insideTabs: {}, aboveTabs: {} };
