import Pencil from 'lucide-react-native/icons/pencil';
import { useState } from 'react';

import { useServiceQuery } from '@/components/data/useServiceQuery';
import { TaskProgress } from '@/components/TaskProgress';
import { TransferSender } from '@/components/transfer/TransferSender';
import { useLocalization } from '@/i18n/useLocalization';
import { listDevices } from '@/services/devices/listDevices';
import { formatDeviceName } from '@/services/sync/formatDeviceName';
import { Button } from '@/ui/Button';
import { NavigationRow } from '@/ui/NavigationRow';
import { RowGroup } from '@/ui/RowGroup';

import { RenameDeviceSheet } from './RenameDeviceSheet';
import type { StaffCopy } from './useStaffCopy';

export function StaffCopySender({ deviceId, staffCopy }: { deviceId: string; staffCopy: StaffCopy }) {
  const { t } = useLocalization();
  const { task, content, prepareCopy } = staffCopy;
  const device = useServiceQuery(listDevices).data?.find((candidate) => candidate.id === deviceId);
  const [isRenaming, setIsRenaming] = useState(false);
  return (
    <>
      {task.isRunning && <TaskProgress label={t('sync.preparing')} task={task} />}
      {!task.isRunning && !content && (
        <Button label={t('sync.invite.prepareData')} onPress={() => prepareCopy(deviceId)} />
      )}
      {content && <TransferSender {...content} />}
      {device && (
        <RowGroup>
          <NavigationRow
            icon={Pencil}
            tone="blue"
            title={t('sync.devices.name')}
            subtitle={formatDeviceName(device, t)}
            onPress={() => setIsRenaming(true)}
          />
        </RowGroup>
      )}
      {device && isRenaming && <RenameDeviceSheet device={device} onClose={() => setIsRenaming(false)} />}
    </>
  );
}
