import { Platform } from 'react-native';
import { create } from 'zustand';

/** iOS reports a page as closed while it still slides away, and presents nothing until it has. */
const SLIDE_AWAY_MS = 500;

/** How many of the system's pages are open, and how many of the app's modals are on the screen. */
export const usePresented = create(() => ({ pages: 0, modals: 0 }));

/** Counts one more page or modal, until the function that it returns is called. */
export function countPresented(kind: 'pages' | 'modals') {
  const add = (change: number) => usePresented.setState(now => ({ [kind]: now[kind] + change }));
  add(1);
  return () => add(-1);
}

const waitForModalsToClose = () =>
  new Promise<void>(resolve => {
    if (usePresented.getState().modals === 0) return resolve();
    const stop = usePresented.subscribe(({ modals }) => {
      if (modals > 0) return;
      stop();
      resolve();
    });
  });

/**
 * Opens one of the system's pages, such as the browser or a share sheet. iOS would present it on top
 * of an open modal, and freezes if that modal then unmounts, as it does when the app locks. So
 * modals leave the screen first, and come back afterwards.
 */
export async function showSystemPage<T>(open: () => Promise<T>): Promise<T> {
  if (Platform.OS !== 'ios') return open();
  const uncount = countPresented('pages');
  try {
    await waitForModalsToClose();
    return await open();
  } finally {
    setTimeout(uncount, SLIDE_AWAY_MS);
  }
}
