import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import List from 'lucide-react-native/icons/list';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Store from 'lucide-react-native/icons/store';
import User from 'lucide-react-native/icons/user';
import Wallet from 'lucide-react-native/icons/wallet';
import { useDeferredValue, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Gate } from '@/components/frame/gate.component';
import { Icon } from '@/components/shared/icon.component';
import { Text } from '@/components/shared/text.component';
import { useAccess } from '@/hooks/useAccess';
import type { TabParams } from '@/navigation/routes';
import { useColors } from '@/theme/themed.component';
import { ActivityScreen } from './activity/activity.screen';
import { HomeScreen } from './home/home.screen';
import { MarketplaceScreen } from './marketplace/marketplace.screen';
import { ProfileScreen } from './profile/profile.screen';
import { ReviewScreen } from './review/review.screen';

const Tab = createBottomTabNavigator<TabParams>();
const BAR_HEIGHT = 58;

const TABS = [
  { name: 'Wallets', label: 'tabs.wallets', icon: Wallet, screen: HomeScreen, needs: {} },
  {
    name: 'Activity',
    label: 'tabs.activity',
    icon: List,
    screen: ActivityScreen,
    needs: { access: 'verified' },
  },
  {
    name: 'Marketplace',
    label: 'tabs.marketplace',
    icon: Store,
    screen: MarketplaceScreen,
    needs: { access: 'uk' },
  },
  {
    name: 'Review',
    label: 'tabs.review',
    icon: ShieldCheck,
    screen: ReviewScreen,
    needs: { access: 'reviewer' },
  },
  { name: 'Profile', label: 'tabs.profile', icon: User, screen: ProfileScreen, needs: {} },
] as const;

const toneOf = (focused: boolean) => (focused ? 'ink' : 'muted');

/** On a first visit the tab bar answers at once, and the screen is built a frame later. */
const AfterTheTap = ({ children }: { children: ReactNode }) =>
  useDeferredValue(true, false) ? children : null;

export function MainTabs() {
  const { t } = useTranslation();
  const colors = useColors();
  const { bottom } = useSafeAreaInsets();
  const accessTo = useAccess();

  return (
    <Tab.Navigator
      screenOptions={{
        headerShown: false,
        tabBarLabelPosition: 'below-icon',
        tabBarStyle: {
          height: BAR_HEIGHT + bottom,
          backgroundColor: colors.bar,
          borderTopColor: colors.rule,
        },
      }}
    >
      {TABS.filter(({ needs }) => accessTo(needs) !== 'hidden').map(
        ({ name, label, icon, screen, needs }) => (
          <Tab.Screen
            key={name}
            name={name}
            component={screen}
            layout={({ children }) => (
              <Gate needs={needs}>
                {name === 'Wallets' ? children : <AfterTheTap>{children}</AfterTheTap>}
              </Gate>
            )}
            options={{
              tabBarAccessibilityLabel: t(label),
              tabBarIcon: ({ focused }) => <Icon icon={icon} size={22} tone={toneOf(focused)} />,
              tabBarLabel: ({ focused }) => (
                <Text
                  variant="captionStrong"
                  tone={toneOf(focused)}
                  allowFontScaling={false}
                  className="-mx-2"
                  style={{ fontSize: 11 }}
                >
                  {t(label)}
                </Text>
              ),
            }}
          />
        ),
      )}
    </Tab.Navigator>
  );
}
