import { use, useEffect, useEffectEvent } from 'react';

import { useBusiness, useDependencies, useSession } from '@/components/contexts';
import { useCommand } from '@/components/data/useCommand';
import { useLocalization } from '@/i18n/useLocalization';
import { activateLicenseKey, updateProStatus } from '@/services/license/proPurchase';
import { ErrorReporterContext } from '@/ui/useAsyncAction';
import { useToast } from '@/ui/useToast';

/** Activates a license key that arrives by deep link, or with the business after a restore or a sync. */
export function useLicenseActivation(): void {
  const { t } = useLocalization();
  const { links, proEntitlement } = useDependencies();
  const { isPro } = useSession();
  const { licenseKey } = useBusiness();
  const activateKey = useCommand(activateLicenseKey);
  const callStore = useCommand(updateProStatus);
  const showToast = useToast();
  const reportError = use(ErrorReporterContext);

  const handleUrl = useEffectEvent((url: string | null) => {
    if (isPro || !url?.includes('license?key=')) return;
    activateKey(proEntitlement, url).then(() => showToast(t('license.active')), reportError);
  });

  useEffect(() => {
    void links.getInitialUrl().then((url) => handleUrl(url));
    return links.subscribeToUrls((url) => handleUrl(url));
  }, [links]);

  useEffect(() => {
    if (isPro || licenseKey === null) return;
    callStore(proEntitlement, 'restore').catch((error: unknown) =>
      console.warn('License key verification failed', error),
    );
  }, [callStore, isPro, licenseKey, proEntitlement]);
}
