import QrCode from 'lucide-react-native/icons/qr-code';
import ShoppingBasket from 'lucide-react-native/icons/shopping-basket';
import Smartphone from 'lucide-react-native/icons/smartphone';
import UserPlus from 'lucide-react-native/icons/user-plus';

import { ScreenFooter } from '@/components/screen/ScreenFooter';
import { useLocalization } from '@/i18n/useLocalization';
import { Button } from '@/ui/Button';
import { EmptyState } from '@/ui/EmptyState';
import { Notice } from '@/ui/Notice';

export function InviteIntroduction({ onCreate }: { onCreate: () => unknown }) {
  const { t } = useLocalization();
  return (
    <>
      <EmptyState
        icon={UserPlus}
        accentIcons={[QrCode, Smartphone, ShoppingBasket]}
        title={t('sync.invite.title')}
        message={t('sync.invite.message')}
      >
        <Notice tone="blue" message={t('sync.invite.trustNotice')} />
      </EmptyState>
      <ScreenFooter>
        <Button icon={QrCode} label={t('sync.invite.create')} onPress={onCreate} />
      </ScreenFooter>
    </>
  );
}
