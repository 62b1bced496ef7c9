import { useNavigation } from '@react-navigation/native';

import { useBusiness } from '@/components/contexts';
import { useCommand } from '@/components/data/useCommand';
import { useServiceQuery } from '@/components/data/useServiceQuery';
import { FormScreen } from '@/components/form/FormScreen';
import { useForm } from '@/components/form/useForm';
import { PaperWidthControl } from '@/components/receipt/PaperWidthControl';
import { ReceiptPreview } from '@/components/receipt/ReceiptPreview';
import { PendingScreen } from '@/components/screen/PendingScreen';
import { useLocalization } from '@/i18n/useLocalization';
import { buildReceipt } from '@/services/receipts/buildReceipt';
import {
  getPaperWidth,
  receiptSettingsSchema,
  updateReceiptSettings,
  type PaperWidthMm,
} from '@/services/receipts/receiptSettings';
import { TextField } from '@/ui/fields/TextField';
import { SectionTitle } from '@/ui/SectionTitle';

import { buildSampleSale } from './buildSampleSale';

function ReceiptSettingsForm({ paperWidthMm }: { paperWidthMm: PaperWidthMm }) {
  const localization = useLocalization();
  const { t } = localization;
  const navigation = useNavigation();
  const business = useBusiness();
  const saveSettings = useCommand(updateReceiptSettings);
  const { receiptHeader, receiptFooter } = business;
  const form = useForm(receiptSettingsSchema, { receiptHeader, receiptFooter, paperWidthMm });
  const sampleSale = buildSampleSale(business, t('sales.settings.sampleProduct'));

  function submitSettings() {
    return form.submitForm(async (settings) => {
      await saveSettings(settings);
      navigation.goBack();
    });
  }

  return (
    <FormScreen
      title={t('sales.receipt')}
      form={form}
      submitLabel={t('common.save')}
      onSubmit={submitSettings}
    >
      <TextField
        label={t('sales.settings.header')}
        placeholder={t('sales.settings.headerExample')}
        multiline
        {...form.getFieldProps('receiptHeader')}
      />
      <TextField
        label={t('sales.settings.footer')}
        placeholder={t('sales.settings.footerExample')}
        multiline
        {...form.getFieldProps('receiptFooter')}
      />
      <PaperWidthControl {...form.getFieldProps('paperWidthMm')} />
      <SectionTitle title={t('sales.settings.preview')} />
      <ReceiptPreview receipt={buildReceipt(sampleSale, { ...business, ...form.values }, localization)} />
    </FormScreen>
  );
}

export function ReceiptSettingsScreen() {
  const { t } = useLocalization();
  const paperWidthQuery = useServiceQuery(getPaperWidth);
  if (paperWidthQuery.data) return <ReceiptSettingsForm paperWidthMm={paperWidthQuery.data} />;
  return <PendingScreen title={t('sales.receipt')} headerKind="close" query={paperWidthQuery} />;
}
