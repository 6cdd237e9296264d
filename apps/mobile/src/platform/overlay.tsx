import type { ReactNode } from 'react';
import { Modal, Platform } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';

interface Props {
  label: string;
  /** May open while another overlay is showing. */
  topmost?: boolean;
  /** Android's back button, or Escape. */
  onDismiss: () => void;
  children: ReactNode;
}

export function Overlay({ label, topmost, onDismiss, children }: Props) {
  // iOS presents one modal at a time, and silently drops a second.
  if (topmost && Platform.OS === 'ios') return <FullWindowOverlay>{children}</FullWindowOverlay>;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      onRequestClose={onDismiss}
    >
      {children}
    </Modal>
  );
}
