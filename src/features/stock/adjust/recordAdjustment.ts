import { recordDelivery } from '@/services/deliveries/recordDelivery';
import type { ServiceContext } from '@/services/ServiceContext';
import { recordStockCount } from '@/services/stock/recordStockCount';
import { recordStockLoss } from '@/services/stock/recordStockLoss';

import type { Adjustment } from './adjustmentForm';

export function recordAdjustment(
  context: ServiceContext,
  productId: string,
  adjustment: Adjustment,
): Promise<unknown> {
  const { reason, quantity, note, supplierId, method, unitCost, expiryDate, batchDate } = adjustment;
  switch (reason) {
    case 'receive':
      return recordDelivery(context, {
        supplierId,
        method,
        note,
        lines: [{ productId, quantity, unitCost, expiryDate }],
      });
    case 'damage':
      return recordStockLoss(context, { productId, quantity, expiryDate: batchDate, note });
    case 'correction':
      return recordStockCount(context, { lines: [{ productId, countedQuantity: quantity }], note });
  }
}
