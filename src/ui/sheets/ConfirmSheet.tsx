import type { ReactNode } from 'react';

import { useLocalization } from '@/i18n/useLocalization';

import { Button } from '../Button';
import { Text } from '../Text';
import { Sheet } from './Sheet';

interface ConfirmSheetProps {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  /** The sheet closes when it resolves, and shows the error when it rejects. */
  onConfirm: () => unknown;
  onClose: () => void;
  /** Figures that support the decision. */
  children?: ReactNode;
}

export function ConfirmSheet({
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive,
  onConfirm,
  onClose,
  children,
}: ConfirmSheetProps) {
  const { t } = useLocalization();

  async function confirmAction() {
    await onConfirm();
    onClose();
  }

  return (
    <Sheet
      title={title}
      onClose={onClose}
      footer={
        <>
          <Button
            label={confirmLabel}
            variant={isDestructive ? 'danger' : 'primary'}
            onPress={confirmAction}
          />
          <Button label={cancelLabel ?? t('common.cancel')} variant="secondary" onPress={onClose} />
        </>
      }
    >
      <Text>{message}</Text>
      {children}
    </Sheet>
  );
}
