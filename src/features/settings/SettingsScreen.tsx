import { useIsOwner } from '@/components/contexts';
import { Screen } from '@/components/screen/Screen';
import { useLocalization } from '@/i18n/useLocalization';
import { ScrollContent } from '@/ui/ScrollContent';

import { BusinessSection } from './BusinessSection';
import { CounterSection } from './CounterSection';
import { DataSection } from './DataSection';
import { PhoneSection } from './PhoneSection';
import { ProSection } from './ProSection';
import { StaffSection } from './StaffSection';

export function SettingsScreen() {
  const { t } = useLocalization();
  const isOwner = useIsOwner();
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
        <StaffSection />
        <PhoneSection />
      </ScrollContent>
    </Screen>
  );
}
