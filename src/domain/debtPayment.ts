import type { Money } from './money';
import type { DebtPaymentMethod, PartyType } from './party';

interface TenderedPayment {
  partyType: PartyType;
  method: DebtPaymentMethod;
  debt: Money;
  tendered: Money;
}

/** Only a customer's cash gets change. Any other excess over debt remains in amount, which is then refused. */
export function splitTenderedAmount({ partyType, method, debt, tendered }: TenderedPayment): {
  amount: Money;
  change: Money;
} {
  const amount = partyType === 'customer' && method === 'cash' ? Math.min(tendered, debt) : tendered;
  return { amount, change: tendered - amount };
}
