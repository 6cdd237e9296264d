import { authApi, meApi } from '@florin/contract';
import type { FastifyRequest } from 'fastify';
import { recover, signIn, signUp } from '#service/auth/auth.service';
import {
  changePassword,
  confirmRecoveryCode,
  renewRecoveryCode,
} from '#service/auth/credentials.service';
import { addDeviceKey, removeDeviceKey } from '#service/auth/device-keys.service';
import {
  registerDevice,
  listSessions,
  readDevice,
  signOutDevice,
} from '#service/auth/devices.service';
import { proveReset, setPin } from '#service/auth/pin.service';
import { signOut, signOutByHash } from '#service/auth/sessions.service';
import { changeSettings, describeUser } from '#service/auth/users.service';
import { readHeader } from './http/access';
import { readPin } from './http/read-pin';
import { route } from './http/route';

const identifyDevice = (request: FastifyRequest, { deviceToken }: { deviceToken?: string }) =>
  readDevice(deviceToken, readHeader(request, 'user-agent'));

export const authRoutes = [
  route(authApi.signUp, ({ context, body, request }) =>
    signUp(context, body, identifyDevice(request, body)),
  ),
  route(authApi.signIn, ({ context, body, request }) =>
    signIn(context, body, identifyDevice(request, body)),
  ),
  route(authApi.recover, ({ context, body, request }) =>
    recover(context, body, identifyDevice(request, body)),
  ),
  route(authApi.signOut, ({ context, caller }) => signOut(context.db, caller)),
  route(authApi.signOutByHash, ({ context, body }) => signOutByHash(context.db, body.tokenHash)),
  // The Confirmation header has been checked by this point, and that is what unlocks the session.
  route(authApi.unlock, ({ context, caller, body, request }) =>
    registerDevice(context, caller, identifyDevice(request, body)),
  ),

  route(meApi.get, ({ context, caller }) => describeUser(context.db, caller)),
  route(meApi.update, ({ context, caller, body }) => changeSettings(context, caller, body)),
  route(meApi.setPin, ({ context, caller, body, request }) =>
    setPin(context, caller, { ...body, confirmation: readHeader(request, 'confirmation') }),
  ),
  route(meApi.checkPinReset, ({ context, caller, body }) => proveReset(context, caller, body)),
  route(meApi.addDeviceKey, ({ context, caller, request }) =>
    addDeviceKey(context, caller, readPin(request)),
  ),
  route(meApi.removeDeviceKey, ({ context, caller }) => removeDeviceKey(context, caller)),

  route(meApi.sessions, ({ context, caller, query }) => listSessions(context, caller, query)),
  route(meApi.endSession, ({ context, caller, params }) =>
    signOutDevice(context, caller, params.id),
  ),
  route(meApi.changePassword, ({ context, caller, body, request }) =>
    changePassword(context, caller, { ...body, pin: readPin(request) }),
  ),
  route(meApi.renewRecoveryCode, ({ context, caller, body, request }) =>
    renewRecoveryCode(context, caller, { ...body, pin: readPin(request) }),
  ),
  route(meApi.confirmRecoveryCode, ({ context, caller, body }) =>
    confirmRecoveryCode(context, caller, body.recoveryCode),
  ),
];
