import { findBusiness, type Business } from '../business/getBusiness';
import { listVatRates } from '../business/vatRates';
import { getIsPro } from '../license/proStatus';
import type { ServiceContext } from '../ServiceContext';
import { getPreferences, type Preferences } from './preferences';
import { getRole, type Role } from './role';

/** The state that every screen depends on. Its size does not grow with the catalog or the sales history. */
export interface Session {
  business: Business | null;
  preferences: Preferences;
  role: Role;
  isPro: boolean;
  /** In basis points, ascending. */
  vatRates: number[];
  /** False while every rate is 0, which hides all VAT fields. */
  isVatEnabled: boolean;
}

export async function getSession(context: ServiceContext): Promise<Session> {
  const vatRates = await listVatRates(context);
  return {
    business: await findBusiness(context),
    preferences: await getPreferences(context),
    role: await getRole(context),
    isPro: await getIsPro(context),
    vatRates,
    isVatEnabled: vatRates.some((rateBasisPoints) => rateBasisPoints > 0),
  };
}
