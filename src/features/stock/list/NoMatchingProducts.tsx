import { useNavigation } from '@react-navigation/native';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import PackageOpen from 'lucide-react-native/icons/package-open';
import Plus from 'lucide-react-native/icons/plus';

import { useIsOwner } from '@/components/contexts';
import { parseProductQuery } from '@/domain/barcode';
import { useLocalization } from '@/i18n/useLocalization';
import { Button } from '@/ui/Button';
import { NoResults } from '@/ui/NoResults';
import { StatusMessage } from '@/ui/StatusMessage';

import type { ListCriteria } from './useListCriteria';

interface NoMatchingProductsProps {
  criteria: ListCriteria;
  onClearFilters: () => void;
}

export function NoMatchingProducts({ criteria, onClearFilters }: NoMatchingProductsProps) {
  const { t } = useLocalization();
  const navigation = useNavigation();
  const isOwner = useIsOwner();
  const { filter, categoryId } = criteria;
  const query = criteria.query.trim();
  const clearButton = <Button variant="text" label={t('stock.clearFilters')} onPress={onClearFilters} />;
  const addProduct = () => navigation.navigate('ProductForm', parseProductQuery(query));

  if (query === '') {
    return (
      <StatusMessage
        icon={filter === 'all' ? PackageOpen : CircleCheck}
        tone={filter === 'all' ? 'neutral' : 'green'}
        title={t(`stock.noMatches.${filter}`)}
      >
        {clearButton}
      </StatusMessage>
    );
  }
  if (filter !== 'all' || categoryId !== null) return <NoResults>{clearButton}</NoResults>;
  return (
    <NoResults>
      {isOwner && (
        <Button variant="text" icon={Plus} label={t('stock.addAsNewProduct')} onPress={addProduct} />
      )}
    </NoResults>
  );
}
