import type { FeatureScreens } from '@/components/navigation/Routes';

import { ShiftHistoryScreen } from './ShiftHistoryScreen';
import { ShiftScreen } from './ShiftScreen';
import { ShiftSummaryScreen } from './ShiftSummaryScreen';

export const shiftScreens: FeatureScreens = {
  insideTabs: { Shift: ShiftScreen, ShiftHistory: ShiftHistoryScreen, ShiftSummary: ShiftSummaryScreen },
  aboveTabs: {},
};
