import { QuickProductSheet } from '@/components/product/QuickProductSheet';
import { ReceiptSheet } from '@/components/receipt/ReceiptSheet';
import { ScanRefusalInput } from '@/components/scanner/ScanRefusalInput';
import type { CartLine, Discount, NewCartLine } from '@/domain/cart/Cart';
import { createCartLine } from '@/domain/cart/createCartLine';
import { priceCart } from '@/domain/cart/priceCart';
import { calculateLineAmount } from '@/domain/salePricing';
import { formatLineName } from '@/i18n/formatLineName';
import { useLocalization } from '@/i18n/useLocalization';

import { useCartState, useCartStore } from './cart/CartProvider';
import { DiscountSheet } from './sheets/DiscountSheet';
import { HeldCartsSheet } from './sheets/HeldCartsSheet';
import { LineMenuSheet } from './sheets/LineMenuSheet';
import { PriceSheet } from './sheets/PriceSheet';
import { QuantitySheet } from './sheets/QuantitySheet';

export type SellSheet =
  | { type: 'quantity' | 'price'; line: CartLine | NewCartLine }
  | { type: 'lineMenu' | 'lineDiscount'; line: CartLine }
  | { type: 'cartDiscount' | 'heldCarts' }
  | { type: 'newProduct'; barcode?: string; initialName?: string }
  | { type: 'receipt'; saleId: string };

/** Null closes the open sheet. */
export type SetSellSheet = (sheet: SellSheet | null) => void;

interface SellSheetsProps {
  sheet: SellSheet;
  setSheet: SetSellSheet;
  addLine: (line: NewCartLine) => void;
  addCode: (code: string) => Promise<void>;
}

export function SellSheets({ sheet, setSheet, addLine, addCode }: SellSheetsProps) {
  const { t } = useLocalization();
  const store = useCartStore();
  const cart = useCartState((state) => state.cart);
  const closeSheet = () => setSheet(null);

  async function saveLine(line: CartLine | NewCartLine, patch: Partial<NewCartLine>) {
    if ('id' in line) await store.updateLine(line.id, patch);
    closeSheet();
    if (!('id' in line)) addLine({ ...line, ...patch });
  }

  async function saveCartDiscount(discount: Discount | null) {
    await store.replaceCart({ ...cart, discount });
    closeSheet();
  }

  switch (sheet.type) {
    case 'quantity':
    case 'price': {
      const LineSheet = sheet.type === 'quantity' ? QuantitySheet : PriceSheet;
      return (
        <LineSheet
          line={sheet.line}
          isNewLine={!('id' in sheet.line)}
          onSubmit={(patch) => saveLine(sheet.line, patch)}
          onClose={closeSheet}
        />
      );
    }
    case 'lineMenu':
      return <LineMenuSheet line={sheet.line} setSheet={setSheet} />;
    case 'lineDiscount':
      return (
        <DiscountSheet
          title={formatLineName(sheet.line, t)}
          baseAmount={calculateLineAmount(sheet.line)}
          discount={sheet.line.discount}
          onSubmit={(discount) => saveLine(sheet.line, { discount })}
          onClose={closeSheet}
        />
      );
    case 'cartDiscount':
      return (
        <DiscountSheet
          title={t('sell.cartDiscount')}
          baseAmount={priceCart(cart).subtotal}
          discount={cart.discount}
          onSubmit={saveCartDiscount}
          onClose={closeSheet}
        />
      );
    case 'heldCarts':
      return <HeldCartsSheet onClose={closeSheet} />;
    case 'newProduct':
      return (
        <QuickProductSheet
          barcode={sheet.barcode}
          initialName={sheet.initialName}
          onCreate={(product) => (sheet.barcode ? addCode(sheet.barcode) : addLine(createCartLine(product)))}
          onClose={closeSheet}
        />
      );
    case 'receipt':
      return (
        <ReceiptSheet saleId={sheet.saleId} onClose={closeSheet}>
          <ScanRefusalInput />
        </ReceiptSheet>
      );
  }
}
