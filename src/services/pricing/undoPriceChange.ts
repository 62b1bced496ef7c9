import { bindList } from '@/database/sqlFragments';
import type { Money } from '@/domain/money';

import { readLocalValue, writeLocalValue } from '../localValues';
import type { LongTaskOptions } from '../longTask';
import type { ServiceContext } from '../ServiceContext';
import { LAST_PRICE_CHANGE, LAST_PRICE_EDITS, type PriceEdit } from './lastPriceChange';
import { writePriceEdits } from './writePriceEdits';
import { requireOwnerRole } from '../session/role';
import { runInTransaction } from '../writePath/runInTransaction';

/** Reverses those of edits whose newPrice is still the current price. */
function reverseCurrentEdits(edits: PriceEdit[], currentRows: { id: string; price: Money | null }[]) {
  const currentPriceById = new Map(currentRows.map((row) => [row.id, row.price]));
  return edits
    .filter((edit) => currentPriceById.get(edit.id) === edit.newPrice)
    .map((edit) => ({ id: edit.id, oldPrice: edit.newPrice, newPrice: edit.oldPrice }));
}

/** Reverts the last changePrices call, except prices edited since. Returns the number of restored products. */
export function undoPriceChange(context: ServiceContext, options: LongTaskOptions = {}): Promise<number> {
  return runInTransaction(context, async (transaction) => {
    await requireOwnerRole(transaction);
    const { productEdits, packEdits } = await readLocalValue(transaction, LAST_PRICE_EDITS);
    const products = await transaction.database
      .selectFrom('product')
      .select(['id', 'salePrice as price'])
      .where('id', 'in', bindList(productEdits.map((edit) => edit.id)))
      .execute();
    const packs = await transaction.database
      .selectFrom('barcode')
      .select(['id', 'packPrice as price'])
      .where('id', 'in', bindList(packEdits.map((edit) => edit.id)))
      .execute();

    const reversal = {
      productEdits: reverseCurrentEdits(productEdits, products),
      packEdits: reverseCurrentEdits(packEdits, packs),
    };
    await writePriceEdits(transaction, reversal, options);
    await writeLocalValue(transaction, LAST_PRICE_EDITS, LAST_PRICE_EDITS.defaultValue);
    await writeLocalValue(transaction, LAST_PRICE_CHANGE, null);
    return reversal.productEdits.length;
  });
}
