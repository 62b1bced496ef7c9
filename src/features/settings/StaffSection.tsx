import { useNavigation } from '@react-navigation/native';
import KeyRound from 'lucide-react-native/icons/key-round';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Smartphone from 'lucide-react-native/icons/smartphone';
import UserPlus from 'lucide-react-native/icons/user-plus';

import { useIsOwner } from '@/components/contexts';
import { useLocalization } from '@/i18n/useLocalization';
import { NavigationRow } from '@/ui/NavigationRow';
import { RowGroup } from '@/ui/RowGroup';
import { SectionTitle } from '@/ui/SectionTitle';

export function StaffSection() {
  const { t } = useLocalization();
  const navigation = useNavigation();
  const isOwner = useIsOwner();
  return (
    <>
      <SectionTitle title={t('settings.sections.staff')} />
      <RowGroup>
        <NavigationRow
          icon={RefreshCw}
          tone="green"
          title={t('settings.sync')}
          onPress={() => navigation.navigate('Sync')}
        />
        {isOwner && (
          <NavigationRow
            icon={UserPlus}
            tone="yellow"
            title={t('settings.inviteDevice')}
            onPress={() => navigation.navigate('InviteDevice')}
          />
        )}
        <NavigationRow
          icon={Smartphone}
          tone="blue"
          title={t('settings.devices')}
          onPress={() => navigation.navigate('Devices')}
        />
        {isOwner && (
          <NavigationRow
            icon={KeyRound}
            tone="purple"
            title={t('settings.pin.title')}
            onPress={() => navigation.navigate('OwnerPin')}
          />
        )}
      </RowGroup>
    </>
  );
}
