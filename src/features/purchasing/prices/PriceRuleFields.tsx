import { FieldRow } from '@/components/form/FieldRow';
import { listCashRoundingSteps } from '@/domain/currency';
import { parseInput } from '@/domain/parseInput';
import { useLocalization } from '@/i18n/useLocalization';
import { marginSchema } from '@/services/pricing/priceChangeInputSchema';
import { NumberField } from '@/ui/fields/NumberField';
import { SelectField } from '@/ui/fields/SelectField';

import { PRICE_METHODS, type PriceMethod, type PriceRuleForm } from './priceRuleForm';

const METHOD_NAMES = Object.keys(PRICE_METHODS) as PriceMethod[];

interface PriceRuleFieldsProps {
  form: PriceRuleForm;
  onChange: (form: PriceRuleForm) => void;
}

export function PriceRuleFields({ form, onChange }: PriceRuleFieldsProps) {
  const { t, currencyCode, formatMoney } = useLocalization();
  const { type, numberKind } = PRICE_METHODS[form.method];

  function changeValue(value: number | null) {
    onChange({
      ...form,
      value: type === 'margin' && value !== null ? parseInput(marginSchema, value) : value,
    });
  }

  return (
    <>
      <SelectField
        label={t('purchasing.prices.method')}
        options={METHOD_NAMES.map((method) => ({
          value: method,
          label: t(`purchasing.prices.methods.${method}`),
        }))}
        value={form.method}
        onChange={(method) =>
          onChange({ ...form, method, value: PRICE_METHODS[method].type === type ? form.value : null })
        }
      />
      <FieldRow>
        <NumberField
          label={t(`purchasing.prices.values.${type}`)}
          kind={numberKind}
          value={form.value}
          placeholder={t('purchasing.prices.valuePlaceholder')}
          onChange={changeValue}
        />
        <SelectField
          label={t('purchasing.prices.rounding')}
          options={listCashRoundingSteps(currencyCode).map((step) => ({
            value: step,
            label: formatMoney(step),
          }))}
          value={form.roundingStep}
          onChange={(roundingStep) => onChange({ ...form, roundingStep })}
        />
      </FieldRow>
    </>
  );
}
