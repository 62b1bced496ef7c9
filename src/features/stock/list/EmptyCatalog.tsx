import { useNavigation } from '@react-navigation/native';
import PackageOpen from 'lucide-react-native/icons/package-open';
import ScanBarcode from 'lucide-react-native/icons/scan-barcode';

import { useIsOwner } from '@/components/contexts';
import { useLocalization } from '@/i18n/useLocalization';
import { Button } from '@/ui/Button';
import { EmptyState } from '@/ui/EmptyState';

export function EmptyCatalog({ onScan }: { onScan: () => void }) {
  const { t } = useLocalization();
  const navigation = useNavigation();
  if (!useIsOwner()) {
    return (
      <EmptyState
        icon={PackageOpen}
        title={t('stock.empty.staffTitle')}
        message={t('stock.empty.staffMessage')}
      />
    );
  }
  return (
    <EmptyState icon={PackageOpen} title={t('stock.empty.title')} message={t('stock.empty.message')}>
      <Button icon={ScanBarcode} label={t('stock.empty.scan')} onPress={onScan} />
      <Button
        variant="secondary"
        label={t('stock.empty.manual')}
        onPress={() => navigation.navigate('ProductForm')}
      />
      <Button
        variant="text"
        label={t('stock.importProducts')}
        onPress={() => navigation.navigate('Import', { entity: 'products' })}
      />
    </EmptyState>
  );
}
