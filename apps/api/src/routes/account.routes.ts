import { ownAccountApi } from '@florin/contract';
import { checkClosure, closeAccount } from '#service/account/closure.service';
import { exportData } from '#service/account/export.service';
import { listRecoveries, stopIssuedCode } from '#service/account/recovery.service';
import { changeEmail } from '#service/auth/email-change.service';
import { readPin } from './http/read-pin';
import { route } from './http/route';

export const accountRoutes = [
  route(ownAccountApi.changeEmail, ({ context, caller, body, request }) =>
    changeEmail(context, caller, { ...body, pin: readPin(request) }),
  ),
  route(ownAccountApi.exportData, ({ context, caller }) => ({
    body: exportData(context, caller),
    contentType: 'application/json; charset=utf-8',
    filename: 'florin-data.json',
  })),
  route(ownAccountApi.checkClosure, ({ context, caller }) => checkClosure(context.db, caller.id)),
  route(ownAccountApi.close, ({ context, caller, body, request }) =>
    closeAccount(context, caller, { ...body, pin: readPin(request) }),
  ),
  route(ownAccountApi.recoveries, ({ context, caller }) => listRecoveries(context, caller.id)),
  route(ownAccountApi.stopIssuedCode, ({ context, caller }) => stopIssuedCode(context, caller)),
];
