import { CASH_IN_REASONS, CASH_OUT_REASONS } from '@/domain/cashMovement';
import { PAYMENT_METHODS } from '@/domain/payment';
import { refundSale } from '@/services/sales/refundSale';
import { voidSale } from '@/services/sales/voidSale';
import { closeShift } from '@/services/shifts/closeShift';
import { getDrawer } from '@/services/shifts/currentShift';
import { openShift } from '@/services/shifts/openShift';
import { recordCashMovement } from '@/services/shifts/recordCashMovement';

import { drawChance, drawId, drawRow, type RandomCommand } from './drawValues';
import { recordRandomSale } from './recordRandomSale';

export const COUNTER_COMMANDS = {
  openShift: {
    weight: 1,
    run: (context, random) =>
      openShift(context, { openingFloat: random.drawInteger(0, 20_000), isDateConfirmed: true }),
  },
  closeShift: {
    weight: 5,
    async run(context, random) {
      const difference = drawChance(random, 50) ? random.drawInteger(-300, 300) : 0;
      await closeShift(context, {
        countedCash: Math.max((await getDrawer(context)).balance + difference, 0),
      });
    },
  },
  recordCashMovement: {
    weight: 5,
    run(context, random) {
      const movement = random.drawItem([
        { type: 'cashIn', reason: random.drawItem(CASH_IN_REASONS) },
        { type: 'cashOut', reason: random.drawItem(CASH_OUT_REASONS) },
      ] as const);
      return recordCashMovement(context, { ...movement, amount: random.drawInteger(1, 3000) });
    },
  },
  recordSale: { weight: 30, run: recordRandomSale },
  voidSale: {
    weight: 4,
    async run(context, random) {
      const sale = await drawRow(
        context,
        random,
        "select id from document where type = 'sale' order by id desc limit 3",
      );
      await voidSale(context, { saleId: sale.id });
    },
  },
  refundSale: {
    weight: 8,
    async run(context, random) {
      const { saleId, lineNumber, quantity } = await drawRow<{
        saleId: string;
        lineNumber: number;
        quantity: number;
      }>(
        context,
        random,
        'select documentId as saleId, lineNumber, quantity from saleLine where quantity > 0 order by 1, 2',
      );
      const method = random.drawItem(PAYMENT_METHODS);
      await refundSale(context, {
        saleId,
        lines: [{ lineNumber, quantity: random.drawItem([quantity, random.drawInteger(1, quantity)]) }],
        method,
        isRestocked: drawChance(random, 75),
        customerId: method === 'credit' ? await drawId(context, random, 'customer') : null,
      });
    },
  },
} satisfies Record<string, RandomCommand>;
