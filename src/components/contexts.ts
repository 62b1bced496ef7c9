import { createContext, use, type Context } from 'react';

import type { CalendarDate } from '@/domain/calendarDate';
import type { AppDependencies } from '@/platform/AppDependencies';
import type { Business } from '@/services/business/getBusiness';
import type { ServiceContext } from '@/services/ServiceContext';
import type { Session } from '@/services/session/getSession';

export const DependenciesContext = createContext<AppDependencies | null>(null);
export const ServicesContext = createContext<ServiceContext | null>(null);
export const SessionContext = createContext<Session | null>(null);
export const CurrentDateContext = createContext<CalendarDate | null>(null);
export const RestartContext = createContext<(() => void) | null>(null);

function useRequiredContext<Value>(context: Context<Value | null>, contextName: string): Value {
  const value = use(context);
  if (value === null) throw new Error(`Context has no provider: contextName=${contextName}`);
  return value;
}

export function useDependencies(): AppDependencies {
  return useRequiredContext(DependenciesContext, 'DependenciesContext');
}

/** For one-off reads and draft writes. Prefer useServiceQuery and useCommand, which keep screens current. */
export function useServiceContext(): ServiceContext {
  return useRequiredContext(ServicesContext, 'ServicesContext');
}

export function useSession(): Session {
  return useRequiredContext(SessionContext, 'SessionContext');
}

export function useBusiness(): Business {
  const { business } = useSession();
  if (!business) throw new Error('useBusiness requires a business: session.business is null');
  return business;
}

export function useIsOwner(): boolean {
  return useSession().role === 'owner';
}

/** Unlike useIsOwner, it stays true in staff mode. */
export function useIsOwnerDevice(): boolean {
  return useBusiness().ownerDeviceId === useServiceContext().deviceId;
}

/** Today's date. It re-renders the caller after midnight. */
export function useCurrentDate(): CalendarDate {
  return useRequiredContext(CurrentDateContext, 'CurrentDateContext');
}

/** Returns a function that unmounts every screen, closes the database and opens it again. */
export function useRestartApp(): () => void {
  return useRequiredContext(RestartContext, 'RestartContext');
}
