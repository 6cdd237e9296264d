import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import { useEffect, useState } from 'react';
import { AccessibilityInfo, Animated, Platform, Pressable, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon } from '@/components/shared/icon.component';
import { Text } from '@/components/shared/text.component';
import { useReducedMotion } from '@/hooks/useReducedMotion';
import { dismissNotice, useNotice } from '@/state/notice.state';
import { Themed } from '@/theme/themed.component';

const LOOKS = {
  info: { icon: Info, tone: 'link' },
  success: { icon: CircleCheck, tone: 'positive' },
  error: { icon: CircleAlert, tone: 'negative' },
} as const;

const DROP = 80;
const GAP = 4;
const readingTimeMs = (text: string) => 2500 + text.length * 50;

export function NoticeBar() {
  const notice = useNotice(state => state.notice);
  const { top } = useSafeAreaInsets();
  const still = useReducedMotion();
  const [offset] = useState(() => new Animated.Value(0));

  useEffect(() => {
    if (!notice) return;
    AccessibilityInfo.announceForAccessibility(notice.message);
    offset.setValue(still ? 0 : -DROP);
    Animated.timing(offset, {
      toValue: 0,
      duration: 200,
      useNativeDriver: Platform.OS !== 'web',
    }).start();
    const timer = setTimeout(dismissNotice, readingTimeMs(notice.message));
    return () => clearTimeout(timer);
  }, [notice, offset, still]);

  return (
    <View
      role="status"
      className="absolute left-3 right-3"
      style={{ top: top + GAP }}
      onLayout={({ nativeEvent }) =>
        useNotice.setState({ height: nativeEvent.layout.height + 2 * GAP })
      }
    >
      {notice && (
        <Animated.View style={{ transform: [{ translateY: offset }] }}>
          <Themed scheme="dark">
            <Pressable
              role="button"
              onPress={() => {
                dismissNotice();
                notice.onPress?.();
              }}
              className="min-h-12 flex-row items-center gap-3 rounded bg-charcoal px-4 py-3 active:opacity-90"
            >
              <Icon {...LOOKS[notice.tone ?? 'info']} />
              <View className="flex-1">
                {!!notice.title && <Text variant="smallStrong">{notice.title}</Text>}
                <Text variant="small">{notice.message}</Text>
              </View>
            </Pressable>
          </Themed>
        </Animated.View>
      )}
    </View>
  );
}
