import { sumBy } from 'es-toolkit/math';
import { useEffect, useState } from 'react';

import { listChangeLogHeads } from '@/services/writePath/appendChangeLog';

import { useServiceQuery } from './useServiceQuery';
import { useCurrentDate } from '../contexts';

const DEBOUNCE_DELAY_MS = 1000;

/**
 * Returns a value that changes shortly after the business data or the date does. Work that reads the whole
 * catalog depends on it instead of being a query, so that no sale waits for that work.
 */
export function useDebouncedDataVersion(): string | null {
  const { data: heads = [] } = useServiceQuery(listChangeLogHeads);
  const version = `${useCurrentDate()}:${sumBy(heads, (head) => head.sequenceNumber)}`;
  const [debouncedVersion, setDebouncedVersion] = useState<string | null>(null);
  useEffect(() => {
    const timer = setTimeout(() => setDebouncedVersion(version), DEBOUNCE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [version]);
  return debouncedVersion;
}
