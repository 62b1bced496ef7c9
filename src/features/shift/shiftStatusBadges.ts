import type { Money } from '@/domain/money';
import type { Localization } from '@/i18n/createLocalization';
import type { ShiftHeader } from '@/services/shifts/shiftHeader';
import type { Tone } from '@/ui/theme';

interface BadgeContent {
  label: string;
  tone: Tone;
}

/** difference is counted − expected cash. */
export function describeDifference(difference: Money, t: Localization['t']): BadgeContent {
  if (difference < 0) return { tone: 'red', label: t('shift.short', { amount: -difference }) };
  if (difference > 0) return { tone: 'yellow', label: t('shift.over', { amount: difference }) };
  return { tone: 'green', label: t('shift.exact') };
}

export function describeShiftStatus({ status, difference }: ShiftHeader, t: Localization['t']): BadgeContent {
  if (difference !== null) return describeDifference(difference, t);
  if (status === 'notCounted') return { tone: 'neutral', label: t('shift.status.notCounted') };
  return { tone: 'blue', label: t('shift.status.open') };
}
