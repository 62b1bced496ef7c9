import { findOpenShift } from '@/services/shifts/currentShift';

import { useServiceQuery } from '../data/useServiceQuery';

/** False while the shift is loading; the services check it again. */
export function useIsShiftClosed(): boolean {
  return useServiceQuery(findOpenShift).data === null;
}
