import AsyncStorage from '@react-native-async-storage/async-storage';
import type { Store } from './storage.types';

const thisTab: Store = {
  getItem: async key => sessionStorage.getItem(key),
  setItem: async (key, value) => sessionStorage.setItem(key, value),
  removeItem: async key => sessionStorage.removeItem(key),
};

export const secrets = thisTab;
export const cache = thisTab;
export const lasting: Store = AsyncStorage;
