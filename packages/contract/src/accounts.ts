import { Type, type Static } from '@sinclair/typebox';
import { endpoint } from './endpoint';
import { ById, Day, FiatCode, Id, Instant, Page, PageQuery, nullable, oneOf } from './shapes';

export const PIN_LENGTH = 6;
export const PIN_TRIES = 5;
export const MIN_PASSWORD_LENGTH = 8;

export const isWellFormedPin = (pin: string) => pin.length === PIN_LENGTH && /^\d+$/.test(pin);
export const isAcceptablePin = (pin: string) => isWellFormedPin(pin) && new Set(pin).size > 1;

export const Email = Type.String({
  maxLength: 254,
  // Loose, since the server cleans a pasted address before it checks it.
  pattern: '\\S[@＠][^\\s@.]+\\.\\S',
  description: 'an email address',
});
export const Handle = Type.String({
  pattern: '^[A-Za-z0-9_]{3,20}$',
  description: '3 to 20 letters, digits or underscores',
});
export const NewPassword = Type.String({ minLength: MIN_PASSWORD_LENGTH, maxLength: 200 });
/** A password, PIN or recovery code as it was typed. */
export const Secret = Type.String({ maxLength: 200 });
const deviceToken = Type.Optional(
  Type.String({
    minLength: 32,
    maxLength: 200,
    description: 'A random secret that the client keeps. Passing the PIN makes it a known device',
  }),
);

export const Role = oneOf(['customer', 'reviewer']);
export const KycStatus = oneOf(['none', 'pending', 'passed', 'failed']);

export const User = Type.Object({
  id: Id,
  authSubject: Type.String(),
  email: Type.String(),
  handle: Type.String(),
  legalName: nullable(Type.String()),
  dob: nullable(Day),
  country: nullable(Type.String({ description: 'The verified country, as ISO 3166 alpha-2' })),
  homeCurrency: FiatCode,
  kycStatus: KycStatus,
  role: Role,
  hasPin: Type.Boolean(),
  recoveryCodeConfirmed: Type.Boolean({
    description: 'Whether the user has said that they saved it',
  }),
  biometricEnabled: Type.Boolean({ description: 'Whether this session has a device key' }),
  bannersEnabled: Type.Boolean(),
  createdAt: Instant,
});
export type User = Static<typeof User>;

export const DeviceSession = Type.Object({
  id: Id,
  current: Type.Boolean(),
  device: nullable(Type.String({ description: 'Its kind, such as Firefox on Windows' })),
  pinPassed: Type.Boolean(),
  startedAt: Instant,
  lastUsedAt: Instant,
});
export type DeviceSession = Static<typeof DeviceSession>;

const SignedIn = Type.Object({ token: Type.String(), user: User });
const WithRecoveryCode = Type.Object({ ...SignedIn.properties, recoveryCode: Type.String() });

export const authApi = {
  signUp: endpoint({
    method: 'POST',
    path: '/auth/signup',
    work: 'hash',
    access: 'public',
    summary: 'Make an account. Its recovery code is given this once',
    body: Type.Object({ email: Email, password: NewPassword, handle: Handle, deviceToken }),
    response: WithRecoveryCode,
  }),
  signIn: endpoint({
    method: 'POST',
    path: '/auth/signin',
    work: 'hash',
    access: 'public',
    summary: 'Start a session',
    body: Type.Object({ email: Email, password: Secret, deviceToken }),
    response: SignedIn,
  }),
  recover: endpoint({
    method: 'POST',
    path: '/auth/recover',
    work: 'hash',
    access: 'public',
    summary: 'Set a new password with the recovery code. Ends every session and gives a new code',
    body: Type.Object({ email: Email, recoveryCode: Secret, password: NewPassword, deviceToken }),
    response: WithRecoveryCode,
  }),
  signOut: endpoint({
    method: 'POST',
    path: '/auth/signout',
    beforePin: true,
    summary: 'End this session',
  }),
  signOutByHash: endpoint({
    method: 'POST',
    path: '/auth/signout-by-hash',
    access: 'public',
    summary: 'End a session whose token the client has discarded, as after signing out offline',
    body: Type.Object({
      tokenHash: Type.String({ pattern: '^[0-9a-f]{64}$', description: 'Its SHA-256, in hex' }),
    }),
  }),
  unlock: endpoint({
    method: 'POST',
    path: '/auth/unlock',
    repeatable: true,
    work: 'hash',
    confirm: true,
    summary: 'Check the PIN or device key',
    body: Type.Object({ deviceToken }),
  }),
};

export const meApi = {
  get: endpoint({
    method: 'GET',
    path: '/me',
    beforePin: true,
    summary: 'The signed-in user',
    response: User,
  }),
  update: endpoint({
    method: 'PATCH',
    path: '/me',
    summary: 'Change settings',
    body: Type.Object({
      homeCurrency: Type.Optional(FiatCode),
      bannersEnabled: Type.Optional(Type.Boolean()),
    }),
    response: User,
  }),
  setPin: endpoint({
    method: 'PUT',
    path: '/me/pin',
    work: 'hash',
    beforePin: true,
    summary:
      'Set the PIN. A change needs the old one in Confirmation, or the password, and on a new device the recovery code too',
    body: Type.Object({
      pin: Secret,
      password: Type.Optional(Secret),
      recoveryCode: Type.Optional(Secret),
    }),
  }),
  checkPinReset: endpoint({
    method: 'POST',
    path: '/me/pin-reset/check',
    work: 'hash',
    repeatable: true,
    beforePin: true,
    summary: 'Check that these would reset the PIN from this device. Changes nothing',
    body: Type.Object({ password: Secret, recoveryCode: Type.Optional(Secret) }),
  }),
  addDeviceKey: endpoint({
    method: 'POST',
    path: '/me/device-key',
    secretReply: true,
    work: 'hash',
    confirm: 'pin',
    summary: 'Turn on biometrics: a key that stands in for the PIN in this session',
    response: Type.Object({ deviceKey: Type.String() }),
  }),
  removeDeviceKey: endpoint({
    method: 'DELETE',
    path: '/me/device-key',
    summary: 'Turn off biometrics',
  }),
  sessions: endpoint({
    method: 'GET',
    path: '/me/sessions',
    summary: 'The devices that are signed in',
    query: PageQuery({}),
    response: Page(DeviceSession),
  }),
  endSession: endpoint({
    method: 'DELETE',
    path: '/me/sessions/:id',
    confirm: true,
    summary: 'Sign a device out. It is no longer a known device',
    params: ById,
  }),
  changePassword: endpoint({
    method: 'PUT',
    path: '/me/password',
    work: 'hash',
    confirm: 'pin',
    summary: 'Change the password, and sign the other devices out',
    body: Type.Object({ password: Secret, newPassword: NewPassword }),
  }),
  renewRecoveryCode: endpoint({
    method: 'POST',
    path: '/me/recovery-code',
    work: 'hash',
    secretReply: true,
    confirm: 'pin',
    summary: 'Replace the recovery code. The new one is given this once',
    body: Type.Object({ password: Secret }),
    response: Type.Object({ recoveryCode: Type.String() }),
  }),
  confirmRecoveryCode: endpoint({
    method: 'POST',
    path: '/me/recovery-code/confirm',
    summary: 'Say that the recovery code has been saved, which ends the reminder',
    body: Type.Object({ recoveryCode: Secret }),
  }),
};
