import { AppState, Platform } from 'react-native';

/** How long the system may take to cover the app, once it has been asked to. */
const DEPARTURE_MS = 3000;

let suspensions = 0;

const waitForAppStateChange = () =>
  new Promise<void>(resolve => {
    const watching = AppState.addEventListener('change', stop);
    const timer = setTimeout(stop, DEPARTURE_MS);
    function stop() {
      watching.remove();
      clearTimeout(timer);
      resolve();
    }
  });

/** Whether the user is in the camera, a prompt or a share sheet that the app sent them to. */
export const isAutoLockSuspended = () => suspensions > 0;

/** Runs work that opens one of those. Android reports it as leaving, but the app must not lock. */
export async function withoutAutoLock<T>(work: () => Promise<T>): Promise<T> {
  suspensions += 1;
  try {
    return await work();
  } finally {
    suspensions -= 1;
  }
}

/** For work whose promise Android resolves before the app has gone to the background. */
export async function withoutAutoLockUntilCovered<T>(start: () => Promise<T>): Promise<T> {
  const result = await withoutAutoLock(start);
  if (Platform.OS === 'android') void withoutAutoLock(waitForAppStateChange);
  return result;
}
