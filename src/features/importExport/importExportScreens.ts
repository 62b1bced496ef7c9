import type { FeatureScreens } from '@/components/navigation/Routes';

import { ImportExportScreen } from './ImportExportScreen';
import { ImportScreen } from './ImportScreen';

export const importExportScreens: FeatureScreens = {
  insideTabs: { ImportExport: ImportExportScreen },
  aboveTabs: { Import: ImportScreen },
};
