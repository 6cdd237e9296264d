import { createContext, useCallback, useContext, useEffect, useRef } from 'react';
import { ScrollView, View, type ScrollViewProps } from 'react-native';

const MARGIN = 16;

export const RevealContext = createContext<((view: View) => void) | null>(null);

/** Gives the ref of a view that is scrolled into sight whenever `error` appears or changes. */
export function useRevealedError(error: unknown) {
  const reveal = useContext(RevealContext);
  const ref = useRef<View>(null);
  useEffect(() => {
    if (error && ref.current) reveal?.(ref.current);
  }, [error, reveal]);
  return ref;
}

/** A scroll view that brings an error inside it into sight. `className` sizes it. */
export function RevealingScroll({ children, className, ...props }: ScrollViewProps) {
  const frame = useRef<View>(null);
  const scroller = useRef<ScrollView>(null);
  const offset = useRef(0);
  const waiting = useRef<View | null>(null);

  const reveal = useCallback((view: View) => {
    // Of several errors that appear together, the first is shown.
    if (waiting.current) return;
    waiting.current = view;
    requestAnimationFrame(() => {
      waiting.current = null;
      frame.current?.measureInWindow((_x, frameTop, _width, frameHeight) =>
        view.measureInWindow((_left, top, _viewWidth, height) => {
          const above = top - MARGIN - frameTop;
          const below = top + height + MARGIN - (frameTop + frameHeight);
          const distance = Math.min(above, Math.max(below, 0));
          if (height > 0 && distance !== 0)
            scroller.current?.scrollTo({ y: offset.current + distance, animated: false });
        }),
      );
    });
  }, []);

  return (
    <View ref={frame} collapsable={false} className={className}>
      <ScrollView
        {...props}
        ref={scroller}
        scrollEventThrottle={16}
        onScroll={({ nativeEvent }) => void (offset.current = nativeEvent.contentOffset.y)}
      >
        <RevealContext value={reveal}>{children}</RevealContext>
      </ScrollView>
    </View>
  );
}
