import Lock from 'lucide-react-native/icons/lock';

import { useLocalization } from '@/i18n/useLocalization';
import { EmptyState } from '@/ui/EmptyState';

export function OwnerOnlyState({ message }: { message: string }) {
  const { t } = useLocalization();
  return <EmptyState icon={Lock} title={t('common.ownerOnlyTitle')} message={message} />;
}
