import { useStockAlerts } from '@/features/alerts/useStockAlerts';
import { useRestoreConfirmation } from '@/features/backup/useRestoreConfirmation';
import { usePendingImport } from '@/features/onboarding/usePendingImport';
import { useLicenseActivation } from '@/features/settings/useLicenseActivation';

/** Runs while a business is open. It is a leaf component, so that its updates re-render no screen. */
export function BusinessEffects() {
  useLicenseActivation();
  usePendingImport();
  useRestoreConfirmation();
  useStockAlerts();
  return null;
}
