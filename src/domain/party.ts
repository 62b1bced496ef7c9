/** A party's positive balance is a debt: the customer's to the shop, or the shop's to the supplier. */
export type PartyType = 'customer' | 'supplier';

export interface PartyKey {
  partyType: PartyType;
  partyId: string;
}

/** The methods that settle a debt. The shop pays a supplier from the drawer or from the bank. */
export const DEBT_PAYMENT_METHODS = {
  customer: ['cash', 'card', 'transfer'],
  supplier: ['cash', 'transfer'],
} as const;

export type DebtPaymentMethod = (typeof DEBT_PAYMENT_METHODS)[PartyType][number];
