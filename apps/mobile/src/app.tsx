import { Manrope_500Medium } from '@expo-google-fonts/manrope/500Medium';
import { Manrope_700Bold } from '@expo-google-fonts/manrope/700Bold';
import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { finishSignOuts } from '@/api/sign-out';
import { AppFrame } from '@/components/frame/app-frame.component';
import { AppBoundary } from '@/components/frame/error-boundaries.component';
import { NoticeBar } from '@/components/frame/notice-bar.component';
import { QuestionSheet } from '@/components/frame/question-sheet.component';
import { SessionQueries } from '@/components/frame/session-queries.component';
import { DoubleTapShield } from '@/components/shared/double-tap-shield.component';
import '@/locales';
import { GestureRoot } from '@/platform/gesture-root';
import { hideFromAppSwitcher } from '@/platform/privacy';
import { AccessStack } from '@/screens/access/access.stack';
import { SignedInStack } from '@/screens/signed-in.stack';
import { restoreSession, useSession } from '@/state/session.state';
import { FONTS } from '@/theme/fonts';
import { Themed, useSystemScheme } from '@/theme/themed.component';

const FILL = { flex: 1 };

export function App() {
  const [fontsLoaded, fontError] = useFonts({
    [FONTS.medium]: Manrope_500Medium,
    [FONTS.bold]: Manrope_700Bold,
  });
  const scheme = useSystemScheme();
  const restored = useSession(state => state.restored);
  const session = useSession(state => state.session);
  useEffect(() => {
    void restoreSession();
    void hideFromAppSwitcher();
    return finishSignOuts();
  }, []);

  if (!restored || !(fontsLoaded || fontError)) return null;
  return (
    <GestureRoot style={FILL}>
      <SafeAreaProvider>
        <StatusBar style="auto" />
        <Themed scheme={scheme} className="flex-1">
          <AppFrame>
            <AppBoundary key={session?.token}>
              <SessionQueries session={session}>
                {session ? <SignedInStack /> : <AccessStack />}
              </SessionQueries>
            </AppBoundary>
            <QuestionSheet />
            <NoticeBar />
          </AppFrame>
          <DoubleTapShield />
        </Themed>
      </SafeAreaProvider>
    </GestureRoot>
  );
}
