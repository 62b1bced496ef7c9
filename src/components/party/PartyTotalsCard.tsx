import type { PartyType } from '@/domain/party';
import { useLocalization } from '@/i18n/useLocalization';
import type { PartyTotals } from '@/services/parties/getPartyTotals';
import { Card } from '@/ui/Card';
import { FittedText } from '@/ui/FittedText';
import { Text } from '@/ui/Text';
import { useIsShortScreen } from '@/ui/useIsShortScreen';

export function PartyTotalsCard({ partyType, totals }: { partyType: PartyType; totals: PartyTotals }) {
  const { t, formatMoney } = useLocalization();
  const isShortScreen = useIsShortScreen();
  const label = t(`customers.${partyType}.debtTotal`);
  const amountText = formatMoney(totals.debtTotal);
  const captionParts = [
    totals.debtCount > 0
      ? t(`customers.${partyType}.debtCount`, { count: totals.debtCount })
      : t('customers.nothingOwed'),
    totals.creditTotal > 0 && t(`customers.${partyType}.creditTotal`, { amount: totals.creditTotal }),
  ];
  const caption = captionParts.filter(Boolean).join(' · ');
  return (
    <Card accessible aria-label={`${label}: ${amountText}, ${caption}`}>
      <Text variant="secondary">{label}</Text>
      <FittedText variant={isShortScreen ? 'title' : 'amount'}>{amountText}</FittedText>
      <Text variant="secondary">{caption}</Text>
    </Card>
  );
}
