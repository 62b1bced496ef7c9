import BellRing from 'lucide-react-native/icons/bell-ring';

import { useLocalization } from '@/i18n/useLocalization';
import { shouldOfferAlerts } from '@/services/alerts/alertSettings';
import { Button } from '@/ui/Button';
import { IconTile } from '@/ui/IconTile';
import { ListRow } from '@/ui/ListRow';
import { RowGroup } from '@/ui/RowGroup';

import { ButtonRow } from '../ButtonRow';
import { useAlertPermission } from './useAlertPermission';
import { useServiceQuery } from '../data/useServiceQuery';
import { ScreenFooter } from '../screen/ScreenFooter';

/** Explains alerts before the system asks, once the first expiry date or low-stock threshold exists. */
export function AlertPermissionPrompt() {
  const { t } = useLocalization();
  const { data: isOfferDue } = useServiceQuery(shouldOfferAlerts);
  const { permission, updateAlertPreference } = useAlertPermission();
  if (!isOfferDue || permission !== 'requestable') return null;
  return (
    <ScreenFooter>
      <RowGroup>
        <ListRow
          leading={<IconTile icon={BellRing} tone="yellow" />}
          title={t('alerts.promptTitle')}
          subtitle={t('alerts.promptMessage')}
        />
        <ButtonRow>
          <Button variant="text" label={t('alerts.notNow')} onPress={() => updateAlertPreference(false)} />
          <Button variant="text" label={t('alerts.allow')} onPress={() => updateAlertPreference(true)} />
        </ButtonRow>
      </RowGroup>
    </ScreenFooter>
  );
}
