import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';

import { useLocalization } from '@/i18n/useLocalization';

import { Button } from './Button';
import { StatusMessage } from './StatusMessage';

interface ErrorStateProps {
  error: unknown;
  onRetry: () => unknown;
  title?: string;
  /** Further recovery actions. */
  children?: ReactNode;
}

export function ErrorState({ error, onRetry, title, children }: ErrorStateProps) {
  const { t, formatError } = useLocalization();
  return (
    <StatusMessage
      icon={CircleAlert}
      tone="red"
      title={title ?? t('common.loadFailed')}
      message={formatError(error)}
    >
      <Button label={t('common.retry')} onPress={onRetry} />
      {children}
    </StatusMessage>
  );
}
