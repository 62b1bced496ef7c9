import { useBusiness } from '@/components/contexts';
import { createCartLine } from '@/domain/cart/createCartLine';

import type { SetSellSheet } from './SellSheets';

/** Returns a function that starts an amount-only line at the business's default VAT rate. */
export function useAmountLine(setSheet: SetSellSheet): () => void {
  const { defaultVatRateBasisPoints: vatRateBasisPoints } = useBusiness();
  return () =>
    setSheet({
      type: 'price',
      line: createCartLine({ id: null, name: '', unit: 'piece', salePrice: 0, vatRateBasisPoints }),
    });
}
