import { groupBy, uniq } from 'es-toolkit/array';

import {
  addCalendarDays,
  countDaysBetween,
  MILLISECONDS_PER_MINUTE,
  type CalendarDate,
} from '@/domain/calendarDate';
import { EXPIRY_WARNING_DAY_COUNT } from '@/domain/stockStatus';
import type { Localization } from '@/i18n/createLocalization';
import type { Clock } from '@/platform/Clock';
import type { ScheduledNotification } from '@/platform/Notifications';

import {
  groupProductsByExpiryDate,
  groupProductsByStockLevel,
  mergeProductGroups,
  type ProductGroup,
} from './alertSubjects';
import { getCurrentDate } from '../getCurrentDate';
import type { ServiceContext } from '../ServiceContext';

/** With the low-stock alert, this stays below the 64 pending notifications that iOS keeps. */
const MAXIMUM_EXPIRY_DIGEST_COUNT = 59;

type Translate = Localization['t'];

/** Returns 09:00 on date in the device's time zone. */
function getDeliveryTime(clock: Clock, date: CalendarDate): number {
  const utcTime = Date.parse(`${date}T09:00:00Z`);
  const subtractOffsetAt = (epochMs: number) =>
    utcTime - clock.getUtcOffsetMinutes(epochMs) * MILLISECONDS_PER_MINUTE;
  // The second pass corrects the offset on the day of a daylight-saving change.
  return subtractOffsetAt(subtractOffsetAt(utcTime));
}

function formatBody(
  t: Translate,
  groups: Partial<Record<'expiresToday' | 'expiresSoon' | 'low' | 'out', ProductGroup>>,
): string {
  const lines = (['expiresToday', 'expiresSoon', 'low', 'out'] as const).flatMap((subject) => {
    const group = groups[subject];
    if (!group?.productCount) return [];
    const names = group.names.join(t('alerts.nameSeparator') + ' ');
    const unnamedCount = group.productCount - group.names.length;
    return t(`alerts.${subject}`, {
      names: unnamedCount > 0 ? t('alerts.namesAndMore', { names, unnamedCount }) : names,
    });
  });
  return lines.join('\n');
}

async function planExpiryDigests(
  context: ServiceContext,
  t: Translate,
  firstDate: CalendarDate,
): Promise<ScheduledNotification[]> {
  const groups = await groupProductsByExpiryDate(
    context,
    MAXIMUM_EXPIRY_DIGEST_COUNT + EXPIRY_WARNING_DAY_COUNT + 1,
  );
  const expiryDates = Object.keys(groups).filter((expiryDate) => expiryDate >= firstDate);
  // A batch that is already within the notice period gets its notice on the next morning.
  const expiryDatesByNoticeDate = groupBy(
    expiryDates.filter((expiryDate) => expiryDate > firstDate),
    (expiryDate) =>
      addCalendarDays(
        expiryDate,
        -Math.min(EXPIRY_WARNING_DAY_COUNT, countDaysBetween(firstDate, expiryDate)),
      ),
  );
  const alertDates = uniq([...Object.keys(expiryDatesByNoticeDate), ...expiryDates]).sort();

  return alertDates.slice(0, MAXIMUM_EXPIRY_DIGEST_COUNT).map((date) => {
    // The latest date is named first, because earlier dates were in earlier digests.
    const noticeGroups = [...(expiryDatesByNoticeDate[date] ?? [])]
      .reverse()
      .flatMap((expiryDate) => groups[expiryDate] ?? []);
    return {
      deliverAt: getDeliveryTime(context.clock, date),
      title: t('alerts.expiryTitle'),
      body: formatBody(t, { expiresToday: groups[date], expiresSoon: mergeProductGroups(noticeGroups) }),
      stockFilter: 'expiring',
    };
  });
}

async function planLowStockAlert(
  context: ServiceContext,
  t: Translate,
  date: CalendarDate,
): Promise<ScheduledNotification[]> {
  const lowStock = await groupProductsByStockLevel(context, 'low');
  const outOfStock = await groupProductsByStockLevel(context, 'out');
  if (lowStock.productCount + outOfStock.productCount === 0) return [];
  return [
    {
      deliverAt: getDeliveryTime(context.clock, date),
      title: t('alerts.lowStockTitle'),
      body: formatBody(t, { low: lowStock, out: outOfStock }),
      stockFilter: lowStock.productCount > 0 ? 'low' : 'out',
    },
  ];
}

/** No app code runs at 09:00, so each future morning's text is written now. */
export async function planStockAlerts(
  context: ServiceContext,
  t: Translate,
): Promise<ScheduledNotification[]> {
  const { clock } = context;
  const currentDate = getCurrentDate(clock);
  const firstDate =
    getDeliveryTime(clock, currentDate) > clock.getTime() ? currentDate : addCalendarDays(currentDate, 1);
  return [
    ...(await planLowStockAlert(context, t, firstDate)),
    ...(await planExpiryDigests(context, t, firstDate)),
  ];
}
