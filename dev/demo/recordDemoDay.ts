import { closeShift } from '@/services/shifts/closeShift';
import { getDrawer } from '@/services/shifts/currentShift';
import { openShift } from '@/services/shifts/openShift';

import { convertDemoAmount } from './demoCatalog';
import type { DemoShop } from './DemoShop';
import type { PlannedSale } from './planDemoSales';
import { recordOccasionalEvents } from './recordOccasionalEvents';
import { recordPlannedSale } from './recordPlannedSale';

const OPENING_FLOAT_EURO_CENTS = 10_000;

interface DemoDay {
  /** 0 is today, whose shift stays open. */
  daysAgo: number;
  sales: PlannedSale[];
  durationMs: number;
}

export async function recordDemoDay(shop: DemoShop, { daysAgo, sales, durationMs }: DemoDay): Promise<void> {
  const { context, currencyCode, random } = shop;
  await openShift(context, { openingFloat: convertDemoAmount(OPENING_FLOAT_EURO_CENTS, currencyCode) });
  for (const sale of sales) {
    context.clock.advanceTime(Math.floor(durationMs / sales.length));
    await recordPlannedSale(shop, sale);
  }
  await recordOccasionalEvents(shop, daysAgo);
  if (daysAgo === 0) return;

  const { balance } = await getDrawer(context);
  await closeShift(context, {
    countedCash: balance + convertDemoAmount(random.drawItem([0, 0, 0, 0, -50, 20]), currencyCode),
  });
}
