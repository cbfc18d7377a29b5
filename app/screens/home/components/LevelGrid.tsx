import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Icon, Text } from 'react-native-paper';
import { RoundIcon } from '@/components/RoundIcon';
import { Touchable } from '@/components/Touchable';
import { LEVEL_ICONS, RADIUS, SPACE, useAppTheme } from '@/constants/theme';
import { LEVELS, type Level } from '@/contract/vocabulary';
import { useRoom } from '../hooks/useRoom';

/** Past this, a level's name no longer fits in half a phone's width. */
const LARGE_TEXT = 1.5;

interface Props {
  chosen: Level | null;
  onPick: (level: Level) => void;
}

function LevelTile({
  level,
  chosen,
  onPick,
}: Props & { level: Level }): ReactElement {
  const { t } = useTranslation();
  const tone = useAppTheme().tones[level];
  const room = useRoom();
  const checked = level === chosen;
  const [backgroundColor, color] = checked
    ? [tone.solid, tone.onSolid]
    : [tone.soft, tone.onSoft];
  return (
    <Touchable
      role="radio"
      aria-checked={checked}
      onPress={() => onPick(level)}
      style={[
        styles.tile,
        styles[room],
        { backgroundColor, borderColor: tone.text },
      ]}
    >
      {room === 'ample' ? (
        <RoundIcon icon={LEVEL_ICONS[level]} tone={level} solid={!checked} />
      ) : (
        <Icon
          source={LEVEL_ICONS[level]}
          size={28}
          color={checked ? color : tone.text}
        />
      )}
      <View style={styles.words}>
        <Text variant="titleMedium" style={[styles.name, { color }]}>
          {t(`vocabulary.level.${level}`)}
        </Text>
        {(room === 'usual' || room === 'ample') && (
          <Text variant="bodySmall" style={[styles.alerts, { color }]}>
            {t(`home.alerts.${level}`)}
          </Text>
        )}
      </View>
      {checked && (
        <View style={styles.check}>
          <Icon source="check-circle" size={22} color={color} />
        </View>
      )}
    </Touchable>
  );
}

export function LevelGrid(props: Props): ReactElement {
  const { t } = useTranslation();
  const rows =
    useWindowDimensions().fontScale > LARGE_TEXT
      ? LEVELS.map(level => [level])
      : [LEVELS.slice(0, 2), LEVELS.slice(2)];
  return (
    <View role="radiogroup" aria-label={t('home.levels')} style={styles.grid}>
      {rows.map(row => (
        <View key={row.join()} style={styles.row}>
          {row.map(level => (
            <LevelTile key={level} level={level} {...props} />
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexGrow: 1, gap: SPACE.sm },
  row: { flexGrow: 1, flexDirection: 'row', gap: SPACE.sm },
  tile: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACE.xs,
    borderRadius: RADIUS,
    borderWidth: 1,
  },
  cramped: { minHeight: 56 },
  tight: { minHeight: 66 },
  usual: { minHeight: 82 },
  ample: { minHeight: 120, gap: SPACE.sm },
  words: { alignSelf: 'stretch' },
  name: {
    lineHeight: 18,
    letterSpacing: 0,
    fontWeight: '700',
    textAlign: 'center',
  },
  alerts: { letterSpacing: 0, textAlign: 'center' },
  check: { position: 'absolute', top: 6, right: 6 },
});
