import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState } from 'react';

import { useDependencies } from '@/components/contexts';
import { CurrencySheet } from '@/components/CurrencySheet';
import { useCommand } from '@/components/data/useCommand';
import { FormScreen } from '@/components/form/FormScreen';
import { useForm } from '@/components/form/useForm';
import { LanguageSheet } from '@/components/LanguageSheet';
import type { ScreenProps } from '@/components/navigation/Routes';
import { selectCurrency } from '@/domain/currency';
import { getCurrencyName } from '@/i18n/currencyLabels';
import { LANGUAGE_NAMES } from '@/i18n/languageNames';
import { useLocalization } from '@/i18n/useLocalization';
import { businessInputSchema, createBusiness } from '@/services/business/createBusiness';
import { setPendingImportFile } from '@/services/business/pendingImport';
import { NumberField } from '@/ui/fields/NumberField';
import { PickerField } from '@/ui/fields/PickerField';
import { TextField } from '@/ui/fields/TextField';

export function CreateBusinessScreen({ route }: ScreenProps<'CreateBusiness'>) {
  const { t, language } = useLocalization();
  const { deviceLocale } = useDependencies();
  const saveBusiness = useCommand(createBusiness);
  const saveImportFile = useCommand(setPendingImportFile);
  const [openSheet, setOpenSheet] = useState<'currency' | 'language' | null>(null);
  const closeSheet = () => setOpenSheet(null);
  const form = useForm(businessInputSchema, {
    name: '',
    currencyCode: selectCurrency(deviceLocale.getCurrencyCodes()),
    defaultVatRateBasisPoints: 0,
  });
  const currencyField = form.getFieldProps('currencyCode');
  const vatRateField = form.getFieldProps('defaultVatRateBasisPoints');

  async function submitBusiness() {
    await saveImportFile(route.params?.importFile ?? null);
    await form.submitForm(saveBusiness);
  }

  return (
    <FormScreen
      title={t('settings.createBusinessTitle')}
      form={form}
      submitLabel={t('settings.createBusiness')}
      onSubmit={submitBusiness}
    >
      <TextField
        label={t('settings.businessName')}
        placeholder={t('settings.businessNameExample')}
        autoCapitalize="words"
        autoFocus
        {...form.getFieldProps('name')}
      />
      <PickerField
        label={t('settings.currency')}
        valueText={`${getCurrencyName(currencyField.value, language)} · ${currencyField.value}`}
        icon={ChevronDown}
        onPress={() => setOpenSheet('currency')}
      />
      <PickerField
        label={t('settings.language')}
        valueText={LANGUAGE_NAMES[language]}
        icon={ChevronDown}
        onPress={() => setOpenSheet('language')}
      />
      <NumberField
        kind="percent"
        label={t('settings.defaultVatRate')}
        hint={t('settings.defaultVatRateHint')}
        {...vatRateField}
        onChange={(rate) => vatRateField.onChange(rate ?? 0)}
      />
      {openSheet === 'language' && <LanguageSheet onClose={closeSheet} />}
      {openSheet === 'currency' && (
        <CurrencySheet
          value={currencyField.value}
          onSelect={(currencyCode) => {
            currencyField.onChange(currencyCode);
            closeSheet();
          }}
          onClose={closeSheet}
        />
      )}
    </FormScreen>
  );
}
