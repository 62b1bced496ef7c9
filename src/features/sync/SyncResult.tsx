import { useNavigation } from '@react-navigation/native';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { StyleSheet, View } from 'react-native';

import { useIsOwner } from '@/components/contexts';
import { ScreenFooter } from '@/components/screen/ScreenFooter';
import { useLocalization } from '@/i18n/useLocalization';
import { formatDeviceName } from '@/services/sync/formatDeviceName';
import type { MergeResult } from '@/services/sync/mergeChangeSet';
import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { ScrollContent } from '@/ui/ScrollContent';
import { StatusMessage } from '@/ui/StatusMessage';
import { Text } from '@/ui/Text';
import { useAnnouncement } from '@/ui/useAnnouncement';

import { ConflictList } from './ConflictList';
import { formatChangeCounts } from './formatChangeCounts';

export function SyncResult({ result }: { result: MergeResult }) {
  const { t } = useLocalization();
  const navigation = useNavigation();
  const isOwner = useIsOwner();
  const title = t('sync.result.title');
  useAnnouncement(title);
  return (
    <>
      <ScrollContent>
        <View style={styles.summary}>
          <StatusMessage icon={CircleCheck} tone="green" title={title} />
          <Card>
            <Text variant="secondary" align="center">
              {t('sync.result.receivedFrom', { name: formatDeviceName(result.sender, t) })}
            </Text>
            <Text variant="subtitle" align="center">
              {formatChangeCounts(result.changeCounts, t)}
            </Text>
          </Card>
        </View>
        {isOwner && <ConflictList />}
      </ScrollContent>
      <ScreenFooter>
        <Button label={t('common.done')} onPress={() => navigation.goBack()} />
      </ScreenFooter>
    </>
  );
}

const styles = StyleSheet.create({ summary: { flexGrow: 1, justifyContent: 'center' } });
