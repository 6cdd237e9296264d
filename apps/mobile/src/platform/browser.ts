import { openBrowserAsync } from 'expo-web-browser';

export async function openPage(url: string) {
  await openBrowserAsync(url);
}
