import { set } from 'date-fns/set';
import { startOfDay } from 'date-fns/startOfDay';
import { subDays } from 'date-fns/subDays';

import { createBusiness } from '@/services/business/createBusiness';
import { getCurrentDate } from '@/services/getCurrentDate';
import type { ServiceContext } from '@/services/ServiceContext';
import { createSupplier } from '@/services/suppliers/createSupplier';
import { runInTransaction } from '@/services/writePath/runInTransaction';

import { createSeededRandom } from '../createSeededRandom';
import type { DemoShopOptions } from '../DevControls';
import { createFakeClock } from '../fakeClock';
import { createDemoCustomers } from './createDemoCustomers';
import { createDemoProducts } from './createDemoProducts';
import { selectDemoName } from './demoCatalog';
import { planDemoSales } from './planDemoSales';
import { recordDemoDay } from './recordDemoDay';

const DAY_COUNT = 30;

/** Today's hours end at currentTime, so that no document is dated in the future. */
function getOpeningHours(currentTime: number, daysAgo: number) {
  const midnight = startOfDay(subDays(currentTime, daysAgo));
  const usualOpeningTime = set(midnight, { hours: 8, minutes: 2 }).getTime();
  return {
    openingTime: usualOpeningTime < currentTime ? usualOpeningTime : midnight.getTime(),
    closingTime: Math.min(set(midnight, { hours: 20, minutes: 30 }).getTime(), currentTime),
  };
}

/** Creates a grocery with a month of trade, through the app's own commands. */
export function createDemoShop(appContext: ServiceContext, options: DemoShopOptions): Promise<void> {
  const currentTime = appContext.clock.getTime();
  const clock = createFakeClock(options.hasHistory ? subDays(currentTime, DAY_COUNT).getTime() : currentTime);
  clock.setUtcOffsetMinutes(appContext.clock.getUtcOffsetMinutes(currentTime));

  return runInTransaction(appContext, async (transaction) => {
    const context = { ...transaction, clock };
    await createBusiness(context, {
      name: selectDemoName(
        'Rose Street Market|Gül Bakkal|Alimentación La Rosa|بقالة الورد',
        options.language,
      ),
      currencyCode: options.currencyCode,
      defaultVatRateBasisPoints: options.currencyCode === 'KWD' ? 0 : 1000,
    });
    if (!options.hasHistory) return;

    const random = createSeededRandom(1);
    const salesByDay = planDemoSales(random, DAY_COUNT);
    const products = await createDemoProducts(context, {
      ...options,
      plannedSales: salesByDay.flat(),
      lastDate: getCurrentDate(appContext.clock),
    });
    const supplier = await createSupplier(context, {
      name: selectDemoName(
        'Valley Wholesale|Bereket Toptan Gıda|Distribuciones del Valle|شركة الوادي للجملة',
        options.language,
      ),
    });
    const shop = {
      supplierId: supplier.id,
      ...options,
      context,
      random,
      products,
      customerIds: await createDemoCustomers(context, options),
    };
    for (const [dayIndex, sales] of salesByDay.entries()) {
      const daysAgo = DAY_COUNT - 1 - dayIndex;
      const { openingTime, closingTime } = getOpeningHours(currentTime, daysAgo);
      clock.setTime(openingTime);
      await recordDemoDay(shop, { daysAgo, sales, durationMs: closingTime - openingTime });
    }
  });
}
