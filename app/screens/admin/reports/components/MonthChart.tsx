import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { BarChart } from 'react-native-chart-kit/v2';
import { Muted } from '@/components/Muted';
import { Panel } from '@/components/Panel';
import { SPACE, useAppTheme } from '@/constants/theme';
import type { Report } from '@/contract/reports';
import { useFormat } from '@/hooks/useFormat';

const HEIGHT = 200;
const NARROWEST_BAR = 12;
const DIGIT_WIDTH = 9;
/** Room above the tallest bar for its value. */
const HEADROOM = 1.15;

interface Props {
  months: Report['byMonth'];
  style: StyleProp<ViewStyle>;
}

type Bar = { label: string; name: string; count: number };

function yearBars(months: Report['byMonth']): Bar[] {
  const years = new Map<string, number>();
  for (const { month, count } of months) {
    const year = month.slice(0, 4);
    years.set(year, (years.get(year) ?? 0) + count);
  }
  return [...years].map(([year, count]) => ({
    label: year,
    name: year,
    count,
  }));
}

/** A bar for each month, or for each year once the months no longer fit. */
export function MonthChart({ months, style }: Props): ReactElement {
  const { t } = useTranslation();
  const { colors, fonts } = useAppTheme();
  const format = useFormat();
  const [width, setWidth] = useState(0);

  const monthBars = months.map(({ month, count }) => ({
    label: format.month(month),
    name: format.month(month, 'long'),
    count,
  }));
  const byYear =
    width > 0 && months.length > Math.max(12, width / NARROWEST_BAR);
  const bars = byYear ? yearBars(months) : monthBars;
  const most = Math.max(...bars.map(({ count }) => count));
  const valuesFit = String(most).length * DIGIT_WIDTH < width / bars.length;

  return (
    <Panel
      icon="chart-bar"
      style={style}
      title={t(byYear ? 'reports.byYear' : 'reports.byMonth')}
    >
      <Muted>
        {[...new Set([monthBars[0]?.name, monthBars.at(-1)?.name])].join(' – ')}
      </Muted>
      <View
        onLayout={event => setWidth(event.nativeEvent.layout.width)}
        testID="chart-area"
        style={styles.chart}
      >
        {width > 0 && (
          <BarChart
            data={bars}
            xKey="name"
            yKey="count"
            width={width}
            height={HEIGHT}
            formatXLabel={(_name, index) => bars[index].label}
            formatYLabel={String}
            yDomain={{ min: 0, max: most * HEADROOM, nice: !valuesFit }}
            showValuesOnTopOfBars={valuesFit}
            showYAxisLabels={!valuesFit}
            showHorizontalGridLines={!valuesFit}
            accessibilityLabel={bars
              .map(({ name, count }) => `${name}: ${count}`)
              .join(', ')}
            theme={{
              background: colors.surface,
              plotBackground: colors.surface,
              grid: colors.outlineVariant,
              text: colors.onSurface,
              mutedText: colors.onSurfaceVariant,
              series: [colors.primary],
              typography: { fontFamily: fonts.bodySmall.fontFamily },
            }}
          />
        )}
      </View>
    </Panel>
  );
}

const styles = StyleSheet.create({
  // The chart brings margins of its own.
  chart: {
    height: HEIGHT,
    marginHorizontal: -SPACE.md,
    marginBottom: -SPACE.md,
  },
});
