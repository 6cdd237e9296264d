export interface Biometrics {
  supported: boolean;
  /** What this device has enrolled, if it is strong enough to guard a key. */
  kind(): Promise<'faceId' | 'touchId' | 'other' | null>;
  /** Stores the key behind biometrics. Returns false if the user declined. */
  keep(deviceKey: string, prompt: string): Promise<boolean>;
  release(prompt: string): Promise<{ deviceKey: string } | 'declined' | 'gone'>;
  forget(): Promise<void>;
}
