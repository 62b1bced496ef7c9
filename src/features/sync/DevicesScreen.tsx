import { partition } from 'es-toolkit/array';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useState } from 'react';

import { useIsOwner } from '@/components/contexts';
import { QueryView } from '@/components/data/QueryView';
import { useServiceQuery } from '@/components/data/useServiceQuery';
import type { ScreenProps } from '@/components/navigation/Routes';
import { Screen } from '@/components/screen/Screen';
import { ScreenFooter } from '@/components/screen/ScreenFooter';
import { useLocalization } from '@/i18n/useLocalization';
import { listDevices, type Device } from '@/services/devices/listDevices';
import { Button } from '@/ui/Button';
import { RowGroup } from '@/ui/RowGroup';
import { ScrollContent } from '@/ui/ScrollContent';
import { Text } from '@/ui/Text';

import { DeviceRow } from './DeviceRow';
import { DeviceSheets, type DeviceSheet } from './DeviceSheets';

export function DevicesScreen({ navigation }: ScreenProps<'Devices'>) {
  const { t } = useLocalization();
  const isOwner = useIsOwner();
  const devicesQuery = useServiceQuery(listDevices);
  const [sheet, setSheet] = useState<DeviceSheet | null>(null);

  function renderDevice(device: Device) {
    const isEditable = !device.isArchived && (isOwner || device.isThisDevice);
    const openSheet = () => setSheet({ kind: device.isThisDevice ? 'rename' : 'menu', device });
    return <DeviceRow key={device.id} device={device} onPress={isEditable ? openSheet : undefined} />;
  }

  return (
    <Screen title={t('settings.devices')}>
      <QueryView query={devicesQuery}>
        {(devices) => {
          const [activeDevices, removedDevices] = partition(devices, (device) => !device.isArchived);
          return (
            <ScrollContent>
              <RowGroup>{activeDevices.map(renderDevice)}</RowGroup>
              <Text variant="secondary">
                {t(isOwner ? 'sync.devices.ownerHint' : 'sync.devices.staffHint')}
              </Text>
              <RowGroup>{removedDevices.map(renderDevice)}</RowGroup>
            </ScrollContent>
          );
        }}
      </QueryView>
      <ScreenFooter>
        {isOwner ? (
          <Button
            icon={UserPlus}
            label={t('settings.inviteDevice')}
            onPress={() => navigation.navigate('InviteDevice')}
          />
        ) : (
          <Button
            icon={RefreshCw}
            label={t('sync.devices.syncNow')}
            onPress={() => navigation.navigate('Sync')}
          />
        )}
      </ScreenFooter>
      {sheet && <DeviceSheets {...sheet} onChange={setSheet} />}
    </Screen>
  );
}
