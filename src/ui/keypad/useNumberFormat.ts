import { getMaximumTypedAmount } from '@/domain/currency';
import { formatDecimalText, trimFractionZeros } from '@/domain/decimalText';
import { MAXIMUM_QUANTITY } from '@/domain/inputSchemas';
import { QUANTITY_EXPONENT, type Unit } from '@/domain/quantity';
import { BASIS_POINTS_PER_UNIT, PERCENT_EXPONENT } from '@/domain/vat';
import { useLocalization } from '@/i18n/useLocalization';

const MAXIMUM_INTEGER = 9999;

/** Selects the scale of a typed number: minor units, basis points, ones, or thousandths of a unit. */
export type NumberKind = 'money' | 'percent' | 'integer' | Unit;

export function useNumberFormat(kind: NumberKind) {
  const {
    currencyCode,
    currencyExponent,
    formatMoneyText,
    formatPercentText,
    formatNumberText,
    formatQuantityText,
  } = useLocalization();

  function getScale() {
    if (kind === 'money')
      return {
        exponent: currencyExponent,
        maximumValue: getMaximumTypedAmount(currencyCode),
        formatText: formatMoneyText,
      };
    if (kind === 'percent')
      return {
        exponent: PERCENT_EXPONENT,
        maximumValue: BASIS_POINTS_PER_UNIT,
        formatText: formatPercentText,
      };
    if (kind === 'integer')
      return { exponent: 0, maximumValue: MAXIMUM_INTEGER, formatText: formatNumberText };
    return {
      exponent: QUANTITY_EXPONENT,
      maximumValue: MAXIMUM_QUANTITY,
      formatText: (text: string) => formatQuantityText(text, kind),
    };
  }

  const scale = getScale();

  function toDecimalText(value: number): string {
    const text = formatDecimalText(value, scale.exponent);
    return kind === 'money' ? text : trimFractionZeros(text);
  }

  return { ...scale, toDecimalText, formatValue: (value: number) => scale.formatText(toDecimalText(value)) };
}
