import { useLocalization } from '@/i18n/useLocalization';
import type { Device } from '@/services/devices/listDevices';
import { RowGroup } from '@/ui/RowGroup';
import { Sheet } from '@/ui/sheets/Sheet';

import { DeviceRow } from './DeviceRow';

interface RecipientSheetProps {
  devices: Device[];
  onSelect: (deviceId: string) => unknown;
  onClose: () => void;
}

export function RecipientSheet({ devices, onSelect, onClose }: RecipientSheetProps) {
  const { t } = useLocalization();
  return (
    <Sheet title={t('sync.send.chooseRecipient')} onClose={onClose}>
      <RowGroup>
        {devices.map((device) => (
          <DeviceRow key={device.id} device={device} onPress={() => onSelect(device.id)} />
        ))}
      </RowGroup>
    </Sheet>
  );
}
