import { useLocalization } from '@/i18n/useLocalization';
import type { Party } from '@/services/parties/getParty';
import { useTheme, type Tone } from '@/ui/theme';

interface BalanceStatus {
  /** Says who owes whom, since amountText has no sign. */
  label: string;
  amountText: string;
  color: string;
  badge: { label: string; tone: Tone } | null;
}

export function useBalanceStatus({ partyType, balance, creditLimit }: Party): BalanceStatus {
  const { t, formatMoney } = useLocalization();
  const theme = useTheme();
  const amountText = formatMoney(Math.abs(balance));

  if (balance === 0) {
    return { label: t('customers.nothingOwed'), amountText, color: theme.secondaryText, badge: null };
  }
  if (balance < 0) {
    const label = t(`customers.${partyType}.inCredit`);
    return { label, amountText, color: theme.tones.green.text, badge: { label, tone: 'green' } };
  }
  const isOverLimit = creditLimit !== null && balance > creditLimit;
  return {
    label: t(`customers.${partyType}.inDebt`),
    amountText,
    color: theme.tones.red.text,
    badge: isOverLimit ? { label: t('customers.overLimit'), tone: 'red' } : null,
  };
}
