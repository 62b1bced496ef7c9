import type { Account } from './ledger';

export const PAYMENT_METHODS = ['cash', 'card', 'transfer', 'credit'] as const;
export type PaymentMethod = (typeof PAYMENT_METHODS)[number];

/** The account that a customer's payment by each method debits. */
export const PAYMENT_ACCOUNTS = {
  cash: 'cash',
  card: 'card',
  transfer: 'externalFunds',
  credit: 'receivables',
} as const satisfies Record<PaymentMethod, Account>;
