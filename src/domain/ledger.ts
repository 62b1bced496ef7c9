import { negateAmount, type Money } from './money';

/** The chart of accounts, in trial balance order. */
export const ACCOUNTS = [
  'cash',
  'externalFunds',
  'card',
  'receivables',
  'inventory',
  'vatReceivable',
  'payables',
  'vatPayable',
  'openingEquity',
  'ownerEquity',
  'sales',
  'salesReturns',
  'otherIncome',
  'cashRounding',
  'cogs',
  'inventoryLoss',
  'inventoryVariance',
  'expenses',
  'badDebt',
  'cashOverShort',
] as const;
export type Account = (typeof ACCOUNTS)[number];

/** One side of a posting. A positive amount is a debit and a negative amount is a credit. */
export interface PostingLine {
  account: Account;
  amount: Money;
}

export function debitAccount(account: Account, amount: Money): PostingLine {
  return { account, amount };
}

export function creditAccount(account: Account, amount: Money): PostingLine {
  return { account, amount: negateAmount(amount) };
}

/** Nets posting to one entry per account and drops zero entries. Throws if debits differ from credits. */
export function buildLedgerEntries(documentId: string, posting: readonly PostingLine[]) {
  const amountByAccount = new Map<Account, Money>();
  let debitTotal = 0;
  let creditTotal = 0;
  for (const { account, amount } of posting) {
    amountByAccount.set(account, (amountByAccount.get(account) ?? 0) + amount);
    debitTotal += Math.max(amount, 0);
    creditTotal += Math.max(-amount, 0);
  }
  if (debitTotal !== creditTotal) {
    throw new Error(
      `Unbalanced posting: documentId=${documentId}, debitTotal=${debitTotal}, creditTotal=${creditTotal}`,
    );
  }
  return [...amountByAccount]
    .filter(([, amount]) => amount !== 0)
    .map(([account, amount]) => ({ account, debit: Math.max(amount, 0), credit: Math.max(-amount, 0) }));
}
