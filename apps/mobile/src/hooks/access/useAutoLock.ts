import { useEffect, useState } from 'react';
import { AppState, Keyboard } from 'react-native';
import { isAutoLockSuspended } from '@/platform/auto-lock';
import { dismissNotice } from '@/state/notice.state';
import { setLocked } from '@/state/session.state';

const MAX_UNLOCKED_ABSENCE_MS = 120_000;

/** Locks the app when it goes to the background, and says whether it is there now. */
export function useAutoLock() {
  const [away, setAway] = useState(false);

  useEffect(() => {
    let leftAt: number | undefined;
    let lockedOnLeaving = false;
    const watching = AppState.addEventListener('change', state => {
      // iOS is also "inactive" under Face ID and the control centre, which is not leaving.
      if (state === 'background') {
        leftAt = Date.now();
        setAway(true);
        if (isAutoLockSuspended()) return;
        lockedOnLeaving = true;
        Keyboard.dismiss();
        dismissNotice();
        setLocked(true);
      } else if (state === 'active') {
        const awayMs = leftAt === undefined ? 0 : Math.abs(Date.now() - leftAt);
        // An unlock that was in flight as the user left may have succeeded in the background.
        if (lockedOnLeaving || awayMs > MAX_UNLOCKED_ABSENCE_MS) setLocked(true);
        leftAt = undefined;
        lockedOnLeaving = false;
        setAway(false);
      }
    });
    return () => watching.remove();
  }, []);

  return away;
}
