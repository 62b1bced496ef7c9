import History from 'lucide-react-native/icons/history';
import { useState } from 'react';

import { QueryView } from '@/components/data/QueryView';
import { useServiceQuery } from '@/components/data/useServiceQuery';
import type { ScreenProps } from '@/components/navigation/Routes';
import { Screen } from '@/components/screen/Screen';
import { ScreenFooter } from '@/components/screen/ScreenFooter';
import { useLocalization } from '@/i18n/useLocalization';
import { findOpenShiftSummary } from '@/services/shifts/findOpenShiftSummary';
import type { ShiftSummary } from '@/services/shifts/getShiftSummary';
import { Button } from '@/ui/Button';
import { IconButton } from '@/ui/IconButton';

import { CountCashSheet } from './CountCashSheet';
import { NoShiftState } from './NoShiftState';
import { OpenShiftContent } from './OpenShiftContent';

export function ShiftScreen({ navigation }: ScreenProps<'Shift'>) {
  const { t } = useLocalization();
  const summaryQuery = useServiceQuery(findOpenShiftSummary);
  const [closingShift, setClosingShift] = useState<ShiftSummary | null>(null);
  return (
    <Screen
      title={t('shift.title')}
      actions={
        <IconButton
          icon={History}
          label={t('shift.history')}
          onPress={() => navigation.navigate('ShiftHistory')}
        />
      }
    >
      <QueryView query={summaryQuery}>
        {(summary) =>
          summary ? (
            <>
              <OpenShiftContent summary={summary} />
              <ScreenFooter>
                <Button label={t('shift.close')} onPress={() => setClosingShift(summary)} />
              </ScreenFooter>
            </>
          ) : (
            !closingShift && <NoShiftState />
          )
        }
      </QueryView>
      {closingShift && (
        <CountCashSheet
          expectedCash={closingShift.expectedCash}
          onShiftClosed={() =>
            navigation.replace('ShiftSummary', { shiftId: closingShift.id, isJustClosed: true })
          }
          onClose={() => setClosingShift(null)}
        />
      )}
    </Screen>
  );
}
