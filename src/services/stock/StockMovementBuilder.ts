import { groupBy } from 'es-toolkit/array';
import { sql } from 'kysely';

import type { MasterRows } from '@/database/schema/masterTables';
import { bindList } from '@/database/sqlFragments';
import { mergeBatches } from '@/domain/expiryBatches';
import {
  applyStockMovement,
  type StockChange,
  type StockMovementReason,
  type StockMovementResult,
  type StockState,
} from '@/domain/stockMovement';

import type { ServiceContext } from '../ServiceContext';
import type { DraftRow } from '../writePath/appendDocument';

export interface ProductStock {
  product: MasterRows['product'];
  state: StockState;
}

interface StockChangeRequest {
  productId: string;
  reason: StockMovementReason;
  change: StockChange;
  /** Defaults to 1. */
  sourceLineNumber?: number;
}

/** Collects one document's stock movements. Each change sees the state that the previous ones left. */
export class StockMovementBuilder {
  readonly movements: DraftRow<'stockMovement'>[] = [];
  private readonly stockByProductId: Map<string, ProductStock>;

  constructor(productStocks: readonly ProductStock[]) {
    this.stockByProductId = new Map(productStocks.map((stock) => [stock.product.id, stock]));
  }

  /** Loads productIds with two statements, whatever their number. */
  static async load(
    { database }: ServiceContext,
    productIds: readonly string[],
  ): Promise<StockMovementBuilder> {
    const products = await database
      .selectFrom('product')
      .leftJoin('stockLevel', 'stockLevel.productId', 'product.id')
      .selectAll('product')
      .select(['quantity', 'value'])
      .where('product.id', 'in', bindList(productIds))
      .execute();
    const batches = await database
      .selectFrom('expiryBatch')
      .selectAll()
      .where('productId', 'in', bindList(productIds))
      .where('quantity', '>', sql.lit(0))
      .execute();
    const batchesByProductId = groupBy(batches, (batch) => batch.productId);
    return new StockMovementBuilder(
      products.map((product) => ({
        product,
        state: {
          quantity: product.quantity ?? 0,
          value: product.value ?? 0,
          batches: mergeBatches(batchesByProductId[product.id] ?? []),
        },
      })),
    );
  }

  getProductStock(productId: string): ProductStock {
    const stock = this.stockByProductId.get(productId);
    if (!stock) throw new Error(`Product not found: productId=${productId}`);
    return stock;
  }

  applyChange({ productId, reason, change, sourceLineNumber = 1 }: StockChangeRequest): StockMovementResult {
    const { product, state } = this.getProductStock(productId);
    const result = applyStockMovement(state, change, product.costPrice);
    this.stockByProductId.set(productId, { product, state: result.state });
    for (const part of result.parts) this.movements.push({ ...part, productId, reason, sourceLineNumber });
    return result;
  }
}
