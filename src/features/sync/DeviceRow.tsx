import Smartphone from 'lucide-react-native/icons/smartphone';
import Store from 'lucide-react-native/icons/store';

import type { Localization } from '@/i18n/createLocalization';
import { useLocalization } from '@/i18n/useLocalization';
import type { Device } from '@/services/devices/listDevices';
import { formatDeviceName } from '@/services/sync/formatDeviceName';
import { Badge } from '@/ui/Badge';
import { IconTile } from '@/ui/IconTile';
import { ListRow } from '@/ui/ListRow';

const ROLE_TONES = { owner: 'green', staff: 'blue', removed: 'neutral' } as const;

function getRoleName({ isArchived, isOwner }: Device): keyof typeof ROLE_TONES {
  if (isArchived) return 'removed';
  return isOwner ? 'owner' : 'staff';
}

function formatSyncStatus(device: Device, { t, formatRelativeDateTime }: Localization): string {
  if (device.isThisDevice) return t('sync.devices.thisPhone');
  if (device.lastSyncedAt !== null)
    return t('sync.devices.lastSync', { time: formatRelativeDateTime(device.lastSyncedAt) });
  return t(device.isReplaced ? 'sync.devices.replaced' : 'sync.devices.neverSynced');
}

export function DeviceRow({ device, onPress }: { device: Device; onPress?: () => unknown }) {
  const localization = useLocalization();
  const roleName = getRoleName(device);
  const title = formatDeviceName(device, localization.t);
  const roleLabel = localization.t(`sync.devices.roles.${roleName}`);
  const syncStatus = formatSyncStatus(device, localization);
  return (
    <ListRow
      leading={<IconTile icon={device.isOwner ? Store : Smartphone} tone={ROLE_TONES[roleName]} />}
      title={title}
      subtitle={syncStatus}
      detail={<Badge label={roleLabel} tone={ROLE_TONES[roleName]} />}
      label={[title, roleLabel, syncStatus].join(', ')}
      onPress={onPress}
    />
  );
}
