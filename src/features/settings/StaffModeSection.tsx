import LockOpen from 'lucide-react-native/icons/lock-open';
import { useState } from 'react';

import { useCommand } from '@/components/data/useCommand';
import { TextSheet } from '@/components/form/TextSheet';
import { nameSchema } from '@/domain/inputSchemas';
import { useLocalization } from '@/i18n/useLocalization';
import { exitStaffMode } from '@/services/session/ownerPin';
import { Button } from '@/ui/Button';
import { NavigationRow } from '@/ui/NavigationRow';
import { RowGroup } from '@/ui/RowGroup';

import { PinSheet } from './PinSheet';

/** Returns the owner's phone from staff mode to the owner role. */
export function StaffModeSection() {
  const { t } = useLocalization();
  const unlockPhone = useCommand(exitStaffMode);
  const [openSheet, setOpenSheet] = useState<'pin' | 'recoveryCode' | null>(null);
  const closeSheet = () => setOpenSheet(null);
  return (
    <>
      <RowGroup>
        <NavigationRow
          icon={LockOpen}
          tone="yellow"
          title={t('settings.pin.unlock')}
          subtitle={t('settings.pin.staffModeActive')}
          onPress={() => setOpenSheet('pin')}
        />
      </RowGroup>
      {openSheet === 'pin' && (
        <PinSheet
          title={t('settings.pin.title')}
          onSubmit={unlockPhone}
          onClose={closeSheet}
          footer={
            <Button
              variant="text"
              label={t('settings.pin.forgot')}
              onPress={() => setOpenSheet('recoveryCode')}
            />
          }
        />
      )}
      {openSheet === 'recoveryCode' && (
        <TextSheet
          title={t('settings.pin.forgot')}
          label={t('settings.pin.recoveryCode')}
          submitLabel={t('settings.pin.unlock')}
          schema={nameSchema}
          initialValue=""
          onSubmit={unlockPhone}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
