import Store from 'lucide-react-native/icons/store';
import { useState } from 'react';

import { useBusiness } from '@/components/contexts';
import { Screen } from '@/components/screen/Screen';
import { useLocalization } from '@/i18n/useLocalization';
import { Card } from '@/ui/Card';
import { CardList } from '@/ui/CardList';
import { ListRow } from '@/ui/ListRow';
import { Notice } from '@/ui/Notice';
import { Sheet } from '@/ui/sheets/Sheet';
import { StatusMessage } from '@/ui/StatusMessage';
import { Text } from '@/ui/Text';

import licenses from './licenses.json';
import appConfig from '../../../app.json';

export function AboutScreen() {
  const { t } = useLocalization();
  const business = useBusiness();
  const [selectedPackage, setSelectedPackage] = useState<(typeof licenses)[number] | null>(null);
  return (
    <Screen title={t('settings.about.title')}>
      <CardList
        header={
          <>
            <StatusMessage
              icon={Store}
              tone="green"
              title={t('common.appName')}
              message={t('settings.about.version', { version: appConfig.expo.version })}
            />
            <Notice tone="blue" message={t('settings.about.limits')} />
            <Card>
              <Text variant="secondary">{t('settings.about.businessId')}</Text>
              <Text selectable>{business.id}</Text>
            </Card>
          </>
        }
        rows={licenses}
        getRowKey={({ name }) => name}
        getSectionTitle={() => t('settings.about.licenses')}
        renderRow={(row) => (
          <ListRow
            title={row.name}
            subtitle={row.license}
            hasChevron
            onPress={() => setSelectedPackage(row)}
          />
        )}
      />
      {selectedPackage && (
        <Sheet title={selectedPackage.name} onClose={() => setSelectedPackage(null)}>
          <Text variant="secondary">{selectedPackage.text || selectedPackage.license}</Text>
        </Sheet>
      )}
    </Screen>
  );
}
