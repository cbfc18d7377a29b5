import type { ReactElement, ReactNode } from 'react';
import type {
  AccessibilityProps,
  StyleProp,
  ViewProps,
  ViewStyle,
} from 'react-native';
import { TouchableRipple } from 'react-native-paper';

interface Props extends AccessibilityProps, Pick<ViewProps, 'onLayout'> {
  onPress: () => void;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

interface KeyPress {
  key?: string;
  preventDefault: () => void;
}

/** Anything that ripples when pressed. Its role is `button` unless given. */
export function Touchable({
  role = 'button',
  onPress,
  children,
  ...rest
}: Props): ReactElement {
  // Browsers press only real buttons on Space, yet people expect it of all.
  const keyboard = {
    onKeyDown(event: KeyPress): void {
      if (event.key !== ' ' || role === 'button' || rest.disabled) return;
      event.preventDefault();
      onPress();
    },
  };
  return (
    <TouchableRipple
      borderless
      role={role}
      onPress={() => onPress()}
      {...keyboard}
      {...rest}
    >
      <>{children}</>
    </TouchableRipple>
  );
}
