import { useState } from 'react';

import { useLocalization } from '@/i18n/useLocalization';
import { Notice } from '@/ui/Notice';

import { OpenShiftSheet } from './OpenShiftSheet';
import { useIsShiftClosed } from './useIsShiftClosed';

/** Offers to open a shift without leaving the screen. Renders nothing while a shift is open. */
export function ShiftRequiredNotice({ message }: { message: string }) {
  const { t } = useLocalization();
  const isShiftClosed = useIsShiftClosed();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  if (!isShiftClosed) return null;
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
