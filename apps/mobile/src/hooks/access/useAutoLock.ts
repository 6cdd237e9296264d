import { useEffect, useState } from 'react';
import { AppState, Keyboard } from 'react-native';
import { isOnErrand } from '@/platform/errand';
import { dismissNotice } from '@/state/notice.state';
import { setLocked } from '@/state/session.state';

const LONGEST_ERRAND_MS = 120_000;

/** Locks the app when it goes to the background, and says whether it is there now. */
export function useAutoLock() {
  const [away, setAway] = useState(false);

  useEffect(() => {
    let leftAt: number | undefined;
    const watching = AppState.addEventListener('change', state => {
      // iOS is also "inactive" under Face ID and the control centre, which is not leaving.
      if (state === 'background') {
        leftAt = Date.now();
        setAway(true);
        if (isOnErrand()) return;
        Keyboard.dismiss();
        dismissNotice();
        setLocked(true);
      } else if (state === 'active') {
        if (leftAt !== undefined && Math.abs(Date.now() - leftAt) > LONGEST_ERRAND_MS)
          setLocked(true);
        leftAt = undefined;
        setAway(false);
      }
    });
    return () => watching.remove();
  }, []);

  return away;
}
