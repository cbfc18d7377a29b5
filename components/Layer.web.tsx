import type { ReactElement } from 'react';
import { Modal, StyleSheet, View } from 'react-native';
import type { LayerProps } from './Layer';
import { useLayer } from './layers';

/** In a browser the newest modal is on top, and it traps the keyboard's focus. */
export function Layer({ label, onClose, children }: LayerProps): ReactElement {
  const covered = useLayer();
  return (
    <Modal
      transparent
      aria-label={label}
      aria-hidden={covered}
      onRequestClose={onClose}
    >
      {/* Takes the first focus, so that a key meant for a note presses nothing. */}
      <View tabIndex={-1} style={styles.layer}>
        {children}
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  layer: { flex: 1, outlineStyle: 'solid', outlineWidth: 0 },
});
