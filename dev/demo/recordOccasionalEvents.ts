import { ONE_UNIT } from '@/domain/quantity';
import { getCustomer } from '@/services/customers/getCustomer';
import { recordCustomerPayment } from '@/services/customers/recordCustomerPayment';
import { recordDelivery } from '@/services/deliveries/recordDelivery';
import { refundSale } from '@/services/sales/refundSale';
import { voidSale } from '@/services/sales/voidSale';
import { recordCashMovement } from '@/services/shifts/recordCashMovement';
import { recordStockLoss } from '@/services/stock/recordStockLoss';
import { recordSupplierPayment } from '@/services/suppliers/recordSupplierPayment';

import { convertDemoAmount, selectDemoName } from './demoCatalog';
import type { DemoShop } from './DemoShop';
import { recordPlannedSale } from './recordPlannedSale';

/** Unplanned movements use only these products, so that the planned low and out stock levels hold. */
function listWellStockedProducts({ products }: DemoShop) {
  return [...products].filter(([product]) => product.kind === 'packed' && product.finalUnitCount > 20);
}

async function collectDebt({ context, currencyCode, customerIds }: DemoShop, daysAgo: number) {
  const customerId = customerIds[daysAgo % customerIds.length] ?? '';
  const { balance } = await getCustomer(context, { customerId });
  const amount = Math.min(balance, convertDemoAmount(1500, currencyCode));
  if (amount > 0) await recordCustomerPayment(context, { customerId, amount, method: 'cash' });
}

async function receiveWeeklyDelivery(shop: DemoShop) {
  const { context, supplierId } = shop;
  const lines = listWellStockedProducts(shop).map(([, { id }]) => ({
    productId: id,
    quantity: 6 * ONE_UNIT,
  }));
  await recordDelivery(context, { supplierId, method: 'credit', lines });
  await recordSupplierPayment(context, {
    supplierId,
    amount: convertDemoAmount(5000, shop.currencyCode),
    method: 'transfer',
  });
}

async function reverseSale(shop: DemoShop, type: 'refund' | 'void') {
  const [product] = shop.random.drawItem(listWellStockedProducts(shop));
  const { documentId: saleId } = await recordPlannedSale(shop, {
    method: 'cash',
    lines: [{ product, quantity: 2 * ONE_UNIT }],
  });
  if (type === 'void') await voidSale(shop.context, { saleId });
  else
    await refundSale(shop.context, {
      saleId,
      method: 'cash',
      lines: [{ lineNumber: 1, quantity: ONE_UNIT }],
    });
}

export async function recordOccasionalEvents(shop: DemoShop, daysAgo: number): Promise<void> {
  const { context, currencyCode, language, random } = shop;
  if (daysAgo % 2 === 0) await collectDebt(shop, daysAgo);
  if (daysAgo % 7 === 2) await receiveWeeklyDelivery(shop);
  if (daysAgo % 9 === 1) await reverseSale(shop, 'refund');
  if (daysAgo % 11 === 3) await reverseSale(shop, 'void');
  if (daysAgo % 12 === 5) {
    const [, { id: productId }] = random.drawItem(listWellStockedProducts(shop));
    await recordStockLoss(context, { productId, quantity: ONE_UNIT });
  }
  if (daysAgo % 7 === 0) {
    const note = selectDemoName('Cleaning|Temizlik|Limpieza|تنظيف', language);
    await recordCashMovement(context, {
      type: 'cashOut',
      reason: 'expense',
      amount: convertDemoAmount(1500, currencyCode),
      note,
    });
  }
}
