import { useNavigation } from '@react-navigation/native';
import QrCode from 'lucide-react-native/icons/qr-code';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import ScanLine from 'lucide-react-native/icons/scan-line';
import ShoppingBasket from 'lucide-react-native/icons/shopping-basket';
import Smartphone from 'lucide-react-native/icons/smartphone';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useState } from 'react';

import { useIsOwner } from '@/components/contexts';
import { ScreenFooter } from '@/components/screen/ScreenFooter';
import { useLocalization } from '@/i18n/useLocalization';
import type { Device } from '@/services/devices/listDevices';
import { Button } from '@/ui/Button';
import { EmptyState } from '@/ui/EmptyState';
import { Notice } from '@/ui/Notice';
import { RowGroup } from '@/ui/RowGroup';

import { ConflictList } from './ConflictList';
import { DeviceRow } from './DeviceRow';
import { RecipientSheet } from './RecipientSheet';

interface SyncStartProps {
  devices: Device[];
  onSend: (recipientDeviceId: string) => unknown;
  onReceive: () => void;
}

/** The owner's phone receives first, so that its reply has the reconciled stock. */
export function SyncStart({ devices, onSend, onReceive }: SyncStartProps) {
  const { t } = useLocalization();
  const navigation = useNavigation();
  const isOwner = useIsOwner();
  const [isChoosingRecipient, setIsChoosingRecipient] = useState(false);
  const thisDevice = devices.find((device) => device.isThisDevice);
  const peers = devices.filter((device) => !device.isThisDevice && !device.isArchived);
  const [firstPeer] = peers;
  const advice = t(thisDevice?.isOwner ? 'sync.start.ownerAdvice' : 'sync.start.staffAdvice');

  return (
    <>
      <EmptyState
        icon={RefreshCw}
        accentIcons={[QrCode, Smartphone, ShoppingBasket]}
        title={t(firstPeer ? 'sync.start.title' : 'sync.start.emptyTitle')}
        message={firstPeer ? advice : t('sync.start.emptyMessage')}
      >
        {thisDevice?.isArchived === 1 && <Notice tone="yellow" message={t('sync.start.removedNotice')} />}
        {isOwner && <ConflictList />}
        <RowGroup>
          {peers.map((device) => (
            <DeviceRow key={device.id} device={device} />
          ))}
        </RowGroup>
      </EmptyState>
      <ScreenFooter>
        {firstPeer && (
          <Button
            variant={thisDevice?.isOwner ? 'secondary' : 'primary'}
            icon={QrCode}
            label={t('sync.send.title')}
            onPress={() => (peers.length === 1 ? onSend(firstPeer.id) : setIsChoosingRecipient(true))}
          />
        )}
        {!firstPeer && isOwner && (
          <Button
            icon={UserPlus}
            label={t('settings.inviteDevice')}
            onPress={() => navigation.navigate('InviteDevice')}
          />
        )}
        <Button
          variant={firstPeer && thisDevice?.isOwner ? 'primary' : 'secondary'}
          icon={ScanLine}
          label={t('sync.receive.title')}
          onPress={onReceive}
        />
      </ScreenFooter>
      {isChoosingRecipient && (
        <RecipientSheet devices={peers} onSelect={onSend} onClose={() => setIsChoosingRecipient(false)} />
      )}
    </>
  );
}
