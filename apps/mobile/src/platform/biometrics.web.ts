import type { Biometrics } from './biometrics.types';

/** A browser has nowhere safe for a device key. */
export const biometrics: Biometrics = {
  supported: false,
  kind: async () => null,
  keep: async () => false,
  release: async () => 'gone',
  forget: async () => {},
};
