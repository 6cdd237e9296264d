const fresh = () => ({
  keychain: new Map<string, string>(),
  /** What the next face or finger check does. `changed` is a newly enrolled finger. */
  biometrics: 'recognised' as 'recognised' | 'declined' | 'changed' | 'absent',
  cameraAllowed: true,
  connected: true,
  connectionWatchers: new Set<(state: object) => void>(),
  appStateWatchers: new Set<(state: string) => void>(),
});

/** A stand-in for the phone's native modules. */
export const device = fresh();

export function resetDevice() {
  const { connectionWatchers, appStateWatchers, ...settings } = fresh();
  Object.assign(device, settings);
}

export const secureStore = {
  async getItemAsync(name: string, options: any) {
    if (options.requireAuthentication && device.biometrics === 'declined')
      throw new Error('Cancelled');
    if (options.requireAuthentication && device.biometrics === 'changed') return null;
    return device.keychain.get(name) ?? null;
  },
  async setItemAsync(name: string, value: string, options: any) {
    if (options.requireAuthentication && device.biometrics === 'declined')
      throw new Error('Cancelled');
    device.keychain.set(name, value);
  },
  deleteItemAsync: async (name: string) => void device.keychain.delete(name),
};

export const localAuthentication = {
  SecurityLevel: { NONE: 0, BIOMETRIC_STRONG: 3 },
  AuthenticationType: { FINGERPRINT: 1, FACIAL_RECOGNITION: 2 },
  getEnrolledLevelAsync: async () => (device.biometrics === 'absent' ? 0 : 3),
  supportedAuthenticationTypesAsync: async () => [2],
  authenticateAsync: async () => ({ success: device.biometrics === 'recognised' }),
};

export const netInfo = {
  configure: jest.fn(),
  addEventListener(watcher: (state: object) => void) {
    device.connectionWatchers.add(watcher);
    watcher({ isConnected: device.connected });
    return () => device.connectionWatchers.delete(watcher);
  },
};

export const imagePicker = {
  CameraType: { front: 'front', back: 'back' },
  requestCameraPermissionsAsync: async () => ({ granted: device.cameraAllowed }),
  getPendingResultAsync: jest.fn(async (): Promise<object | null> => null),
  launchCameraAsync: jest.fn(async () => ({ assets: [{ uri: 'file:///shot.heic', width: 4032 }] })),
};

export const imageManipulator = {
  SaveFormat: { JPEG: 'jpeg' },
  ImageManipulator: {
    manipulate: () => ({
      resize: () => ({
        renderAsync: async () => ({ saveAsync: async () => ({ uri: 'file:///shot.jpg' }) }),
      }),
    }),
  },
};
