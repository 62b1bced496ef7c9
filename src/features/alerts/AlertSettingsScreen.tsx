import Bell from 'lucide-react-native/icons/bell';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import PackageMinus from 'lucide-react-native/icons/package-minus';

import { useAlertPermission } from '@/components/alerts/useAlertPermission';
import { useDependencies } from '@/components/contexts';
import { QueryView } from '@/components/data/QueryView';
import { useServiceQuery } from '@/components/data/useServiceQuery';
import { Screen } from '@/components/screen/Screen';
import { useLocalization } from '@/i18n/useLocalization';
import { getAlertSettings } from '@/services/alerts/alertSettings';
import { IconTile } from '@/ui/IconTile';
import { ListRow } from '@/ui/ListRow';
import { Notice } from '@/ui/Notice';
import { RowGroup } from '@/ui/RowGroup';
import { ScrollContent } from '@/ui/ScrollContent';
import { SectionTitle } from '@/ui/SectionTitle';
import { SwitchRow } from '@/ui/SwitchRow';
import { Text } from '@/ui/Text';

export function AlertSettingsScreen() {
  const { t } = useLocalization();
  const { links } = useDependencies();
  const query = useServiceQuery(getAlertSettings);
  const { permission, updateAlertPreference } = useAlertPermission();
  return (
    <Screen title={t('settings.alerts')}>
      <QueryView query={query}>
        {({ isEnabled }) => (
          <ScrollContent>
            <RowGroup>
              <SwitchRow
                leading={<IconTile icon={Bell} tone="red" />}
                title={t('alerts.channelName')}
                subtitle={t('alerts.deliveryTime')}
                value={isEnabled && permission !== 'requestable'}
                onChange={updateAlertPreference}
              />
            </RowGroup>
            {isEnabled && permission === 'blocked' && (
              <Notice
                tone="yellow"
                message={t('alerts.permissionDenied')}
                action={{ label: t('common.openSettings'), onPress: links.openAppSettings }}
              />
            )}
            <SectionTitle title={t('alerts.contents')} />
            <RowGroup>
              <ListRow
                leading={<IconTile icon={CalendarClock} tone="yellow" />}
                title={t('alerts.expiryTitle')}
                subtitle={t('alerts.expiryRule')}
              />
              <ListRow
                leading={<IconTile icon={PackageMinus} tone="blue" />}
                title={t('alerts.lowStockTitle')}
                subtitle={t('alerts.lowStockRule')}
              />
            </RowGroup>
            <Text variant="secondary">{t('alerts.badgeHint')}</Text>
          </ScrollContent>
        )}
      </QueryView>
    </Screen>
  );
}
