import { useIsOwner, useIsOwnerDevice } from '@/components/contexts';
import { Screen } from '@/components/screen/Screen';
import { useLocalization } from '@/i18n/useLocalization';
import { ScrollContent } from '@/ui/ScrollContent';

import { BusinessSection } from './BusinessSection';
import { CounterSection } from './CounterSection';
import { DataSection } from './DataSection';
import { PhoneSection } from './PhoneSection';
import { ProSection } from './ProSection';
import { StaffModeSection } from './StaffModeSection';
import { StaffSection } from './StaffSection';

export function SettingsScreen() {
  const { t } = useLocalization();
  const isOwner = useIsOwner();
  const isOwnerDevice = useIsOwnerDevice();
  return (
    <Screen title={t('common.tabs.Settings')} headerKind="tab">
      <ScrollContent>
        {isOwner && (
          <>
            <ProSection />
            <BusinessSection />
            <CounterSection />
            <DataSection />
          </>
        )}
        {!isOwner && isOwnerDevice && <StaffModeSection />}
        <StaffSection />
        <PhoneSection />
      </ScrollContent>
    </Screen>
  );
}
