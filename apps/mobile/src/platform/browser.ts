import { openBrowserAsync } from 'expo-web-browser';
import { Platform } from 'react-native';
import { withoutAutoLockUntilCovered } from './auto-lock';
import { showSystemPage } from './system-page';

export async function openPage(url: string) {
  const open = () => openBrowserAsync(url);
  // iOS shows the page inside the app, so going to the background from there is really leaving.
  await (Platform.OS === 'ios' ? showSystemPage(open) : withoutAutoLockUntilCovered(open));
}
