import { useBusiness } from '@/components/contexts';
import { priceDeliveryLine } from '@/domain/deliveryPricing';
import { suggestSalePrice } from '@/domain/priceChange';
import type { DeliveryDocumentType } from '@/services/deliveries/deliveryDocument';
import type { DeliveryDraftLine } from '@/services/deliveries/deliveryDraftLines';

export interface LineTerms {
  documentType: DeliveryDocumentType;
  isVatIncluded: boolean;
}

/** Returns the amounts of line, and the sale price to suggest if its cost rose and its price did not. */
export function useLinePricing({ product, ...line }: DeliveryDraftLine, terms: LineTerms) {
  const { cashRoundingStep } = useBusiness();
  const { costPrice, vatRateBasisPoints } = product;
  const amounts = priceDeliveryLine({ ...line, costPrice, vatRateBasisPoints }, terms.isVatIncluded);
  const canEditSalePrice = terms.documentType === 'delivery' && !product.isOpenPrice;
  const suggestedPrice =
    canEditSalePrice && line.newSalePrice === null
      ? suggestSalePrice(product, amounts.netUnitCost, cashRoundingStep)
      : null;
  return { ...amounts, canEditSalePrice, suggestedPrice };
}
