import { parseISO } from 'date-fns/parseISO';

import { useCurrentDate } from '@/components/contexts';
import { useLocalization } from '@/i18n/useLocalization';
import { Badge } from '@/ui/Badge';

/** Turns into a warning when the shift was left open overnight. */
export function OpenSinceBadge({ openedAt }: { openedAt: number }) {
  const { t, formatTime, formatShortDate } = useLocalization();
  const currentDate = useCurrentDate();
  const isFromToday = openedAt >= parseISO(currentDate).getTime();
  const start = isFromToday ? formatTime(openedAt) : formatShortDate(openedAt);
  return <Badge tone={isFromToday ? 'green' : 'yellow'} label={t('shift.openSince', { start })} />;
}
