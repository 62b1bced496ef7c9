import { sql } from 'kysely';

import type { CalendarDate } from '@/domain/calendarDate';
import { mergeBatches, takeFromBatches } from '@/domain/expiryBatches';
import type { Money } from '@/domain/money';
import type { Quantity } from '@/domain/quantity';

import type { ServiceContext } from '../ServiceContext';
import type { SaleLine } from './remainingLines';
import { StockMovementBuilder } from '../stock/StockMovementBuilder';
import type { DraftRow } from '../writePath/appendDocument';

interface ConsumedStock {
  lineNumber: number;
  productId: string;
  expiryDate: CalendarDate | null;
  /** Negative for goods that an earlier refund restocked. */
  quantity: Quantity;
}

interface Restock {
  movements: DraftRow<'stockMovement'>[];
  /** The stored cost of the lines that went back into stock. */
  restockedCost: Money;
}

async function listConsumedStock({ database }: ServiceContext, saleId: string): Promise<ConsumedStock[]> {
  const { rows } = await sql<ConsumedStock>`
    select sourceLineNumber as lineNumber, productId, expiryDate, -quantityDelta as quantity
    from stockMovement where documentId = ${saleId}
    union all
    select originalLineNumber, stockMovement.productId, expiryDate, -quantityDelta
    from sale
      cross join stockMovement on stockMovement.documentId = sale.documentId
      cross join saleLine on saleLine.documentId = sale.documentId and saleLine.lineNumber = sourceLineNumber
    where originalSaleId = ${saleId}`.execute(database);
  return rows;
}

/**
 * Returns lines of a sale to stock, at their stored cost and to the expiry dates that they consumed.
 * Skips a line that consumed no stock, and a product that has since been archived or made untracked.
 */
export async function restockLines(
  context: ServiceContext,
  { saleId, lines, reason }: { saleId: string; lines: readonly SaleLine[]; reason: 'refund' | 'void' },
): Promise<Restock> {
  const consumedStock = await listConsumedStock(context, saleId);
  const stock = await StockMovementBuilder.load(
    context,
    consumedStock.map((part) => part.productId),
  );

  let restockedCost = 0;
  for (const [index, line] of lines.entries()) {
    const parts = consumedStock.filter((part) => part.lineNumber === line.lineNumber);
    if (line.productId === null || parts.length === 0) continue;
    const { product } = stock.getProductStock(line.productId);
    if (product.isArchived || !product.tracksStock) continue;

    const quantity = line.quantity * line.packSize;
    const datedParts = parts.flatMap((part) =>
      part.expiryDate === null ? [] : { expiryDate: part.expiryDate, quantity: part.quantity },
    );
    const batches = takeFromBatches(mergeBatches(datedParts), quantity);
    stock.applyChange({
      productId: product.id,
      reason,
      change: { type: 'increase', quantity, batches, totalCost: line.costAmount },
      sourceLineNumber: index + 1,
    });
    restockedCost += line.costAmount;
  }
  return { movements: stock.movements, restockedCost };
}
