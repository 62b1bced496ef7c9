import BadgeCheck from 'lucide-react-native/icons/badge-check';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { useState } from 'react';

import { useSession } from '@/components/contexts';
import { UpgradeSheet } from '@/components/UpgradeSheet';
import { useLocalization } from '@/i18n/useLocalization';
import { NavigationRow } from '@/ui/NavigationRow';
import { RowGroup } from '@/ui/RowGroup';

export function ProSection() {
  const { t } = useLocalization();
  const { isPro } = useSession();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <RowGroup>
        <NavigationRow
          icon={isPro ? BadgeCheck : Sparkles}
          tone={isPro ? 'green' : 'yellow'}
          title={t(isPro ? 'license.active' : 'license.upgrade')}
          subtitle={t('license.summary')}
          onPress={() => setIsSheetOpen(true)}
        />
      </RowGroup>
      {isSheetOpen && <UpgradeSheet reason="general" onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
