import { changePrices } from '@/services/pricing/changePrices';
import { undoPriceChange } from '@/services/pricing/undoPriceChange';
import { importFile } from '@test/support/importFile';

import type { RandomCommand } from './drawValues';

export const BULK_COMMANDS = {
  changePrices: {
    weight: 1,
    run: (context, random) =>
      changePrices(context, {
        scope: {},
        rule: { type: 'percent', value: random.drawInteger(100, 2000), roundingStep: 5 },
      }),
  },
  undoPriceChange: { weight: 1, run: (context) => undoPriceChange(context) },
  importProducts: {
    weight: 1,
    run(context, { drawInteger }) {
      const row = [
        `Imported ${drawInteger(1, 999)}`,
        `CODE-${drawInteger(1, 40)}`,
        `Category ${drawInteger(1, 4)}`,
        drawInteger(1, 9),
        drawInteger(1, 15),
        drawInteger(0, 20),
      ];
      return importFile(context, `name,barcode,category,cost,price,quantity\n${row.join(',')}`);
    },
  },
  importCustomers: {
    weight: 1,
    run: (context, { drawInteger }) =>
      importFile(context, `name,balance\nParty ${drawInteger(1, 30)},${drawInteger(0, 60)}`, {
        entity: 'customers',
      }),
  },
} satisfies Record<string, RandomCommand>;
