import type { CalendarDate } from '@/domain/calendarDate';
import type { Money } from '@/domain/money';
import type { Quantity, Unit } from '@/domain/quantity';
import type { Localization } from '@/i18n/createLocalization';

/** Returns, for example, "24 × €0.41", with "Expires 3 Mar" on a second line. */
export function formatDeliveryLine(
  { t, formatQuantity, formatMoney, formatShortDate }: Localization,
  line: { quantity: Quantity; unit: Unit; unitCost: Money; expiryDate: CalendarDate | null },
): string {
  const costText = `${formatQuantity(line.quantity, line.unit)} × ${formatMoney(line.unitCost)}`;
  if (line.expiryDate === null) return costText;
  return `${costText}\n${t('purchasing.line.expires', { date: formatShortDate(line.expiryDate) })}`;
}
