import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, useWindowDimensions } from 'react-native';
import { Text } from 'react-native-paper';
import { Muted } from '@/components/Muted';
import { Panel } from '@/components/Panel';
import { Tag } from '@/components/Tag';
import { Touchable } from '@/components/Touchable';
import { ROLE_ICONS, SPACE, TARGET, useAppTheme } from '@/constants/theme';
import type { CoverageDay, CoverageWeek } from '@/contract/coverage';
import { useFormat } from '@/hooks/useFormat';
import { describeDay, describeLength, gapMinutes, lengthOf } from '../hours';
import { Stretch } from './Stretch';

const HOURS = ['00', '04', '08', '12', '16', '20'];

interface Props {
  week: CoverageWeek;
  onPressDay: (day: CoverageDay) => void;
}

export function WeekGrid({
  week: { role, days },
  onPressDay,
}: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { colors } = useAppTheme();
  const dayWidth = 44 * useWindowDimensions().fontScale;
  const title = t(`vocabulary.roleShort.${role}`);
  const uncovered = gapMinutes(days);

  return (
    <Panel icon={ROLE_ICONS[role]} title={title}>
      {uncovered ? (
        <Tag
          icon="alert-circle"
          tone="danger"
          label={t('coverage.uncovered', {
            length: describeLength(uncovered, t),
          })}
        />
      ) : (
        <Tag icon="check-circle" tone="success" label={t('coverage.covered')} />
      )}
      <View>
        <View aria-hidden style={[styles.row, { marginLeft: dayWidth }]}>
          {HOURS.map(hour => (
            <Muted
              key={hour}
              variant="labelSmall"
              style={[styles.hour, { borderColor: colors.outlineVariant }]}
            >
              {hour}
            </Muted>
          ))}
        </View>
        {days.map(day => (
          <Touchable
            key={day.date}
            aria-label={`${format.weekday(day.weekday, 'long')}, ${title}. ${describeDay(day, t)}`}
            onPress={() => onPressDay(day)}
            style={styles.day}
          >
            <View style={{ width: dayWidth }}>
              <Text variant="labelLarge">
                {format.weekday(day.weekday, 'short')}
              </Text>
              <Muted variant="labelSmall">{Number(day.date.slice(-2))}</Muted>
            </View>
            <View style={styles.bar}>
              {day.spans.map(span => (
                <Stretch
                  key={span.start}
                  state={span.state}
                  style={{ flex: lengthOf(span) }}
                />
              ))}
              <View style={[StyleSheet.absoluteFill, styles.row]}>
                {HOURS.map(hour => (
                  <View
                    key={hour}
                    style={[styles.hour, { borderColor: colors.surface }]}
                  />
                ))}
              </View>
            </View>
          </Touchable>
        ))}
      </View>
    </Panel>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  hour: { flex: 1, borderLeftWidth: 1, paddingLeft: 2 },
  day: {
    minHeight: TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    marginHorizontal: -SPACE.sm,
    paddingHorizontal: SPACE.sm,
    borderRadius: SPACE.sm,
  },
  bar: { flex: 1, height: 32, flexDirection: 'row' },
});
