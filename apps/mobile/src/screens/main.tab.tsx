import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import List from 'lucide-react-native/icons/list';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Store from 'lucide-react-native/icons/store';
import User from 'lucide-react-native/icons/user';
import Wallet from 'lucide-react-native/icons/wallet';
import { useTranslation } from 'react-i18next';
import { Gate } from '@/components/frame/gate.component';
import { BuiltAhead, Page } from '@/components/frame/page.component';
import { TabBar } from '@/components/frame/tab-bar.component';
import { useAccess } from '@/hooks/useAccess';
import type { TabParams } from '@/navigation/routes';
import { ActivityScreen } from './activity/activity.screen';
import { HomeScreen } from './home/home.screen';
import { MarketplaceScreen } from './marketplace/marketplace.screen';
import { ProfileScreen } from './profile/profile.screen';
import { ReviewScreen } from './review/review.screen';

const Tab = createBottomTabNavigator<TabParams>();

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

export function MainTabs() {
  const { t } = useTranslation();
  const accessTo = useAccess();
  const tabs = TABS.filter(({ needs }) => accessTo(needs) !== 'hidden').map(tab => ({
    ...tab,
    label: t(tab.label),
  }));

  return (
    <Tab.Navigator
      screenOptions={{ headerShown: false, lazy: false }}
      tabBar={bar => <TabBar {...bar} tabs={tabs} />}
    >
      {tabs.map(({ name, screen, needs }, place) => (
        <Tab.Screen
          key={name}
          name={name}
          component={screen}
          layout={({ children }) => (
            <Page>
              <BuiltAhead place={place}>
                <Gate needs={needs}>{children}</Gate>
              </BuiltAhead>
            </Page>
          )}
        />
      ))}
    </Tab.Navigator>
  );
}
