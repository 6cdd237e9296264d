import * as LocalAuthentication from 'expo-local-authentication';
import * as SecureStore from 'expo-secure-store';
import { Platform } from 'react-native';
import type { Biometrics } from './biometrics.types';
import { withoutAutoLock } from './auto-lock';

const NAME = 'florin.device-key';

// The system releases the key only to a face or finger, and destroys it when those change.
// Android needs such an item in a keychain service of its own.
const buildStoreOptions = (authenticationPrompt?: string): SecureStore.SecureStoreOptions => ({
  requireAuthentication: true,
  authenticationPrompt,
  keychainService: NAME,
  keychainAccessible: SecureStore.WHEN_PASSCODE_SET_THIS_DEVICE_ONLY,
});

export const biometrics: Biometrics = {
  supported: true,

  async kind() {
    const level = await LocalAuthentication.getEnrolledLevelAsync();
    if (level !== LocalAuthentication.SecurityLevel.BIOMETRIC_STRONG) return null;
    if (Platform.OS !== 'ios') return 'other';
    const types = await LocalAuthentication.supportedAuthenticationTypesAsync();
    return types.includes(LocalAuthentication.AuthenticationType.FACIAL_RECOGNITION)
      ? 'faceId'
      : 'touchId';
  },

  async keep(deviceKey, promptMessage) {
    // Android prompts as the key is written. iOS does not, so it is asked here.
    if (Platform.OS === 'ios') {
      const asked = await LocalAuthentication.authenticateAsync({
        promptMessage,
        disableDeviceFallback: true,
      });
      if (!asked.success) return false;
    }
    await this.forget();
    return withoutAutoLock(() =>
      SecureStore.setItemAsync(NAME, deviceKey, buildStoreOptions(promptMessage)),
    ).then(
      () => true,
      () => false,
    );
  },

  release: prompt =>
    withoutAutoLock(() => SecureStore.getItemAsync(NAME, buildStoreOptions(prompt))).then(
      deviceKey => (deviceKey ? { deviceKey } : 'gone'),
      () => 'declined',
    ),

  forget: () => SecureStore.deleteItemAsync(NAME, buildStoreOptions()),
};
