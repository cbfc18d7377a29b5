import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon } from 'react-native-paper';
import type { IconName } from '@/constants/icons';
import { TARGET, useAppTheme, type Tone } from '@/constants/theme';

interface Props {
  icon: IconName;
  tone?: Tone;
  solid?: boolean;
  size?: number;
}

export function RoundIcon({
  icon,
  tone = 'primary',
  solid,
  size = TARGET,
}: Props): ReactElement {
  const colors = useAppTheme().tones[tone];
  return (
    <View
      style={{
        width: size,
        height: size,
        borderRadius: size / 2,
        alignItems: 'center',
        justifyContent: 'center',
        backgroundColor: solid ? colors.solid : colors.soft,
      }}
    >
      <Icon
        source={icon}
        size={Math.round(size * 0.55)}
        color={solid ? colors.onSolid : colors.text}
      />
    </View>
  );
}
