import { useBusiness } from '@/components/contexts';
import { createCartLine } from '@/domain/cart/createCartLine';

import type { OpenSellSheet } from './SellSheets';

/** Returns a function that starts an amount-only line at the business's default VAT rate. */
export function useAmountLine(openSheet: OpenSellSheet): () => void {
  const { defaultVatRateBasisPoints: vatRateBasisPoints } = useBusiness();
  return () =>
    openSheet({
      type: 'price',
      line: createCartLine({ id: null, name: '', unit: 'piece', salePrice: 0, vatRateBasisPoints }),
    });
}
