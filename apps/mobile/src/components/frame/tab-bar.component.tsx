import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { memo } from 'react';
import { Pressable, View } from 'react-native';
import { Icon, type Glyph } from '@/components/shared/icon.component';
import { Text } from '@/components/shared/text.component';

/** Five labels must fit a small phone, so they keep one size, as the system's own do. */
const LABEL = { fontSize: 11 };

interface TabProps extends Pick<BottomTabBarProps, 'navigation'> {
  name: string;
  label: string;
  icon: Glyph;
  selected: boolean;
}

const Tab = memo(function Tab({ navigation, name, label, icon, selected }: TabProps) {
  const tone = selected ? 'ink' : 'muted';
  return (
    <Pressable
      role="tab"
      aria-label={label}
      aria-selected={selected}
      onPress={() => navigation.navigate(name)}
      className="h-[58px] min-w-14 grow items-center justify-center gap-1 active:opacity-60"
    >
      <Icon icon={icon} size={22} tone={tone} />
      <Text variant="captionStrong" tone={tone} allowFontScaling={false} style={LABEL}>
        {label}
      </Text>
    </Pressable>
  );
});

interface Props extends BottomTabBarProps {
  tabs: readonly Pick<TabProps, 'name' | 'label' | 'icon'>[];
}

export function TabBar({ tabs, state, navigation, insets }: Props) {
  const current = state.routes[state.index]?.name;
  return (
    <View
      role="tablist"
      testID="tab-bar"
      className="flex-row border-t border-rule bg-bar"
      style={{ paddingBottom: insets.bottom }}
    >
      {tabs.map(({ name, label, icon }) => (
        <Tab
          key={name}
          navigation={navigation}
          name={name}
          label={label}
          icon={icon}
          selected={name === current}
        />
      ))}
    </View>
  );
}
