import { useEffect, useSyncExternalStore, type ReactNode } from 'react';
import { AppState, Modal, Platform, View } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';
import { countPresented, usePresented } from './system-page';

interface Props {
  label: string;
  /** May open while another overlay is showing. */
  topmost?: boolean;
  /** Android's back button, or Escape. */
  onDismiss: () => void;
  children: ReactNode;
}

function watchAppState(onChange: () => void) {
  const watching = AppState.addEventListener('change', onChange);
  return () => watching.remove();
}

const isBlurred = () =>
  Platform.OS === 'ios' && ['inactive', 'background'].includes(AppState.currentState);

/** iOS blurs only the root view for the app switcher, and an overlay floats above that. */
function HiddenWhileBlurred({ children }: { children: ReactNode }) {
  const blurred = useSyncExternalStore(watchAppState, isBlurred);
  return <View style={{ flex: 1, opacity: blurred ? 0 : 1 }}>{children}</View>;
}

/** A modal keeps its children mounted until iOS has taken it off the screen. */
function ModalCounter() {
  useEffect(() => countPresented('modals'), []);
  return null;
}

export function Overlay({ label, topmost, onDismiss, children }: Props) {
  const systemPageOpen = usePresented(state => state.pages > 0);
  const content = <HiddenWhileBlurred>{children}</HiddenWhileBlurred>;
  // iOS presents one modal at a time, and silently drops a second.
  if (topmost && Platform.OS === 'ios') return <FullWindowOverlay>{content}</FullWindowOverlay>;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      visible={!systemPageOpen}
      aria-label={label}
      onRequestClose={onDismiss}
    >
      <ModalCounter />
      {content}
    </Modal>
  );
}
