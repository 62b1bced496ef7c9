import Clock from 'lucide-react-native/icons/clock';
import Undo from 'lucide-react-native/icons/undo-2';

import { useLocalization } from '@/i18n/useLocalization';
import type { LocalCopy } from '@/services/backup/localCopies';
import { NavigationRow } from '@/ui/NavigationRow';

const ICONS = { safetyCopy: Undo, snapshot: Clock };

export function LocalCopyRow({ localCopy, onPress }: { localCopy: LocalCopy; onPress: () => void }) {
  const { t, formatRelativeDateTime } = useLocalization();
  return (
    <NavigationRow
      icon={ICONS[localCopy.kind]}
      tone="purple"
      title={t(`backup.localCopies.${localCopy.kind}`)}
      subtitle={formatRelativeDateTime(localCopy.savedAt)}
      onPress={onPress}
    />
  );
}
