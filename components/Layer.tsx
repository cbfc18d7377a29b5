import { useEffect, type ReactElement, type ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';
import { useHardwareBack } from '@/hooks/useHardwareBack';

export interface LayerProps {
  label: string;
  /** For the alarm, which is mounted after every screen and dialog. */
  urgent?: boolean;
  /** Called on Back or Escape. */
  onClose?: () => void;
  children: ReactNode;
}

/**
 * Covers the app. It is not a system modal, because one of those would also
 * cover an alarm that arrives while it is open.
 */
export function Layer({
  label,
  urgent,
  onClose,
  children,
}: LayerProps): ReactElement {
  useEffect(() => {
    if (urgent) Keyboard.dismiss();
  }, [urgent]);

  useHardwareBack(onClose);

  const layer = (
    <View
      aria-modal
      aria-label={label}
      onAccessibilityEscape={onClose}
      style={StyleSheet.absoluteFill}
    >
      {urgent ? <Portal.Host>{children}</Portal.Host> : children}
    </View>
  );
  return urgent ? layer : <Portal>{layer}</Portal>;
}
