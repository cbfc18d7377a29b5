import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { BarChart } from 'react-native-chart-kit/v2';
import { Muted } from '@/components/Muted';
import { Panel } from '@/components/Panel';
import { useAppTheme } from '@/constants/theme';
import type { Report } from '@/contract/reports';
import { useFormat } from '@/hooks/useFormat';

const HEIGHT = 200;
const NARROWEST_BAR = 20;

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
export function MonthChart({
  months,
}: {
  months: Report['byMonth'];
}): ReactElement {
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

  return (
    <Panel
      icon="chart-bar"
      title={t(byYear ? 'reports.byYear' : 'reports.byMonth')}
    >
      <Muted>
        {[...new Set([monthBars[0]?.name, monthBars.at(-1)?.name])].join(' – ')}
      </Muted>
      <View
        onLayout={event => setWidth(event.nativeEvent.layout.width)}
        style={{ height: HEIGHT }}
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
            showValuesOnTopOfBars
            showYAxisLabels={false}
            showHorizontalGridLines={false}
            accessibilityLabel={bars
              .map(({ name, count }) => `${name}: ${count}`)
              .join(', ')}
            theme={{
              background: colors.surface,
              plotBackground: colors.surface,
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
