import { sumBy } from 'es-toolkit/math';

import type { DocumentRows } from '@/database/schema/documentTables';

import type { ServiceContext } from '../ServiceContext';

export type SaleLine = DocumentRows['saleLine'];

/** The columns that a refund or void stores negated. */
const ADDITIVE_COLUMNS = ['quantity', 'discountAmount', 'lineTotal', 'vatAmount', 'costAmount'] as const;

/** Returns a copy of line with mapValue applied to its quantity and to each amount that depends on it. */
export function mapLineAmounts(
  line: SaleLine,
  mapValue: (value: number, column: (typeof ADDITIVE_COLUMNS)[number]) => number,
): SaleLine {
  const mappedLine = { ...line };
  for (const column of ADDITIVE_COLUMNS) mappedLine[column] = mapValue(line[column], column);
  return mappedLine;
}

/**
 * Returns each line of a sale, less its refunds and voids. A quantity is negative when two phones refunded
 * the same line before they synced.
 */
export async function listRemainingLines({ database }: ServiceContext, saleId: string): Promise<SaleLine[]> {
  const soldLines = await database
    .selectFrom('saleLine')
    .selectAll()
    .where('documentId', '=', saleId)
    .orderBy('lineNumber')
    .execute();
  const reversedLines = await database
    .selectFrom('sale')
    .innerJoin('saleLine', 'saleLine.documentId', 'sale.documentId')
    .selectAll('saleLine')
    .where('originalSaleId', '=', saleId)
    .execute();
  return soldLines.map((soldLine) => {
    const reversals = reversedLines.filter((line) => line.originalLineNumber === soldLine.lineNumber);
    return mapLineAmounts(soldLine, (value, column) => value + sumBy(reversals, (line) => line[column]));
  });
}
