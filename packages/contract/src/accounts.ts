import { Type, type Static } from '@sinclair/typebox';
import { endpoint } from './endpoint';
import { Day, FiatCode, Id, Instant, nullable, oneOf } from './shapes';

export const PIN_LENGTH = 6;
export const PIN_TRIES = 5;
export const MIN_PASSWORD_LENGTH = 8;

export const isWellFormedPin = (pin: string) => pin.length === PIN_LENGTH && /^\d+$/.test(pin);
export const isAcceptablePin = (pin: string) => isWellFormedPin(pin) && new Set(pin).size > 1;

export const Email = Type.String({
  maxLength: 254,
  pattern: '^\\s*[^\\s@]+@[^\\s@.]+(\\.[^\\s@.]+)+\\s*$',
  description: 'an email address',
});
export const Handle = Type.String({
  pattern: '^[A-Za-z0-9_]{3,20}$',
  description: '3 to 20 letters, digits or underscores',
});
export const NewPassword = Type.String({ minLength: MIN_PASSWORD_LENGTH, maxLength: 200 });
const Secret = Type.String({ maxLength: 200 });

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
  biometricEnabled: Type.Boolean({ description: 'Whether this session has a device key' }),
  bannersEnabled: Type.Boolean(),
  createdAt: Instant,
});
export type User = Static<typeof User>;

const SignedIn = Type.Object({ token: Type.String(), user: User });
const WithRecoveryCode = Type.Object({ ...SignedIn.properties, recoveryCode: Type.String() });

export const authApi = {
  signUp: endpoint({
    method: 'POST',
    path: '/auth/signup',
    access: 'public',
    summary: 'Make an account. Its recovery code is given this once',
    body: Type.Object({ email: Email, password: NewPassword, handle: Handle }),
    response: WithRecoveryCode,
  }),
  signIn: endpoint({
    method: 'POST',
    path: '/auth/signin',
    access: 'public',
    summary: 'Start a session',
    body: Type.Object({ email: Email, password: Secret }),
    response: SignedIn,
  }),
  recover: endpoint({
    method: 'POST',
    path: '/auth/recover',
    access: 'public',
    summary: 'Set a new password with the recovery code. Ends every session and gives a new code',
    body: Type.Object({ email: Email, recoveryCode: Secret, password: NewPassword }),
    response: WithRecoveryCode,
  }),
  signOut: endpoint({ method: 'POST', path: '/auth/signout', summary: 'End this session' }),
  unlock: endpoint({
    method: 'POST',
    path: '/auth/unlock',
    confirm: true,
    summary: 'Check the PIN or device key',
  }),
};

export const meApi = {
  get: endpoint({ method: 'GET', path: '/me', summary: 'The signed-in user', response: User }),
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
    summary: 'Set the PIN. A change needs the old one in Confirmation, or the password',
    body: Type.Object({ pin: Secret, password: Type.Optional(Secret) }),
  }),
  addDeviceKey: endpoint({
    method: 'POST',
    path: '/me/device-key',
    confirm: 'pin',
    summary: 'Turn on biometrics: a key that stands in for the PIN in this session',
    response: Type.Object({ deviceKey: Type.String() }),
  }),
  removeDeviceKey: endpoint({
    method: 'DELETE',
    path: '/me/device-key',
    summary: 'Turn off biometrics',
  }),
};
