import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from 'react-native-paper';
import { Muted } from '@/components/Muted';
import { Tag } from '@/components/Tag';
import { TitleRow } from '@/components/TitleRow';
import { Touchable } from '@/components/Touchable';
import { ROLE_ICONS, SPACE, TARGET, useAppTheme } from '@/constants/theme';
import { isGap, type Cover, type Responder } from '@/contract/readiness';
import { COVER_LOOKS } from '../looks';
import { someNames } from '../someNames';

const NAMES_SHOWN = 2;

interface Props {
  cover: Cover;
  people: Responder[];
  onPress: () => void;
}

export function CoverRow({ cover, people, onPress }: Props): ReactElement {
  const { t } = useTranslation();
  const { colors, tones } = useAppTheme();
  const { role, state, tier, reachable } = cover;
  const gap = isGap(cover);
  const total = people.length;
  const names = someNames(
    people.slice(0, NAMES_SHOWN).map(person => person.displayName),
    total
  );

  return (
    <Touchable
      onPress={onPress}
      style={[styles.row, gap && { backgroundColor: tones.danger.soft }]}
    >
      <Icon
        source={ROLE_ICONS[role]}
        size={24}
        color={gap ? tones.danger.text : colors.onSurfaceVariant}
      />
      <View style={styles.body}>
        <TitleRow title={t(`vocabulary.roleShort.${role}`)}>
          <Tag
            {...COVER_LOOKS[state]}
            solid={gap}
            label={t(`readiness.state.${state}`, { reachable, total })}
          />
        </TitleRow>
        <Muted variant="bodySmall">
          {t(`readiness.wouldRing.${tier}`, { names })}
        </Muted>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: TARGET,
    flexDirection: 'row',
    gap: SPACE.md,
    padding: SPACE.sm,
    borderRadius: SPACE.sm,
  },
  body: { flex: 1, gap: 2 },
});
