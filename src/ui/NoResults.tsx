import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';

import { useLocalization } from '@/i18n/useLocalization';

import { StatusMessage } from './StatusMessage';

export function NoResults({ children }: { children?: ReactNode }) {
  const { t } = useLocalization();
  return (
    <StatusMessage icon={SearchX} title={t('common.noResults')} message={t('common.noResultsHint')}>
      {children}
    </StatusMessage>
  );
}
