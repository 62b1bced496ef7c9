import { useState } from 'react';

import type { Routes } from '@/components/navigation/Routes';
import type { StockFilter } from '@/domain/stockStatus';

export interface ListCriteria {
  query: string;
  filter: StockFilter;
  categoryId: string | null;
}

export const DEFAULT_CRITERIA: ListCriteria = { query: '', filter: 'all', categoryId: null };

/** Each navigation with routeParams selects their filter and clears the search and the category. */
export function useListCriteria(routeParams: Routes['Stock']) {
  const routeCriteria = { ...DEFAULT_CRITERIA, filter: routeParams?.filter ?? 'all' };
  const [criteria, setCriteria] = useState<ListCriteria>(routeCriteria);
  const [appliedParams, setAppliedParams] = useState(routeParams);
  if (routeParams && routeParams !== appliedParams) {
    setAppliedParams(routeParams);
    setCriteria(routeCriteria);
  }
  return {
    criteria,
    updateCriteria: (patch: Partial<ListCriteria>) => setCriteria((current) => ({ ...current, ...patch })),
  };
}
