import { View } from 'react-native';

import { useLocalization } from '@/i18n/useLocalization';
import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { layoutStyles } from '@/ui/layoutStyles';
import { ProgressBar } from '@/ui/ProgressBar';
import { Text } from '@/ui/Text';

import type { LongTask } from './useLongTask';

/** Replaces a footer's action while task runs. It is not a modal, so a share sheet can follow it on iOS. */
export function TaskProgress({
  label,
  task,
}: {
  label: string;
  task: Pick<LongTask, 'completedFraction' | 'cancelTask'>;
}) {
  const { t, formatPercentText } = useLocalization();
  return (
    <Card style={layoutStyles.stack}>
      <View style={layoutStyles.row}>
        <Text weight={500} style={layoutStyles.fill}>
          {label}
        </Text>
        <Text variant="secondary">{formatPercentText((task.completedFraction * 100).toFixed(0))}</Text>
      </View>
      <ProgressBar label={label} fraction={task.completedFraction} />
      <Button label={t('common.cancel')} variant="secondary" onPress={task.cancelTask} />
    </Card>
  );
}
