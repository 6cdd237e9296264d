import { useState } from 'react';
import { View } from 'react-native';
import { PinChange } from '@/components/access/pin-change.component';
import { useAutoLock } from '@/hooks/access/useAutoLock';
import { useBackLeavesApp } from '@/hooks/access/useBackLeavesApp';
import { useConfirmSavedCode } from '@/hooks/access/useConfirmSavedCode';
import { useFreshUser } from '@/hooks/access/useFreshUser';
import { setLocked, useSession, useUser } from '@/state/session.state';
import { Themed } from '@/theme/themed.component';
import { RecoveryCodeScreen } from './access/recovery-code.screen';
import { UnlockScreen } from './access/unlock.screen';
import { RootStack } from './root.stack';

/** Shows the recovery code, the choice of a first PIN and the lock screen before the app itself. */
export function SignedInStack() {
  const { hasPin } = useUser();
  const locked = useSession(state => state.locked);
  const recoveryCode = useSession(state => state.recoveryCode);
  const away = useAutoLock();
  useBackLeavesApp(locked);
  useFreshUser();
  useConfirmSavedCode();

  // Once opened the app stays mounted behind the lock, so a half-typed payment is still there.
  const [opened, setOpened] = useState(false);
  if (!opened && !locked && hasPin && !recoveryCode) setOpened(true);

  if (recoveryCode) return <RecoveryCodeScreen code={recoveryCode} />;
  if (!hasPin) return <PinChange by="nothing" onDone={() => setLocked(false)} />;
  return (
    <>
      <View aria-hidden={locked} className={`flex-1 ${locked ? 'web:invisible' : ''}`}>
        {opened && <RootStack />}
      </View>
      {locked && (
        <Themed scheme="dark" className="absolute inset-0">
          <View className="flex-1 bg-ground">
            <UnlockScreen away={away} />
          </View>
        </Themed>
      )}
    </>
  );
}
