import { useIsFocused, useNavigation, useNavigationState } from '@react-navigation/native';
import { startTransition, useEffect, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useDebounced } from '@/hooks/useDebounced';

/** Time for Home, and then each tab, to have its answer and be drawn before the next begins. */
const BETWEEN_TABS_MS = 400;
const AFTER_THE_PAINT_MS = 150;

/**
 * Holds a screen of a navigator. In a browser, one that is out of view is neither painted nor
 * reached by the keyboard, yet keeps its size, by which its list knows how many rows to draw.
 */
export function Page({ children }: { children: ReactNode }) {
  const focused = useIsFocused();
  // Skipping it is free at first but slow to measure in. Turning it invisible restyles all of it.
  const hidden = useDebounced(focused, AFTER_THE_PAINT_MS)
    ? 'web:[content-visibility:hidden]'
    : 'web:invisible';
  return <View className={`flex-1 ${focused ? '' : hidden}`}>{children}</View>;
}

/**
 * Builds a tab before it is asked for, so that pressing it has only to show it. The tabs take
 * turns, give way to a touch, and wait while another screen is open over them.
 */
export function BuiltAhead({ place, children }: { place: number; children: ReactNode }) {
  const navigation = useNavigation();
  const current = useNavigationState(state => state.index);
  const [built, setBuilt] = useState(current === place);

  useEffect(() => {
    if (built) return;
    // Pressed before its turn, it lets only the tab bar's answer go first.
    const isWanted = current === place;
    const waiting = setInterval(
      () => {
        if (isWanted) setBuilt(true);
        else if (navigation.getParent()?.isFocused()) startTransition(() => setBuilt(true));
      },
      isWanted ? 0 : Math.max(place, 1) * BETWEEN_TABS_MS,
    );
    return () => clearInterval(waiting);
  }, [built, current, navigation, place]);

  return built ? children : null;
}
