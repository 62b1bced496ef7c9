import { keepPreviousData, useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { use } from 'react';

import type { Page } from '@/services/paging';
import type { ServiceContext } from '@/services/ServiceContext';

import { useServiceContext } from '../contexts';
import { ScreenFocusContext } from '../navigation/ScreenFocusContext';

const serviceIds = new Map<object, number>();

/** Identifies service in a query key. Its name cannot, because a release build minifies names. */
function getServiceId(service: object): number {
  const serviceId = serviceIds.get(service) ?? serviceIds.size;
  serviceIds.set(service, serviceId);
  return serviceId;
}

/**
 * Runs a module-level read service with a JSON-serializable input. After a command, the focused screen
 * refetches at once and any other screen when it regains focus.
 */
export function useServiceQuery<Inputs extends unknown[], Result>(
  service: (context: ServiceContext, ...inputs: Inputs) => Promise<Result>,
  ...inputs: Inputs
) {
  const context = useServiceContext();
  return useQuery({
    queryKey: [getServiceId(service), ...inputs],
    queryFn: () => service(context, ...inputs),
    subscribed: use(ScreenFocusContext),
  });
}

function flattenPages<Row>({ pages }: { pages: Page<Row, unknown>[] }): Row[] {
  return pages.flatMap((page) => page.rows);
}

/** Like useServiceQuery, for a paged service. The previous rows stay visible while a new input loads. */
export function usePagedQuery<Input, Row, Cursor>(
  service: (context: ServiceContext, input: Input) => Promise<Page<Row, Cursor>>,
  input: NoInfer<Input>,
) {
  const context = useServiceContext();
  return useInfiniteQuery({
    queryKey: [getServiceId(service), input, 'paged'],
    queryFn: ({ pageParam }) => service(context, { ...input, cursor: pageParam }),
    initialPageParam: null as Cursor | null,
    getNextPageParam: (lastPage) => lastPage.nextCursor,
    select: flattenPages<Row>,
    placeholderData: keepPreviousData,
    subscribed: use(ScreenFocusContext),
  });
}
