import { View } from 'react-native';
import { useLastTap } from '@/state/double-tap.state';

/** How far a finger strays between the two halves of a double tap. */
const REACH = 24;

/** Covers the spot that was just tapped, whatever has appeared there. Its parent fills the window. */
export function DoubleTapShield() {
  const point = useLastTap(state => state.point);
  if (!point) return null;
  return (
    <View
      aria-hidden
      className="absolute web:select-none"
      style={{ left: point.x - REACH, top: point.y - REACH, width: 2 * REACH, height: 2 * REACH }}
      onStartShouldSetResponder={() => true}
    />
  );
}
