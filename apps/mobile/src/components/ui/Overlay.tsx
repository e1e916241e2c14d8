import type { ReactElement, ReactNode } from 'react';
import { Modal } from 'react-native';

interface Props {
  title: string;
  /** For Android's Back and a keyboard's Escape. */
  onClose(): void;
  children: ReactNode;
}

/** Fades in over the whole screen, system bars included. It is open while mounted. */
export function Overlay({ title, onClose, children }: Props): ReactElement {
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={title}
      onRequestClose={onClose}
    >
      {children}
    </Modal>
  );
}
