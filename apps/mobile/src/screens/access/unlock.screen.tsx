import { StatusBar } from 'expo-status-bar';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { unlock } from '@/api/unlock';
import { PinChange } from '@/components/access/pin-change.component';
import { SelfieResetStatus } from '@/components/access/selfie-reset.component';
import { Button } from '@/components/shared/button.component';
import { Logo } from '@/components/shared/logo.component';
import { PinEntry } from '@/components/shared/pin-entry.component';
import { Text } from '@/components/shared/text.component';
import { useSignOut } from '@/hooks/access/useSignOut';
import { usePinCheck } from '@/hooks/usePinCheck';
import { setLocked, useSession, useUser } from '@/state/session.state';

function PinPrompt({ onForgotten }: { onForgotten: () => void }) {
  const { t } = useTranslation('access');
  const { top, bottom } = useSafeAreaInsets();
  const { handle } = useUser();
  const awaitsPinReset = useSession(state => state.session?.awaitsPinReset);
  const check = usePinCheck(unlock, { prompt: t('unlock.prompt') });
  const signOut = useSignOut();

  return (
    <ScrollView
      contentContainerClassName="grow px-5"
      style={{ marginTop: top, marginBottom: bottom }}
      keyboardShouldPersistTaps="handled"
    >
      <View className="grow items-center justify-end gap-1 pt-6">
        <Logo size={56} />
        <Text role="heading" variant="heading" className="pt-4">
          {t('unlock.title')}
        </Text>
        <Text tone="muted">@{handle}</Text>
      </View>
      {awaitsPinReset && <SelfieResetStatus />}
      <PinEntry {...check} />
      <View className="flex-row flex-wrap justify-between px-3 py-4">
        <Button compact variant="link" label={t('pin.forgot')} onPress={onForgotten} />
        <Button compact variant="link" label={t('signOut.label')} onPress={signOut} />
      </View>
    </ScrollView>
  );
}

/**
 * `away` means that the app is in the background. A PIN reset stays mounted meanwhile, because the
 * user may be in the camera or a password manager.
 */
export function UnlockScreen({ away }: { away: boolean }) {
  const [forgotten, setForgotten] = useState(false);
  return (
    <>
      <StatusBar style="light" />
      {forgotten ? (
        <PinChange
          by="password"
          onLeave={() => setForgotten(false)}
          onDone={() => setLocked(false)}
        />
      ) : (
        // The prompt starts biometrics when it mounts, which fails in the background.
        !away && <PinPrompt onForgotten={() => setForgotten(true)} />
      )}
    </>
  );
}
