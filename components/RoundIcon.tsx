import type { ReactElement } from 'react';
import { Avatar } from 'react-native-paper';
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
    <Avatar.Icon
      icon={icon}
      size={size}
      color={solid ? colors.onSolid : colors.text}
      style={{ backgroundColor: solid ? colors.solid : colors.soft }}
    />
  );
}
