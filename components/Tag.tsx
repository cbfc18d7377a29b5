import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, Text } from 'react-native-paper';
import type { IconName } from '@/constants/icons';
import { SPACE, useAppTheme, type Tone } from '@/constants/theme';

interface Props {
  icon: IconName;
  label: string;
  tone?: Tone;
  solid?: boolean;
  maxFontSizeMultiplier?: number;
}

/** A state, shown by icon and word so that colour never carries it alone. */
export function Tag({
  icon,
  label,
  tone = 'neutral',
  solid,
  maxFontSizeMultiplier,
}: Props): ReactElement {
  const colors = useAppTheme().tones[tone];
  const color = solid ? colors.onSolid : colors.onSoft;
  return (
    <View
      style={[
        styles.tag,
        { backgroundColor: solid ? colors.solid : colors.soft },
      ]}
    >
      <Icon source={icon} size={16} color={color} />
      <Text
        variant="labelMedium"
        maxFontSizeMultiplier={maxFontSizeMultiplier}
        style={[styles.label, { color }]}
      >
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  tag: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.xs,
    paddingHorizontal: SPACE.sm,
    paddingVertical: SPACE.xs,
    borderRadius: SPACE.sm,
  },
  label: { flexShrink: 1, minWidth: 0, fontWeight: '600', letterSpacing: 0.1 },
});
