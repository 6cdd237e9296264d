import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useEffect, useState, type ComponentType } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { ConfirmationSheet } from '@/components/frame/confirmation-sheet.component';
import { Gate } from '@/components/frame/gate.component';
import { Page } from '@/components/frame/page.component';
import { useLiveUpdates } from '@/hooks/home/useLiveUpdates';
import { useResumeIdentityForm } from '@/hooks/identity/useResumeIdentityForm';
import { useReducedMotion } from '@/hooks/useReducedMotion';
import { useUnconfirmed } from '@/hooks/useUnconfirmed';
import { navigator } from '@/navigation/navigator';
import type { AreaParams, RootParams } from '@/navigation/routes';
import { useSession } from '@/state/session.state';
import { useNavigationTheme } from '@/theme/useNavigationTheme';
import { ROUTES } from './areas';
import { linking } from './linking';
import { MainTabs } from './main.tab';
import { DeskLayout } from './review/desk-layout';

const Stack = createNativeStackNavigator<RootParams>();

// On the web, a `card` gives the screen beneath it `display: none`. `Page` hides it instead.
const presentation = Platform.OS === 'web' ? 'transparentModal' : 'card';

const areaScreens = Object.entries(ROUTES).map(([name, { component, access, feature }]) => (
  <Stack.Screen
    key={name}
    name={name as keyof AreaParams}
    component={component as ComponentType}
    layout={({ children }) => (
      <Page>
        <Gate needs={{ access, feature }}>{children}</Gate>
      </Page>
    )}
  />
));

/** Work that may navigate, and so waits for the navigator. */
function Watchers() {
  useUnconfirmed();
  useLiveUpdates();
  useResumeIdentityForm();
  useEffect(() => {
    if (useSession.getState().isNew) navigator.navigate('Identity');
  }, []);
  return null;
}

export function RootStack() {
  const { t } = useTranslation();
  const [ready, setReady] = useState(false);
  const animation = useReducedMotion() ? 'none' : 'default';
  return (
    <NavigationContainer
      ref={navigator}
      linking={linking}
      theme={useNavigationTheme()}
      documentTitle={{ formatter: () => t('appName') }}
      onReady={() => setReady(true)}
    >
      <DeskLayout isReady={ready}>
        <Stack.Navigator screenOptions={{ headerShown: false, animation, presentation }}>
          <Stack.Screen
            name="Tabs"
            component={MainTabs}
            layout={({ children }) => <Page>{children}</Page>}
          />
          {areaScreens}
        </Stack.Navigator>
      </DeskLayout>
      {ready && <Watchers />}
      <ConfirmationSheet />
    </NavigationContainer>
  );
}
