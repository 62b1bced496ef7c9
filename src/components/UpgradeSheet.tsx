import { useMutation } from '@tanstack/react-query';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import FileText from 'lucide-react-native/icons/file-text';
import Package from 'lucide-react-native/icons/package';
import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import * as v from 'valibot';

import { noteSchema } from '@/domain/inputSchemas';
import { useLocalization } from '@/i18n/useLocalization';
import type { ProEntitlement } from '@/platform/ProEntitlement';
import { FREE_PRODUCT_LIMIT } from '@/services/license/productCapacity';
import { activateLicenseKey, updateProStatus } from '@/services/license/proPurchase';
import { Button } from '@/ui/Button';
import { IconTile } from '@/ui/IconTile';
import { ListRow } from '@/ui/ListRow';
import { Notice } from '@/ui/Notice';
import { RowGroup } from '@/ui/RowGroup';
import { Sheet } from '@/ui/sheets/Sheet';
import { StatusMessage } from '@/ui/StatusMessage';
import { Text } from '@/ui/Text';

import { useDependencies, useSession } from './contexts';
import { useCommand } from './data/useCommand';
import { TextSheet } from './form/TextSheet';

const BENEFITS = [
  { name: 'products', icon: Package, tone: 'yellow' },
  { name: 'reports', icon: ChartColumn, tone: 'purple' },
  { name: 'documents', icon: FileText, tone: 'blue' },
] as const;

const pastedKeySchema = v.pipe(noteSchema, v.nonEmpty('valueRequired'));

interface UpgradeSheetProps {
  reason: 'productLimit' | 'reports' | 'general';
  onClose: () => void;
}

export function UpgradeSheet({ reason, onClose }: UpgradeSheetProps) {
  const { t, formatError } = useLocalization();
  const { proEntitlement } = useDependencies();
  const { isPro } = useSession();
  const callStore = useCommand(updateProStatus);
  const activateKey = useCommand(activateLicenseKey);
  const [isKeySheetOpen, setIsKeySheetOpen] = useState(false);
  const {
    mutate: runOperation,
    variables: operation = 'getProduct',
    error,
    isPending,
    isSuccess,
  } = useMutation({
    mutationFn: (storeOperation: keyof ProEntitlement) => callStore(proEntitlement, storeOperation),
    networkMode: 'always',
  });
  useEffect(() => runOperation('getProduct'), [runOperation]);

  const purchaseActions = (
    <>
      {error && (
        <Notice
          tone="red"
          message={formatError(error)}
          action={{ label: t('common.retry'), onPress: () => runOperation(operation) }}
        />
      )}
      {isSuccess && operation !== 'getProduct' && (
        <Notice tone="blue" message={t(`license.notOwnedAfter.${operation}`)} />
      )}
      <Button label={t('license.purchase')} disabled={isPending} onPress={() => runOperation('purchase')} />
      <View style={styles.secondaryActions}>
        <Button variant="text" label={t('license.enterKey')} onPress={() => setIsKeySheetOpen(true)} />
        <Button variant="text" label={t('license.restore')} onPress={() => runOperation('restore')} />
      </View>
    </>
  );

  return (
    <Sheet
      title={t(isPro ? 'license.pro' : 'license.upgrade')}
      onClose={onClose}
      footer={isPro ? <Button label={t('common.done')} onPress={onClose} /> : purchaseActions}
    >
      {isPro ? (
        <StatusMessage
          icon={BadgeCheck}
          tone="green"
          title={t('license.active')}
          message={t('license.activeMessage')}
        />
      ) : (
        <Text>{t(`license.reasons.${reason}`, { limit: FREE_PRODUCT_LIMIT })}</Text>
      )}
      <RowGroup>
        {BENEFITS.map(({ name, icon, tone }) => (
          <ListRow
            key={name}
            leading={<IconTile icon={icon} tone={tone} />}
            title={t(`license.benefits.${name}`)}
            subtitle={t(`license.benefits.${name}Detail`, { limit: FREE_PRODUCT_LIMIT })}
          />
        ))}
      </RowGroup>
      {isKeySheetOpen && (
        <TextSheet
          title={t('license.enterKey')}
          label={t('license.key')}
          schema={pastedKeySchema}
          initialValue=""
          onSubmit={(text) => activateKey(proEntitlement, text)}
          onClose={() => setIsKeySheetOpen(false)}
        />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  secondaryActions: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-evenly' },
});
