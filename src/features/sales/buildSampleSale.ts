import { getCurrencyExponent } from '@/domain/currency';
import { ONE_UNIT } from '@/domain/quantity';
import { calculateIncludedVat } from '@/domain/vat';
import type { Business } from '@/services/business/getBusiness';
import type { ReceiptSale } from '@/services/receipts/buildReceipt';
import { getDeviceCode } from '@/services/sales/getNextReceiptNumber';

/** Returns a one-line cash sale for the preview of the receipt settings. It is never stored. */
export function buildSampleSale(business: Business, productName: string): ReceiptSale {
  const unitPrice = 5 * 10 ** getCurrencyExponent(business.currencyCode);
  const total = 2 * unitPrice;
  const vatRateBasisPoints = business.defaultVatRateBasisPoints;
  return {
    type: 'sale',
    receiptNumber: `${getDeviceCode(business.ownerDeviceId)}-1`,
    reversalStatus: null,
    occurredAt: business.createdAt,
    customerName: null,
    customerBalance: null,
    lines: [
      {
        lineNumber: 1,
        productId: null,
        name: productName,
        unit: 'piece',
        quantity: 2 * ONE_UNIT,
        packSize: 1,
        unitPrice,
        discountAmount: 0,
        lineTotal: total,
        vatRateBasisPoints,
        vatAmount: calculateIncludedVat(total, vatRateBasisPoints),
      },
    ],
    roundingAmount: 0,
    paidTotal: total,
    payments: [{ method: 'cash', amount: total, tendered: null }],
  };
}
