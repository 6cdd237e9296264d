import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { AccessParams } from '@/navigation/params/access';
import { useSession } from '@/state/session.state';
import { useNavigationTheme } from '@/theme/useNavigationTheme';
import { RecoverScreen } from './recover.screen';
import { SignInScreen } from './sign-in.screen';
import { SignUpScreen } from './sign-up.screen';
import { WelcomeScreen } from './welcome.screen';

const Stack = createNativeStackNavigator<AccessParams>();

const AT_RECOVERY = { routes: [{ name: 'Welcome' }, { name: 'Recover' }] };

/** The signed-out screens. They follow no links, which leaves a link waiting for after sign-in. */
export function AccessStack() {
  const isRecovering = useSession(state => state.ending === 'recovering');
  return (
    <NavigationContainer
      initialState={isRecovering ? AT_RECOVERY : undefined}
      theme={useNavigationTheme()}
      documentTitle={{ enabled: false }}
    >
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Welcome" component={WelcomeScreen} />
        <Stack.Screen name="SignUp" component={SignUpScreen} />
        <Stack.Screen name="SignIn" component={SignInScreen} />
        <Stack.Screen name="Recover" component={RecoverScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
