import { authApi, meApi } from '@florin/contract';
import { recover, signIn, signUp } from '#service/auth/auth.service';
import { addDeviceKey, removeDeviceKey, setPin } from '#service/auth/pin.service';
import { signOut } from '#service/auth/sessions.service';
import { changeSettings, describeUser } from '#service/auth/users.service';
import { headerOf } from './http/access';
import { route } from './http/route';

export const authRoutes = [
  route(authApi.signUp, ({ context, body }) => signUp(context, body)),
  route(authApi.signIn, ({ context, body }) => signIn(context, body)),
  route(authApi.recover, ({ context, body }) => recover(context, body)),
  route(authApi.signOut, ({ context, caller }) => signOut(context, caller)),
  // Passing the endpoint's confirmation is all that unlocking takes.
  route(authApi.unlock, () => undefined),

  route(meApi.get, ({ context, caller }) => describeUser(context.db, caller)),
  route(meApi.update, ({ context, caller, body }) => changeSettings(context, caller, body)),
  route(meApi.setPin, ({ context, caller, body, request }) =>
    setPin(context, caller, { ...body, confirmation: headerOf(request, 'confirmation') }),
  ),
  route(meApi.addDeviceKey, ({ context, caller, request }) =>
    addDeviceKey(context, caller, headerOf(request, 'confirmation')),
  ),
  route(meApi.removeDeviceKey, ({ context, caller }) => removeDeviceKey(context, caller)),
];
