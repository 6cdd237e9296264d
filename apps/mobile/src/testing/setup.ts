import { configure } from '@testing-library/react-native';
import { readFileSync } from 'node:fs';
import { AppState, Platform } from 'react-native';
import { injectData } from 'react-native-css-interop/dist/runtime/native/styles';
import 'react-native-gesture-handler/jestSetup';
import { device } from './device';
import './shortcuts';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () => require('./device').netInfo);
jest.mock('expo-secure-store', () => require('./device').secureStore);
jest.mock('expo-local-authentication', () => require('./device').localAuthentication);
jest.mock('expo-image-picker', () => require('./device').imagePicker);
jest.mock('expo-image-manipulator', () => require('./device').imageManipulator);
jest.mock('expo-crypto', () => ({ getRandomValues: require('node:crypto').randomFillSync }));
jest.mock('expo-font', () => ({ useFonts: () => [true] }));
jest.mock('expo-localization', () => ({ getLocales: () => [{ languageTag: 'en-GB' }] }));
jest.mock('expo-screen-capture', () => ({
  enableAppSwitcherProtectionAsync: jest.fn(),
  preventScreenCaptureAsync: jest.fn(),
}));
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
// Its own jestSetup names an export that this version lacks, and nothing is measured here.
jest.mock('@shopify/flash-list', () => ({ FlashList: require('react-native').FlatList }));
jest.mock('@/platform/api-address', () => ({ API_URL: require('./server').server.url }));

AppState.addEventListener = (_event, watcher: any) => {
  device.appStateWatchers.add(watcher);
  return { remove: () => device.appStateWatchers.delete(watcher) } as any;
};

// Under Jest, NativeWind neither wraps React Native's components nor has any styles by itself.
require('react-native-css-interop/dist/runtime/components');
injectData(JSON.parse(readFileSync(`${process.env.TEST_STYLES}/${Platform.OS}.json`, 'utf8')));

configure({ asyncUtilTimeout: 30_000 });

// Replies from a real API arrive when they will, not inside `act`.
const report = console.error;
console.error = (message, ...rest) => {
  if (!/not wrapped in act|not configured to support act/.test(message)) report(message, ...rest);
};
