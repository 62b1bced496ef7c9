import { useIsOwner } from '@/components/contexts';
import { useServiceQuery } from '@/components/data/useServiceQuery';
import { useLocalization } from '@/i18n/useLocalization';
import { hasSeveralDrawers, type ShiftHeader } from '@/services/shifts/shiftHeader';
import { formatDeviceName } from '@/services/sync/formatDeviceName';

/** Returns a function that names a shift's phone, or returns null when all visible shifts share one drawer. */
export function useShiftDeviceName(): (shift: ShiftHeader) => string | null {
  const { t } = useLocalization();
  const isOwner = useIsOwner();
  const { data: isDeviceAmbiguous } = useServiceQuery(hasSeveralDrawers);
  return ({ deviceId, deviceName }) =>
    isOwner && isDeviceAmbiguous ? formatDeviceName({ id: deviceId, name: deviceName }, t) : null;
}
