import { creditAccount, debitAccount, type Account, type PostingLine } from '@/domain/ledger';
import type { StockMovementResult } from '@/domain/stockMovement';

/** Posts the cost of the moved goods against account, and any costing difference to `cogs`. */
export function buildAdjustmentPosting(
  account: Account,
  { valueDelta, costDelta }: StockMovementResult,
): PostingLine[] {
  return [
    debitAccount('inventory', valueDelta),
    debitAccount('cogs', costDelta - valueDelta),
    creditAccount(account, costDelta),
  ];
}
