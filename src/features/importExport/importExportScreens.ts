import type { FeatureScreens } from '@/components/navigation/Routes';

export const importExportScreens: FeatureScreens = { insideTabs: {}, aboveTabs: {} };
