import {
  createContext,
  use,
  useEffect,
  type ReactElement,
  type ReactNode,
} from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';
import { useHardwareBack } from '@/hooks/useHardwareBack';
import { useLayer } from './layers';

export interface LayerProps {
  label: string;
  /** For the alarm, which is mounted after every screen and dialog. */
  urgent?: boolean;
  /** Called on Back or Escape. */
  onClose?: () => void;
  children: ReactNode;
}

const WithinUrgent = createContext(false);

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
  const covered = useLayer(use(WithinUrgent) || urgent ? 1 : 0);
  useHardwareBack(onClose, !covered);
  useEffect(() => {
    if (urgent) Keyboard.dismiss();
  }, [urgent]);

  const layer = (
    <View
      aria-modal={!covered}
      aria-hidden={covered}
      aria-label={label}
      onAccessibilityEscape={onClose}
      style={StyleSheet.absoluteFill}
    >
      {children}
    </View>
  );
  if (!urgent) return <Portal>{layer}</Portal>;
  return (
    <View style={StyleSheet.absoluteFill}>
      <WithinUrgent value>
        <Portal.Host>{layer}</Portal.Host>
      </WithinUrgent>
    </View>
  );
}
