import type { GestureResponderEvent } from 'react-native';
import { create } from 'zustand';

export const DOUBLE_TAP_MS = 500;

/** Where a button was last tapped. It is cleared once a double tap is no longer possible. */
export const useLastTap = create<{ point: { x: number; y: number } | null }>(() => ({
  point: null,
}));

let timer: ReturnType<typeof setTimeout> | undefined;

/** Wraps a button's action, so that `DoubleTapShield` absorbs the second half of a double tap. */
export const guardPress = (action: () => void) => (event?: GestureResponderEvent) => {
  // A press by keyboard or screen reader has no position.
  const { pageX: x, pageY: y } = event?.nativeEvent ?? {};
  if (x && y) {
    useLastTap.setState({ point: { x, y } });
    clearTimeout(timer);
    timer = setTimeout(() => useLastTap.setState({ point: null }), DOUBLE_TAP_MS);
  }
  action();
};
