import { useNavigation } from '@react-navigation/native';
import Pencil from 'lucide-react-native/icons/pencil';
import QrCode from 'lucide-react-native/icons/qr-code';
import Trash from 'lucide-react-native/icons/trash';

import { useCommand } from '@/components/data/useCommand';
import { useLocalization } from '@/i18n/useLocalization';
import type { Device } from '@/services/devices/listDevices';
import { removeDevice } from '@/services/devices/removeDevice';
import { formatDeviceName } from '@/services/sync/formatDeviceName';
import { Notice } from '@/ui/Notice';
import { ConfirmSheet } from '@/ui/sheets/ConfirmSheet';
import { MenuSheet } from '@/ui/sheets/MenuSheet';

import { RenameDeviceSheet } from './RenameDeviceSheet';

export interface DeviceSheet {
  kind: 'menu' | 'rename' | 'remove';
  device: Device;
}

interface DeviceSheetsProps extends DeviceSheet {
  onChange: (sheet: DeviceSheet | null) => void;
}

export function DeviceSheets({ kind, device, onChange }: DeviceSheetsProps) {
  const { t } = useLocalization();
  const navigation = useNavigation();
  const runRemoval = useCommand(removeDevice);
  const name = formatDeviceName(device, t);
  const closeSheet = () => onChange(null);

  if (kind === 'rename') return <RenameDeviceSheet device={device} onClose={closeSheet} />;
  if (kind === 'remove') {
    return (
      <ConfirmSheet
        title={t('sync.devices.removeTitle', { name })}
        message={t('sync.devices.removeMessage')}
        confirmLabel={t('sync.devices.remove')}
        isDestructive
        onConfirm={() => runRemoval({ deviceId: device.id })}
        onClose={closeSheet}
      >
        <Notice tone="yellow" message={t('sync.devices.removeWarning')} />
      </ConfirmSheet>
    );
  }
  return (
    <MenuSheet
      title={name}
      items={[
        {
          icon: Pencil,
          tone: 'blue',
          title: t('sync.devices.rename'),
          onPress: () => onChange({ kind: 'rename', device }),
        },
        !device.hasJoined && {
          icon: QrCode,
          tone: 'green',
          title: t('sync.devices.sendDataAgain'),
          onPress: () => navigation.navigate('InviteDevice', { deviceId: device.id }),
        },
        {
          icon: Trash,
          tone: 'red',
          title: t('sync.devices.remove'),
          onPress: () => onChange({ kind: 'remove', device }),
        },
      ]}
      onClose={closeSheet}
    />
  );
}
