import { parseISO } from 'date-fns/parseISO';
import { maxBy } from 'es-toolkit/array';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLocalization } from '@/i18n/useLocalization';
import type { SalesChart } from '@/services/reports/queries/getSalesChart';
import { Text } from '@/ui/Text';
import { useTheme } from '@/ui/theme';
import { Touchable } from '@/ui/Touchable';

import { ChartAxis } from './ChartAxis';

const CHART_HEIGHT = 104;
const MINIMUM_BAR_HEIGHT = 3;

type Bar = SalesChart['bars'][number];

/** Highlights the highest bar, or the one last pressed, and states its value. */
export function SalesBarChart({ chart }: { chart: SalesChart }) {
  const theme = useTheme();
  const { t, formatMoney, formatTime, formatDatePattern, formatWeekdayDate } = useLocalization();
  const [selectedStart, setSelectedStart] = useState<string | null>(null);
  const highestBar = maxBy(
    chart.bars.filter((bar) => bar.totalSales > 0),
    (bar) => bar.totalSales,
  );
  const selectedBar = chart.bars.find((bar) => bar.start === selectedStart) ?? highestBar;

  function formatBarStart(start: string): string {
    if (chart.interval === 'hour') return formatTime(parseISO(start).getTime());
    return chart.interval === 'day' ? formatWeekdayDate(start) : formatDatePattern(start, 'LLLL yyyy');
  }

  const describeBar = (bar: Bar) => `${formatBarStart(bar.start)} · ${formatMoney(bar.totalSales)}`;

  function getBarStyle(bar: Bar) {
    if (!highestBar || bar.totalSales <= 0) return { backgroundColor: theme.fill };
    return {
      height: (CHART_HEIGHT * bar.totalSales) / highestBar.totalSales,
      backgroundColor: bar === selectedBar ? theme.primary : theme.mutedPrimary,
    };
  }

  return (
    <View style={styles.chart}>
      {selectedBar && (
        <Text
          variant="label"
          weight={600}
          color={theme.primary}
          align={chart.bars.indexOf(selectedBar) < chart.bars.length / 2 ? 'start' : 'end'}
        >
          {describeBar(selectedBar)}
        </Text>
      )}
      <View style={styles.plot}>
        {chart.bars.map((bar) => (
          <Touchable
            key={bar.start}
            label={describeBar(bar)}
            aria-selected={bar === selectedBar}
            onPress={() => setSelectedStart(bar.start)}
            style={styles.column}
          >
            <View style={[styles.bar, getBarStyle(bar)]} />
          </Touchable>
        ))}
        {!highestBar && (
          <View style={[StyleSheet.absoluteFill, styles.emptyMessage]}>
            <Text variant="secondary" align="center" maxFontSizeMultiplier={1.5}>
              {t('reports.overview.noSales')}
            </Text>
          </View>
        )}
      </View>
      <ChartAxis chart={chart} />
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { gap: 6, paddingTop: 6 },
  plot: { height: CHART_HEIGHT, flexDirection: 'row' },
  column: { flex: 1, alignItems: 'center', justifyContent: 'flex-end' },
  bar: { width: '80%', maxWidth: 72, minHeight: MINIMUM_BAR_HEIGHT, borderRadius: 7 },
  emptyMessage: { justifyContent: 'center' },
});
