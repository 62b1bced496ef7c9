import type { Account } from './ledger';
import { scaleAmount, type Money } from './money';
import { multiplyByQuantity, ONE_UNIT, type Quantity } from './quantity';
import { calculateAddedVat, calculateIncludedVat } from './vat';

/** From the drawer, from the bank, or on account. */
export const DELIVERY_METHODS = ['cash', 'transfer', 'credit'] as const;
type DeliveryMethod = (typeof DELIVERY_METHODS)[number];

/** The account that a delivery paid by each method credits. */
export const DELIVERY_ACCOUNTS: Record<DeliveryMethod, Account> = {
  cash: 'cash',
  transfer: 'externalFunds',
  credit: 'payables',
};

interface UnpricedDeliveryLine {
  quantity: Quantity;
  /** Null means costPrice. */
  unitCost: Money | null;
  /** Replaces unitCost × quantity, for a case whose price does not divide into its units. */
  fixedAmount: Money | null;
  /** The product's last cost, net of VAT. */
  costPrice: Money;
  vatRateBasisPoints: number;
}

interface DeliveryLineAmounts {
  netAmount: Money;
  vatAmount: Money;
  netUnitCost: Money;
  /** The unit cost and the line total as the invoice states them: with VAT only if isVatIncluded. */
  invoiceUnitCost: Money;
  invoiceAmount: Money;
}

function getInvoiceUnitCost(line: UnpricedDeliveryLine, isVatIncluded: boolean): Money {
  const { quantity, unitCost, fixedAmount, costPrice, vatRateBasisPoints } = line;
  if (fixedAmount !== null && quantity > 0) return scaleAmount(fixedAmount, ONE_UNIT, quantity);
  return unitCost ?? costPrice + (isVatIncluded ? calculateAddedVat(costPrice, vatRateBasisPoints) : 0);
}

/** isVatIncluded states whether line.unitCost and line.fixedAmount include VAT. */
export function priceDeliveryLine(line: UnpricedDeliveryLine, isVatIncluded: boolean): DeliveryLineAmounts {
  const { quantity, fixedAmount, vatRateBasisPoints } = line;
  const excludeVat = (amount: Money) =>
    isVatIncluded ? amount - calculateIncludedVat(amount, vatRateBasisPoints) : amount;
  const calculateVat = isVatIncluded ? calculateIncludedVat : calculateAddedVat;

  const invoiceUnitCost = getInvoiceUnitCost(line, isVatIncluded);
  const invoiceAmount = fixedAmount ?? multiplyByQuantity(invoiceUnitCost, quantity);
  return {
    netAmount: excludeVat(invoiceAmount),
    vatAmount: calculateVat(invoiceAmount, vatRateBasisPoints),
    netUnitCost: excludeVat(invoiceUnitCost),
    invoiceUnitCost,
    invoiceAmount,
  };
}
