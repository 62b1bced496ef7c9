import type { Account } from './ledger';

export const CASH_IN_REASONS = ['owner', 'safeOrBank', 'otherIncome'] as const;
export const CASH_OUT_REASONS = ['expense', 'owner', 'safeOrBank'] as const;
export type CashMovementReason = (typeof CASH_IN_REASONS | typeof CASH_OUT_REASONS)[number];

/** The account that is posted against `cash` for each reason. */
export const CASH_MOVEMENT_ACCOUNTS: Record<CashMovementReason, Account> = {
  owner: 'ownerEquity',
  safeOrBank: 'externalFunds',
  otherIncome: 'otherIncome',
  expense: 'expenses',
};
