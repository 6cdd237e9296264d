import AsyncStorage from '@react-native-async-storage/async-storage';
import * as SecureStore from 'expo-secure-store';
import type { Store } from './storage.types';

const THIS_PHONE = { keychainAccessible: SecureStore.WHEN_UNLOCKED_THIS_DEVICE_ONLY };

/** The Keychain or Keystore. Keep each value under 2 KB. */
export const secrets: Store = {
  getItem: key => SecureStore.getItemAsync(key, THIS_PHONE),
  setItem: (key, value) => SecureStore.setItemAsync(key, value, THIS_PHONE),
  removeItem: key => SecureStore.deleteItemAsync(key, THIS_PHONE),
};

export const cache: Store = AsyncStorage;

/** Outlives the session, and a closed browser tab. */
export const lasting: Store = AsyncStorage;
