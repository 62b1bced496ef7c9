import { groupBy } from 'es-toolkit/array';

import { replayStockEvents } from '@/domain/stockReplay';
import { runRandomCommands } from '@test/simulation/randomCommands';
import { createTestContext } from '@test/support/createTestContext';

import { findLatestCounts, listStockEvents } from './stockEvents';
import { StockMovementBuilder } from '../stock/StockMovementBuilder';

test.each([1, 2, 3])('replaying the events of one phone gives its stored stock, seed %i', async (seed) => {
  const context = await createTestContext();
  await runRandomCommands(context, { seed, commandCount: 200 });

  const eventsByProductId = groupBy(await listStockEvents(context, {}), (event) => event.productId);
  const latestCounts = await findLatestCounts(context, {});

  const stock = await StockMovementBuilder.load(context, Object.keys(eventsByProductId));
  expect.hasAssertions();
  for (const [productId, events] of Object.entries(eventsByProductId)) {
    const state = replayStockEvents(events, latestCounts[productId], context.clock.getTime());
    expect(state).toEqual(stock.getProductStock(productId).state);
  }
});
