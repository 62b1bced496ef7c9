import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';

import { useLocalization } from '@/i18n/useLocalization';
import { IconButton } from '@/ui/IconButton';
import { ConfirmSheet } from '@/ui/sheets/ConfirmSheet';

export function DiscardDraftButton({ title, onDiscard }: { title: string; onDiscard: () => unknown }) {
  const { t } = useLocalization();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <IconButton icon={Trash} label={t('common.delete')} onPress={() => setIsConfirming(true)} />
      {isConfirming && (
        <ConfirmSheet
          title={title}
          message={t('purchasing.discardMessage')}
          confirmLabel={t('common.delete')}
          cancelLabel={t('common.keepEditing')}
          isDestructive
          onConfirm={onDiscard}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
