import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Icon } from 'react-native-paper';
import type { IconName } from '@/constants/icons';
import { TARGET, useAppTheme } from '@/constants/theme';
import { Touchable } from './Touchable';

interface Props {
  icon: IconName;
  label: string;
  onPress: () => void;
  color?: string;
  disabled?: boolean;
}

export function IconAction({
  icon,
  label,
  onPress,
  color,
  disabled,
}: Props): ReactElement {
  const { colors } = useAppTheme();
  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      onPress={onPress}
      style={styles.target}
    >
      <Icon
        source={icon}
        size={24}
        color={
          disabled
            ? colors.onSurfaceDisabled
            : (color ?? colors.onSurfaceVariant)
        }
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {
    width: TARGET,
    height: TARGET,
    borderRadius: TARGET / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
