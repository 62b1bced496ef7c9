import { useCurrentDate } from '@/components/contexts';
import { countDaysBetween, type CalendarDate } from '@/domain/calendarDate';
import { getExpiryStatus, getStockStatus } from '@/domain/stockStatus';
import { useLocalization } from '@/i18n/useLocalization';
import type { ProductSummary } from '@/services/catalog/productSummary';
import type { Tone } from '@/ui/theme';

export const STATUS_TONES = { low: 'yellow', out: 'red', expiring: 'yellow', expired: 'red' } as const;

interface StatusLabel {
  label: string;
  tone: Tone;
}

export function useStatusLabels() {
  const { t, formatShortDate } = useLocalization();
  const currentDate = useCurrentDate();

  /** Returns null unless product is low or out. */
  function describeStock(product: ProductSummary): StatusLabel | null {
    const status = getStockStatus(product);
    if (!product.tracksStock || status === 'available') return null;
    return { label: t(`stock.badges.${status}`), tone: STATUS_TONES[status] };
  }

  function describeExpiry(expiryDate: CalendarDate): StatusLabel {
    const status = getExpiryStatus(expiryDate, currentDate);
    const tone = status === 'fresh' ? 'neutral' : STATUS_TONES[status];
    if (status !== 'expiring') {
      return { label: t(`stock.expiry.${status}`, { date: formatShortDate(expiryDate) }), tone };
    }
    const count = countDaysBetween(currentDate, expiryDate);
    return { label: count === 0 ? t('stock.expiry.today') : t('stock.expiry.inDays', { count }), tone };
  }

  return { describeStock, describeExpiry };
}
