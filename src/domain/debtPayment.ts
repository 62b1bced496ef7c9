import type { Money } from './money';
import type { DebtPaymentMethod, PartyType } from './party';

interface TenderedPayment {
  partyType: PartyType;
  method: DebtPaymentMethod;
  debt: Money;
  tendered: Money;
}

/** Splits tendered into the payment and the change. Only a customer's cash gets change; any other excess remains in amount. */
export function splitTenderedAmount({ partyType, method, debt, tendered }: TenderedPayment): {
  amount: Money;
  change: Money;
} {
  const amount = partyType === 'customer' && method === 'cash' ? Math.min(tendered, debt) : tendered;
  return { amount, change: tendered - amount };
}
