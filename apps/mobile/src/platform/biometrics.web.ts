import type { Biometrics } from './biometrics.types';

/** A browser has nowhere safe for a device key. */
export const biometrics: Biometrics = {
  kind: async () => null,
  keep: async () => false,
  release: async () => 'gone',
  forget: async () => {},
};
