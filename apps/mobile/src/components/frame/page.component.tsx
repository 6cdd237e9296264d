import { useIsFocused, useNavigation, useNavigationState } from '@react-navigation/native';
import { memo, startTransition, useEffect, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useDebounced } from '@/hooks/useDebounced';
import { ScreenBoundary } from './error-boundaries.component';

/** Time for each tab to fetch its data and draw before the next one is built. */
const BETWEEN_TABS_MS = 400;
const AFTER_THE_PAINT_MS = 150;
const CATCH_UP_MS = 500;

/**
 * Holds a screen of a navigator. In a browser, one that is out of view is neither painted nor
 * reached by the keyboard, yet keeps its size, by which its list knows how many rows to draw.
 */
export function Page({ children }: { children: ReactNode }) {
  const focused = useIsFocused();
  // `content-visibility` hides a screen at no cost but slows later layout. `invisible` restyles the
  // whole screen, so it takes over only after the next screen has been painted.
  const hidden = useDebounced(focused, AFTER_THE_PAINT_MS)
    ? 'web:[content-visibility:hidden]'
    : 'web:invisible';
  return (
    <View className={`flex-1 ${focused ? '' : hidden}`}>
      <ScreenBoundary>{children}</ScreenBoundary>
    </View>
  );
}

/**
 * Builds a tab before it is asked for, so that pressing it has only to show it. Tabs are built one
 * at a time, at low priority, and not while another screen is open over them.
 */
export function BuiltAhead({ place, children }: { place: number; children: ReactNode }) {
  const navigation = useNavigation();
  const isShown = useNavigationState(state => state.index === place);
  const [built, setBuilt] = useState(isShown);
  if (isShown && !built) setBuilt(true);

  useEffect(() => {
    if (built) return;
    const waiting = setInterval(
      () => {
        if (navigation.getParent()?.isFocused()) startTransition(() => setBuilt(true));
      },
      Math.max(place, 1) * BETWEEN_TABS_MS,
    );
    return () => clearInterval(waiting);
  }, [built, navigation, place]);

  return built ? children : null;
}

const Held = memo(
  ({ children }: { children: ReactNode; isHeld: boolean }) => children,
  (_, next) => next.isHeld,
);

/**
 * While its screen is covered, redraws its children only once they stop changing. They do catch
 * up, because swiping back shows a screen before it has the focus.
 */
export function DebouncedWhileCovered({ children }: { children: ReactNode }) {
  const isChanging = useDebounced(children, CATCH_UP_MS) !== children;
  const isCovered = !useIsFocused();
  return <Held isHeld={isCovered && isChanging}>{children}</Held>;
}
