import { useNavigation } from '@react-navigation/native';

import { useCommand } from '@/components/data/useCommand';
import { FormScreen } from '@/components/form/FormScreen';
import { NoteField } from '@/components/form/NoteField';
import { ShiftRequiredNotice } from '@/components/shift/ShiftRequiredNotice';
import { useLocalization } from '@/i18n/useLocalization';
import type { SaleDetail } from '@/services/sales/getSaleDetail';
import { refundSale } from '@/services/sales/refundSale';
import { Chip } from '@/ui/Chip';
import { RowGroup } from '@/ui/RowGroup';
import { SectionTitle } from '@/ui/SectionTitle';
import { SwitchRow } from '@/ui/SwitchRow';
import { useToast } from '@/ui/useToast';

import { RefundLineRow } from './RefundLineRow';
import { RefundMethodFields } from './RefundMethodFields';
import { useRefundForm } from './useRefundForm';

export function RefundForm({ sale }: { sale: SaleDetail }) {
  const { t, formatMoney } = useLocalization();
  const navigation = useNavigation();
  const showToast = useToast();
  const saveRefund = useCommand(refundSale);
  const { form, selections, paymentAmount, setQuantity, selectAllLines } = useRefundForm(sale);
  const { lines, method, isRestocked, customerId } = form.values;

  function submitRefund() {
    if (lines.length === 0) return showToast(t('sales.refund.nothingSelected'));
    return form.submitForm(async (refund) => {
      await saveRefund(refund);
      showToast(`${t(`sales.repayment.${method}`)}: ${formatMoney(paymentAmount)}`);
      navigation.goBack();
    });
  }

  return (
    <FormScreen
      title={t('common.documentTypes.refund')}
      form={form}
      submitLabel={t('sales.refund.submit', { amount: paymentAmount })}
      onSubmit={submitRefund}
    >
      <ShiftRequiredNotice message={t('sales.refund.shiftRequired')} />
      <SectionTitle title={t('sales.refund.lines')}>
        {selections.length > 1 && <Chip label={t('sales.refund.selectAll')} onPress={selectAllLines} />}
      </SectionTitle>
      <RowGroup>
        {selections.map((selection) => (
          <RefundLineRow
            key={selection.line.lineNumber}
            {...selection}
            onChange={(quantity) => setQuantity(selection.line.lineNumber, quantity)}
          />
        ))}
      </RowGroup>
      {selections.some(({ line }) => line.productId !== null) && (
        <RowGroup>
          <SwitchRow
            title={t('sales.refund.restock')}
            subtitle={t(isRestocked ? 'sales.refund.restockHint' : 'sales.refund.lossHint')}
            {...form.getFieldProps('isRestocked')}
          />
        </RowGroup>
      )}
      <RefundMethodFields
        value={{ method, customerId }}
        canChangeCustomer={sale.customerId === null}
        onChange={(value) => form.updateValues((draft) => void Object.assign(draft, value))}
      />
      <NoteField {...form.getFieldProps('note')} />
    </FormScreen>
  );
}
