import Phone from 'lucide-react-native/icons/phone';

import { buildTelephoneUrl } from '@/domain/phoneNumber';
import { useLocalization } from '@/i18n/useLocalization';
import { useToast } from '@/ui/useToast';

import { useDependencies } from '../contexts';
import { ActionTile } from './ActionTile';

/** Opens the dialer, or offers to add the missing number. */
export function CallTile({ phone, onAddPhone }: { phone: string; onAddPhone: () => void }) {
  const { t } = useLocalization();
  const { links } = useDependencies();
  const showToast = useToast();
  const url = buildTelephoneUrl(phone);
  if (url === null) return <ActionTile icon={Phone} label={t('customers.addPhone')} onPress={onAddPhone} />;

  // iOS rejects in the same way when there is no dialer and when the user cancels its call prompt.
  const openDialer = () => links.openUrl(url).catch(() => showToast(t('customers.callNotStarted')));
  return <ActionTile icon={Phone} label={t('customers.call')} onPress={openDialer} />;
}
