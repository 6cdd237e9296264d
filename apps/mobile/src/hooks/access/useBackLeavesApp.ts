import { useEffect } from 'react';
import { BackHandler, Platform } from 'react-native';

/** Android's Back goes to the newest listener first, so this keeps it from the screens beneath. */
export function useBackLeavesApp(enabled: boolean) {
  useEffect(() => {
    if (!enabled || Platform.OS !== 'android') return;
    const listening = BackHandler.addEventListener('hardwareBackPress', () => {
      BackHandler.exitApp();
      return true;
    });
    return () => listening.remove();
  }, [enabled]);
}
