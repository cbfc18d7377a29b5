import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Icon } from 'react-native-paper';
import type { IconName } from '@/constants/icons';
import { SPACE, useAppTheme, type Tone } from '@/constants/theme';
import { Card } from './Card';
import { Muted } from './Muted';
import { Title } from './Title';

interface Tile {
  label: string;
  value: string | number;
  icon?: IconName;
  tone?: Tone;
}

export function StatTiles({ tiles }: { tiles: readonly Tile[] }): ReactElement {
  const { tones } = useAppTheme();
  const { fontScale } = useWindowDimensions();
  // On a phone, three tiles share a row and four make a square.
  const flexBasis = (tiles.length % 3 === 0 ? 88 : 136) * fontScale;
  return (
    <View style={styles.tiles}>
      {tiles.map(({ label, value, icon, tone = 'primary' }) => (
        <Card key={label} accessible style={[styles.tile, { flexBasis }]}>
          <View style={styles.figure}>
            {icon && <Icon source={icon} size={20} color={tones[tone].text} />}
            <Title style={[styles.value, { color: tones[tone].text }]}>
              {value}
            </Title>
          </View>
          <Muted variant="bodySmall">{label}</Muted>
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.sm },
  tile: {
    flexGrow: 1,
    flexShrink: 1,
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.sm,
  },
  figure: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
  value: { flexShrink: 1, fontVariant: ['tabular-nums'] },
});
