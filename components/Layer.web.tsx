import type { ReactElement } from 'react';
import { Modal } from 'react-native';
import type { LayerProps } from './Layer';

/** In a browser the newest modal is on top, and it traps the keyboard's focus. */
export function Layer({ label, onClose, children }: LayerProps): ReactElement {
  return (
    <Modal transparent aria-label={label} onRequestClose={onClose}>
      {children}
    </Modal>
  );
}
