import { chunk } from 'es-toolkit/array';
import { StyleSheet, View } from 'react-native';

import { useLocalization } from '@/i18n/useLocalization';
import type { SalesChart } from '@/services/reports/queries/getSalesChart';
import { Text } from '@/ui/Text';

const MAXIMUM_LABEL_COUNT = 7;
const MONTHS_PER_YEAR = 12;

function selectPattern({ interval, bars }: SalesChart): string {
  if (interval === 'hour') return 'HH';
  if (interval === 'month') return bars.length > MONTHS_PER_YEAR ? 'M/yy' : 'LLL';
  return bars.length > MAXIMUM_LABEL_COUNT ? 'd' : 'EEE';
}

/** Labels every bar of a short chart, and the first bar of each equal run of a longer one. */
export function ChartAxis({ chart }: { chart: SalesChart }) {
  const { formatDatePattern } = useLocalization();
  const barsPerLabel = Math.ceil(chart.bars.length / MAXIMUM_LABEL_COUNT);
  const startRuns = chunk(
    chart.bars.map((bar) => bar.start),
    barsPerLabel,
  );
  return (
    <View aria-hidden style={styles.axis}>
      {startRuns.map(([start = '', ...otherStarts]) => (
        <Text
          key={start}
          variant="label"
          weight={400}
          align={barsPerLabel === 1 ? 'center' : 'start'}
          numberOfLines={1}
          allowFontScaling={false}
          style={{ flex: otherStarts.length + 1 }}
        >
          {otherStarts.length + 1 === barsPerLabel && formatDatePattern(start, selectPattern(chart))}
        </Text>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ axis: { flexDirection: 'row' } });
