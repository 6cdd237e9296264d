import { payeesApi } from '@florin/contract';
import { checkPayee, resolveRecipient } from '#service/payees/payee-check.service';
import { listPayees, removePayee, savePayee } from '#service/payees/payees.service';
import { route } from './http/route';

export const payeesRoutes = [
  route(payeesApi.resolve, ({ context, body }) => resolveRecipient(context, body.text)),
  route(payeesApi.check, ({ context, caller, body }) => checkPayee(context, caller.id, body.to)),
  route(payeesApi.list, async ({ context, caller }) => ({
    items: await listPayees(context, caller.id),
    nextCursor: null,
  })),
  route(payeesApi.save, ({ context, caller, body }) => savePayee(context, caller.id, body.to)),
  route(payeesApi.remove, ({ context, caller, params }) =>
    removePayee(context, caller.id, params.id),
  ),
];
