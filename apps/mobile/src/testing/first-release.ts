import AsyncStorage from '@react-native-async-storage/async-storage';
import { device } from './device';

const AT = 1_799_000_000_000;

/** Fills the device as release 0.1.0 did, whose PIN here was 246813. These shapes never change. */
export async function storeAsFirstRelease({ token, user: { id, email, handle } }: any) {
  const user = {
    id,
    authSubject: id,
    email,
    handle,
    legalName: 'Ada Example',
    dob: '1990-05-17',
    country: 'GB',
    homeCurrency: 'GBP',
    kycStatus: 'passed',
    role: 'customer',
    hasPin: true,
    biometricEnabled: false,
    bannersEnabled: true,
    createdAt: new Date(AT).toISOString(),
  };
  const pinHash = {
    salt: '00112233445566778899aabbccddeeff',
    hash: 'ccc9752bd5b7352b80f7fffcf2b7544797960e24992f6c0d42473d50c6444bc2',
    attemptsLeft: 5,
  };
  const queryKey = ['GET', '/wallets', {}];
  const wallets = {
    queryKey,
    queryHash: JSON.stringify(queryKey),
    meta: { keepOffline: true, essential: true },
    state: {
      data: { items: [], total: '777.77', homeCurrency: 'GBP' },
      dataUpdatedAt: AT,
      status: 'success',
      fetchStatus: 'idle',
      error: null,
    },
  };
  const cache = { buster: '', timestamp: AT, clientState: { mutations: [], queries: [wallets] } };

  device.keychain.set('florin.session', JSON.stringify({ token, user }));
  device.keychain.set('florin.pin-hash', JSON.stringify(pinHash));
  await AsyncStorage.setItem(`florin.cache.${id}`, JSON.stringify(cache));
}
