import { useState } from 'react';

import { UpgradeSheet } from '@/components/UpgradeSheet';
import { hasErrorCode } from '@/domain/errors/DomainError';

/** Opens upgradeSheet, which the caller renders, when an action reaches the free product limit. */
export function useProductLimit() {
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  async function runWithinLimit(action: () => Promise<unknown>): Promise<void> {
    try {
      await action();
    } catch (error) {
      if (!hasErrorCode(error, 'productLimitReached')) throw error;
      setIsSheetOpen(true);
    }
  }

  return {
    runWithinLimit,
    upgradeSheet: isSheetOpen && <UpgradeSheet reason="productLimit" onClose={() => setIsSheetOpen(false)} />,
  };
}
