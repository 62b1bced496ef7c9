import { useNavigation } from '@react-navigation/native';
import Coins from 'lucide-react-native/icons/coins';
import Percent from 'lucide-react-native/icons/percent';
import Store from 'lucide-react-native/icons/store';
import { useState } from 'react';

import { useBusiness, useSession } from '@/components/contexts';
import { CurrencySheet } from '@/components/CurrencySheet';
import { useCommand } from '@/components/data/useCommand';
import { TextSheet } from '@/components/form/TextSheet';
import type { CurrencyCode } from '@/domain/currency';
import { nameSchema } from '@/domain/inputSchemas';
import { getCurrencyName } from '@/i18n/currencyLabels';
import { useLocalization } from '@/i18n/useLocalization';
import { updateBusiness } from '@/services/business/updateBusiness';
import { NavigationRow } from '@/ui/NavigationRow';
import { RowGroup } from '@/ui/RowGroup';
import { SectionTitle } from '@/ui/SectionTitle';
import { ConfirmSheet } from '@/ui/sheets/ConfirmSheet';

export function BusinessSection() {
  const { t, language, formatPercent } = useLocalization();
  const navigation = useNavigation();
  const business = useBusiness();
  const { vatRates } = useSession();
  const saveBusiness = useCommand(updateBusiness);
  const [openSheet, setOpenSheet] = useState<'name' | 'currency' | null>(null);
  const [pendingCurrencyCode, setPendingCurrencyCode] = useState<CurrencyCode | null>(null);
  const closeSheet = () => setOpenSheet(null);

  function selectCurrency(currencyCode: CurrencyCode) {
    closeSheet();
    if (currencyCode !== business.currencyCode) setPendingCurrencyCode(currencyCode);
  }

  return (
    <>
      <SectionTitle title={t('settings.sections.business')} />
      <RowGroup>
        <NavigationRow
          icon={Store}
          tone="green"
          title={t('settings.businessName')}
          subtitle={business.name}
          onPress={() => setOpenSheet('name')}
        />
        <NavigationRow
          icon={Coins}
          tone="yellow"
          title={t('settings.currency')}
          subtitle={getCurrencyName(business.currencyCode, language)}
          onPress={() => setOpenSheet('currency')}
        />
        <NavigationRow
          icon={Percent}
          tone="purple"
          title={t('settings.vatRates')}
          subtitle={vatRates.map(formatPercent).join(' · ')}
          onPress={() => navigation.navigate('VatRates')}
        />
      </RowGroup>
      {openSheet === 'name' && (
        <TextSheet
          title={t('settings.businessName')}
          label={t('common.name')}
          schema={nameSchema}
          initialValue={business.name}
          onSubmit={(name) => saveBusiness({ name })}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'currency' && (
        <CurrencySheet value={business.currencyCode} onSelect={selectCurrency} onClose={closeSheet} />
      )}
      {pendingCurrencyCode && (
        <ConfirmSheet
          title={t('settings.currency')}
          message={t('settings.changeCurrencyMessage', {
            currencyName: getCurrencyName(pendingCurrencyCode, language),
          })}
          confirmLabel={t('settings.changeCurrency')}
          onConfirm={() => saveBusiness({ currencyCode: pendingCurrencyCode })}
          onClose={() => setPendingCurrencyCode(null)}
        />
      )}
    </>
  );
}
