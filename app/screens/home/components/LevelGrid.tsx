import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '@/constants/theme';
import { LEVELS, type Level } from '@/contract/vocabulary';
import { useIsNarrow } from '@/hooks/useIsNarrow';
import { LevelTile } from './LevelTile';

interface Props {
  selected: Level | null;
  onSelect: (level: Level) => void;
}

export function LevelGrid({ selected, onSelect }: Props): ReactElement {
  const { t } = useTranslation();
  const rows = useIsNarrow()
    ? LEVELS.map(level => [level])
    : [LEVELS.slice(0, 2), LEVELS.slice(2)];
  return (
    <View role="radiogroup" aria-label={t('home.levels')} style={styles.grid}>
      {rows.map(row => (
        <View key={row.join()} style={styles.row}>
          {row.map(level => (
            <LevelTile
              key={level}
              level={level}
              checked={level === selected}
              onPress={() => onSelect(level)}
            />
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexGrow: 1, gap: SPACE.sm },
  row: { flexGrow: 1, flexDirection: 'row', gap: SPACE.sm },
});
