import { keyBy } from 'es-toolkit/array';

import { bindList } from '@/database/sqlFragments';
import { DomainError } from '@/domain/errors/DomainError';
import { MAXIMUM_AMOUNT } from '@/domain/inputSchemas';
import type { Money } from '@/domain/money';
import { scalePrice } from '@/domain/priceChange';

import { writeLocalValue } from '../localValues';
import type { LongTaskOptions } from '../longTask';
import type { ServiceContext } from '../ServiceContext';
import { LAST_PRICE_CHANGE, LAST_PRICE_EDITS, type PriceEdit } from './lastPriceChange';
import { planPriceEdits, type PriceChangeInput } from './pricePreview';
import { writePriceEdits } from './writePriceEdits';
import { runInTransaction } from '../writePath/runInTransaction';

/** A pack with its own price changes in the same proportion as its product. */
async function planPackEdits({ database }: ServiceContext, productEdits: PriceEdit[], roundingStep: Money) {
  const editsByProductId = keyBy(productEdits, (edit) => edit.id);
  const packs = await database
    .selectFrom('barcode')
    .select(['id', 'productId', 'packPrice'])
    .where('productId', 'in', bindList(Object.keys(editsByProductId)))
    .where('isArchived', '=', 0)
    .where('packPrice', 'is not', null)
    .$narrowType<{ packPrice: Money }>()
    .execute();
  return packs.flatMap(({ id, productId, packPrice }): PriceEdit[] => {
    const edit = editsByProductId[productId];
    if (!edit || edit.oldPrice === 0) return [];
    const newPrice = scalePrice(packPrice, edit.newPrice, edit.oldPrice, roundingStep);
    return [{ id, oldPrice: packPrice, newPrice }];
  });
}

/** Applies input.rule in one transaction and stores it for undo. Returns the number of changed products. */
export function changePrices(
  context: ServiceContext,
  input: PriceChangeInput,
  options: LongTaskOptions = {},
): Promise<number> {
  return runInTransaction(context, async (transaction) => {
    const productEdits = await planPriceEdits(transaction, input);
    const productCount = productEdits.length;
    if (productCount === 0) return 0;
    if (productEdits.some((edit) => edit.newPrice > MAXIMUM_AMOUNT)) throw new DomainError('numberTooLarge');

    const packEdits = await planPackEdits(transaction, productEdits, input.rule.roundingStep);
    await writePriceEdits(transaction, { productEdits, packEdits }, options);
    await writeLocalValue(transaction, LAST_PRICE_EDITS, { productEdits, packEdits });
    await writeLocalValue(transaction, LAST_PRICE_CHANGE, {
      changedAt: transaction.clock.getTime(),
      productCount,
    });
    return productCount;
  });
}
