import { useCommand } from '@/components/data/useCommand';
import { TextSheet } from '@/components/form/TextSheet';
import { nameSchema } from '@/domain/inputSchemas';
import { useLocalization } from '@/i18n/useLocalization';
import type { Device } from '@/services/devices/listDevices';
import { renameDevice } from '@/services/devices/renameDevice';

export function RenameDeviceSheet({ device, onClose }: { device: Device; onClose: () => void }) {
  const { t } = useLocalization();
  const saveName = useCommand(renameDevice);
  return (
    <TextSheet
      title={t('sync.devices.rename')}
      label={t('sync.devices.name')}
      schema={nameSchema}
      initialValue={device.name}
      onSubmit={(name) => saveName({ deviceId: device.id, name })}
      onClose={onClose}
    />
  );
}
