import { use, useEffect, useState } from 'react';

import { useServiceContext } from '@/components/contexts';
import { useDebouncedDataVersion } from '@/components/data/useDebouncedDataVersion';
import { countAlertedProducts } from '@/services/alerts/alertSubjects';
import { ErrorReporterContext } from '@/ui/useAsyncAction';

/** The number for the Stock tab's badge. It needs no notification permission. */
export function useStockAlertCount(): number {
  const context = useServiceContext();
  const dataVersion = useDebouncedDataVersion();
  const reportError = use(ErrorReporterContext);
  const [productCount, setProductCount] = useState(0);
  useEffect(() => {
    if (dataVersion !== null) countAlertedProducts(context).then(setProductCount, reportError);
  }, [context, dataVersion, reportError]);
  return productCount;
}
