import { useNavigation } from '@react-navigation/native';
import Banknote from 'lucide-react-native/icons/banknote';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import Weight from 'lucide-react-native/icons/weight';
import { useState } from 'react';

import { useBusiness } from '@/components/contexts';
import { useCommand } from '@/components/data/useCommand';
import { listCashRoundingSteps } from '@/domain/currency';
import { roundToStep } from '@/domain/money';
import { useLocalization } from '@/i18n/useLocalization';
import { updateBusiness } from '@/services/business/updateBusiness';
import { NavigationRow } from '@/ui/NavigationRow';
import { RowGroup } from '@/ui/RowGroup';
import { SectionTitle } from '@/ui/SectionTitle';
import { OptionSheet } from '@/ui/sheets/OptionSheet';

/** The example amount for a rounding step, in steps. */
const EXAMPLE_STEP_COUNT = 27.62;

export function CounterSection() {
  const { t, formatMoney } = useLocalization();
  const navigation = useNavigation();
  const business = useBusiness();
  const saveBusiness = useCommand(updateBusiness);
  const [isRoundingSheetOpen, setIsRoundingSheetOpen] = useState(false);

  function describeRoundingStep(step: number) {
    if (step === 1) return { value: step, label: t('settings.off') };
    const amount = Math.round(step * EXAMPLE_STEP_COUNT);
    return {
      value: step,
      label: formatMoney(step),
      description: t('settings.cashRoundingExample', { amount, roundedAmount: roundToStep(amount, step) }),
    };
  }

  return (
    <>
      <SectionTitle title={t('settings.sections.counter')} />
      <RowGroup>
        <NavigationRow
          icon={ReceiptText}
          tone="blue"
          title={t('settings.receipt')}
          onPress={() => navigation.navigate('ReceiptSettings')}
        />
        <NavigationRow
          icon={Banknote}
          tone="green"
          title={t('settings.cashRounding')}
          subtitle={describeRoundingStep(business.cashRoundingStep).label}
          onPress={() => setIsRoundingSheetOpen(true)}
        />
        <NavigationRow
          icon={Weight}
          tone="yellow"
          title={t('settings.scaleLabels')}
          onPress={() => navigation.navigate('ScaleLabelSettings')}
        />
      </RowGroup>
      {isRoundingSheetOpen && (
        <OptionSheet
          title={t('settings.cashRounding')}
          options={listCashRoundingSteps(business.currencyCode).map(describeRoundingStep)}
          value={business.cashRoundingStep}
          onChange={(cashRoundingStep) => saveBusiness({ cashRoundingStep })}
          onClose={() => setIsRoundingSheetOpen(false)}
        />
      )}
    </>
  );
}
