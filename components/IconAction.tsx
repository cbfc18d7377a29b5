import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { IconButton } from 'react-native-paper';
import type { IconName } from '@/constants/icons';
import { TARGET } from '@/constants/theme';

interface Props {
  icon: IconName;
  label: string;
  onPress: () => void;
  color?: string;
  disabled?: boolean;
}

/** Paper's icon button at the full target size, with a required label. */
export function IconAction({
  icon,
  label,
  onPress,
  color,
  disabled,
}: Props): ReactElement {
  return (
    <IconButton
      icon={icon}
      iconColor={color}
      aria-label={label}
      disabled={disabled}
      hitSlop={0}
      onPress={() => onPress()}
      style={styles.button}
      contentStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  button: {
    width: TARGET,
    height: TARGET,
    margin: 0,
    borderRadius: TARGET / 2,
  },
  // The button clips its overflow, so the focus outline is drawn inside it.
  content: { borderRadius: TARGET / 2, outlineOffset: -2 },
});
