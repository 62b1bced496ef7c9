import { useState } from 'react';

import { UpgradeSheet } from '@/components/UpgradeSheet';
import { useLocalization } from '@/i18n/useLocalization';
import type { SkippedRow } from '@/services/import/SkippedRow';
import { FREE_PRODUCT_LIMIT } from '@/services/license/productCapacity';
import { Notice } from '@/ui/Notice';

export function ProductLimitNotice({ skippedRows }: { skippedRows: readonly SkippedRow[] }) {
  const { t } = useLocalization();
  const [isUpgradeSheetOpen, setIsUpgradeSheetOpen] = useState(false);
  const excessRowCount = skippedRows.filter((row) => row.reason === 'productLimitReached').length;
  return (
    <>
      {excessRowCount > 0 && (
        <Notice
          tone="yellow"
          message={t('importExport.rowsPastLimit', { limit: FREE_PRODUCT_LIMIT, count: excessRowCount })}
          action={{ label: t('importExport.getPro'), onPress: () => setIsUpgradeSheetOpen(true) }}
        />
      )}
      {isUpgradeSheetOpen && (
        <UpgradeSheet reason="productLimit" onClose={() => setIsUpgradeSheetOpen(false)} />
      )}
    </>
  );
}
