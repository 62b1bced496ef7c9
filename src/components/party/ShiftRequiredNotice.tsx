import { useState } from 'react';

import { useLocalization } from '@/i18n/useLocalization';
import { Notice } from '@/ui/Notice';

import { OpenShiftSheet } from '../shift/OpenShiftSheet';

/** Opens a shift in place, so that the typed input is kept. */
export function ShiftRequiredNotice() {
  const { t } = useLocalization();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <Notice
        tone="yellow"
        message={t('customers.payment.shiftRequired')}
        action={{ label: t('shift.open'), onPress: () => setIsSheetOpen(true) }}
      />
      {isSheetOpen && <OpenShiftSheet onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
