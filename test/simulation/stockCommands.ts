import { recordDelivery } from '@/services/deliveries/recordDelivery';
import { recordSupplierReturn } from '@/services/deliveries/recordSupplierReturn';
import type { ServiceContext } from '@/services/ServiceContext';
import { recordStockCount } from '@/services/stock/recordStockCount';
import { recordStockLoss } from '@/services/stock/recordStockLoss';
import type { SeededRandom } from '@dev/createSeededRandom';

import { drawChance, drawExpiryDate, drawId, drawQuantity, type RandomCommand } from './drawValues';

async function drawDeliveryLines(context: ServiceContext, random: SeededRandom) {
  const lineCount = random.drawInteger(1, 3);
  const lines = [];
  while (lines.length < lineCount) {
    lines.push({
      productId: await drawId(context, random, 'product'),
      quantity: drawQuantity(random, 12),
      unitCost: drawChance(random, 80) ? random.drawInteger(0, 900) : null,
      expiryDate: drawChance(random, 50) ? drawExpiryDate(random) : null,
      newSalePrice: drawChance(random, 20) ? random.drawInteger(1, 1500) : null,
    });
  }
  return lines;
}

export const STOCK_COMMANDS = {
  recordDelivery: {
    weight: 7,
    async run(context, random) {
      const method = random.drawItem(['cash', 'transfer', 'credit'] as const);
      await recordDelivery(context, {
        method,
        supplierId: method === 'credit' ? await drawId(context, random, 'supplier') : null,
        isVatIncluded: drawChance(random, 50),
        lines: await drawDeliveryLines(context, random),
      });
    },
  },
  recordSupplierReturn: {
    weight: 2,
    run: async (context, random) =>
      recordSupplierReturn(context, {
        supplierId: await drawId(context, random, 'supplier'),
        lines: await drawDeliveryLines(context, random),
      }),
  },
  recordStockCount: {
    weight: 4,
    async run(context, random) {
      const line = {
        productId: await drawId(context, random, 'product'),
        countedQuantity: random.drawInteger(0, 20) * 1000,
      };
      await recordStockCount(context, { lines: [line] });
    },
  },
  recordStockLoss: {
    weight: 3,
    run: async (context, random) =>
      recordStockLoss(context, {
        productId: await drawId(context, random, 'product'),
        quantity: drawQuantity(random, 2),
        reason: random.drawItem(['damage', 'expired'] as const),
        expiryDate: drawChance(random, 25) ? drawExpiryDate(random) : null,
      }),
  },
} satisfies Record<string, RandomCommand>;
