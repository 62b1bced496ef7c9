import { useState } from 'react';

import { useLocalization } from '@/i18n/useLocalization';
import { findOpenShift } from '@/services/shifts/currentShift';
import { Notice } from '@/ui/Notice';

import { OpenShiftSheet } from './OpenShiftSheet';
import { useServiceQuery } from '../data/useServiceQuery';

/** Offers to open a shift without leaving the screen. Renders nothing while a shift is open. */
export function ShiftRequiredNotice({ message }: { message: string }) {
  const { t } = useLocalization();
  const { data: shift } = useServiceQuery(findOpenShift);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  if (shift !== null) return null;
  return (
    <>
      <Notice
        tone="yellow"
        message={message}
        action={{ label: t('shift.open'), onPress: () => setIsSheetOpen(true) }}
      />
      {isSheetOpen && <OpenShiftSheet onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
