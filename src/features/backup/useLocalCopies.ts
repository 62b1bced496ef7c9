import { use, useEffect, useState } from 'react';

import { useDependencies } from '@/components/contexts';
import { listLocalCopies, type LocalCopy } from '@/services/backup/localCopies';
import { ErrorReporterContext } from '@/ui/useAsyncAction';

/** Does not use the query cache, which the startup error screen lacks. */
export function useLocalCopies(): LocalCopy[] {
  const dependencies = useDependencies();
  const reportError = use(ErrorReporterContext);
  const [localCopies, setLocalCopies] = useState<LocalCopy[]>([]);
  useEffect(() => {
    listLocalCopies(dependencies).then(setLocalCopies, reportError);
  }, [dependencies, reportError]);
  return localCopies;
}
