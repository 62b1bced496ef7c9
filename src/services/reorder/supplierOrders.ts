import { groupBy } from 'es-toolkit/array';

import type { Localization } from '@/i18n/createLocalization';

import type { ReorderLine } from './getReorderList';

export interface SupplierOrder {
  /** Empty for the products without a supplier. */
  supplierId: string;
  supplierName: string | null;
  lines: ReorderLine[];
}

/** Groups the lines with a positive orderQuantity by supplier, in their given order. */
export function buildSupplierOrders(reorderLines: readonly ReorderLine[]): SupplierOrder[] {
  const orderedLines = reorderLines.filter((line) => line.orderQuantity > 0);
  return Object.entries(groupBy(orderedLines, (line) => line.supplierId ?? '')).map(
    ([supplierId, lines]) => ({
      supplierId,
      supplierName: lines[0]?.supplierName ?? null,
      lines,
    }),
  );
}

/** Returns a plain-text message with names and quantities only, because suppliers read it. */
export function formatOrderText(
  { t, formatQuantity }: Localization,
  { businessName, orders }: { businessName: string; orders: readonly SupplierOrder[] },
): string {
  const sections = orders.map(({ supplierName, lines }) => {
    const itemText = lines
      .map((line) => `${formatQuantity(line.orderQuantity, line.unit)} × ${line.name}`)
      .join('\n');
    return orders.length === 1 ? itemText : `${supplierName ?? t('customers.supplier.none')}:\n${itemText}`;
  });
  return [t('purchasing.reorder.orderHeading', { businessName }), ...sections].join('\n\n');
}
