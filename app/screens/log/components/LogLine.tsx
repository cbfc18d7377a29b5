import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { DrillBadge } from '@/components/emergency/DrillBadge';
import { LevelBadge } from '@/components/emergency/LevelBadge';
import { StatusChip } from '@/components/emergency/StatusChip';
import { Muted } from '@/components/Muted';
import { Touchable } from '@/components/Touchable';
import { SPACE, TARGET, useAppTheme } from '@/constants/theme';
import type { LogRow } from '@/contract/log';
import { useFormat } from '@/hooks/useFormat';
import { useIsNarrow } from '@/hooks/useIsNarrow';

const COLUMNS = [
  'date',
  'site',
  'level',
  'handler',
  'outcome',
  'duration',
] as const;

export function LogHeadings(): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  return (
    <View
      aria-hidden
      style={[
        styles.line,
        styles.across,
        { borderColor: colors.outlineVariant },
      ]}
    >
      {COLUMNS.map(column => (
        <Muted key={column} variant="labelLarge" style={widths[column]}>
          {t(`log.column.${column}`)}
        </Muted>
      ))}
    </View>
  );
}

/** Six cells: one row when wide, one column when narrow, otherwise 3 × 2. */
export const LogLine = memo(function LogLine({
  row,
  wide,
}: {
  row: LogRow;
  wide: boolean;
}): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const format = useFormat();
  const navigation = useNavigation();
  const cells = useIsNarrow() ? stackedCells : pairedCells;

  const date = format.dateTime(row.createdAt);
  const duration =
    row.durationSeconds === null
      ? null
      : format.duration(row.durationSeconds * 1000);
  const level = (
    <View style={[styles.tags, wide ? widths.level : cells.first]}>
      <LevelBadge level={row.level} />
      {row.drill && <DrillBadge />}
    </View>
  );
  const outcome = (
    <View style={wide ? widths.outcome : cells.first}>
      {row.outcome ? (
        <Text variant="bodyMedium">
          {t(`vocabulary.outcome.${row.outcome}`)}
        </Text>
      ) : (
        <StatusChip status={row.status} />
      )}
    </View>
  );

  return (
    <Touchable
      onPress={() => navigation.navigate('LogDetail', { id: row.id })}
      style={[
        styles.line,
        wide && styles.across,
        { backgroundColor: colors.surface, borderColor: colors.outlineVariant },
      ]}
    >
      {wide ? (
        <>
          <Text variant="bodyMedium" style={widths.date}>
            {date}
          </Text>
          <Text variant="bodyMedium" style={widths.site}>
            {row.siteName}
          </Text>
          {level}
          <Text variant="bodyMedium" style={widths.handler}>
            {row.handlerName ?? '–'}
          </Text>
          {outcome}
          <Text variant="bodyMedium" style={widths.duration}>
            {duration ?? '–'}
          </Text>
        </>
      ) : (
        <>
          <View style={cells.pair}>
            {level}
            <Muted style={cells.second}>{date}</Muted>
          </View>
          <View style={cells.pair}>
            <Text variant="titleSmall" style={[cells.first, styles.strong]}>
              {row.siteName}
            </Text>
            <Muted style={cells.second}>{row.handlerName}</Muted>
          </View>
          <View style={cells.pair}>
            {outcome}
            <Muted style={cells.second}>{duration}</Muted>
          </View>
        </>
      )}
    </Touchable>
  );
});

const widths = StyleSheet.create({
  date: { flex: 3, fontVariant: ['tabular-nums'] },
  site: { flex: 3.5 },
  level: { flex: 5 },
  handler: { flex: 3.5 },
  outcome: { flex: 3.5 },
  duration: { flex: 2, textAlign: 'right', fontVariant: ['tabular-nums'] },
});

const pairedCells = StyleSheet.create({
  pair: { flexDirection: 'row', alignItems: 'center', gap: SPACE.xs },
  first: { flex: 1 },
  second: {
    maxWidth: '45%',
    textAlign: 'right',
    fontVariant: ['tabular-nums'],
  },
});

const stackedCells = StyleSheet.create({
  pair: { gap: SPACE.xs },
  first: {},
  second: {},
});

const styles = StyleSheet.create({
  line: {
    minHeight: TARGET,
    gap: SPACE.xs,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.md,
    borderBottomWidth: 1,
  },
  across: { flexDirection: 'row', alignItems: 'center', gap: SPACE.lg },
  strong: { fontWeight: '700' },
  tags: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.xs },
});
