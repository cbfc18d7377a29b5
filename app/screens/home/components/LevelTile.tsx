import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon, Text } from 'react-native-paper';
import { RoundIcon } from '@/components/RoundIcon';
import { Title } from '@/components/Title';
import { Touchable } from '@/components/Touchable';
import {
  LEVEL_ICONS,
  RADIUS,
  SPACE,
  TARGET,
  useAppTheme,
} from '@/constants/theme';
import type { Level } from '@/contract/vocabulary';
import { useIsNarrow } from '@/hooks/useIsNarrow';
import { useHeightClass } from '../hooks/useHeightClass';

interface Props {
  level: Level;
  checked: boolean;
  onPress: () => void;
}

export function LevelTile({ level, checked, onPress }: Props): ReactElement {
  const { t } = useTranslation();
  const tone = useAppTheme().tones[level];
  const heightClass = useHeightClass();
  const isNarrow = useIsNarrow();
  const backgroundColor = checked ? tone.solid : tone.soft;
  const color = checked ? tone.onSolid : tone.onSoft;
  const showsRecipients = heightClass === 'medium' || heightClass === 'large';
  // A narrow tile has no free corner, so the check mark replaces its icon.
  const icon = isNarrow && checked ? 'check-circle' : LEVEL_ICONS[level];
  return (
    <Touchable
      role="radio"
      aria-checked={checked}
      onPress={onPress}
      style={[
        styles.tile,
        isNarrow ? styles.narrow : styles[heightClass],
        { backgroundColor, borderColor: tone.text },
      ]}
    >
      {heightClass === 'large' ? (
        <RoundIcon icon={icon} tone={level} solid={!checked} />
      ) : (
        <Icon source={icon} size={28} color={checked ? color : tone.text} />
      )}
      <View style={isNarrow ? styles.textBeside : styles.textBelow}>
        <Title variant="titleMedium" style={[styles.name, { color }]}>
          {t(`vocabulary.level.${level}`)}
        </Title>
        {showsRecipients && (
          <Text variant="bodySmall" style={[styles.recipients, { color }]}>
            {t(`home.alerts.${level}`)}
          </Text>
        )}
      </View>
      {checked && !isNarrow && (
        <View style={styles.checkMark}>
          <Icon source="check-circle" size={22} color={color} />
        </View>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACE.xs,
    borderRadius: RADIUS,
    borderWidth: 1,
  },
  narrow: { minHeight: TARGET, flexDirection: 'row', paddingLeft: SPACE.sm },
  extraSmall: { minHeight: 56 },
  small: { minHeight: 66 },
  medium: { minHeight: 82 },
  large: { minHeight: 120, gap: SPACE.sm },
  textBelow: { alignSelf: 'stretch' },
  textBeside: { flex: 1 },
  name: { lineHeight: 18, letterSpacing: 0, textAlign: 'center' },
  recipients: { letterSpacing: 0, textAlign: 'center' },
  checkMark: { position: 'absolute', top: 6, right: 6 },
});
