import type { PaymentMethod } from '@/domain/payment';
import { refundSale } from '@/services/sales/refundSale';
import type { ServiceContext } from '@/services/ServiceContext';

interface RefundOptions {
  quantity?: number;
  method?: PaymentMethod;
  isRestocked?: boolean;
  customerId?: string;
}

/** By default, refunds one unit of the first line of sale in cash. */
export function refundFirstLine(
  context: ServiceContext,
  sale: { documentId: string },
  options: RefundOptions = {},
) {
  const { quantity = 1000, method = 'cash', ...fields } = options;
  return refundSale(context, {
    saleId: sale.documentId,
    lines: [{ lineNumber: 1, quantity }],
    method,
    ...fields,
  });
}
