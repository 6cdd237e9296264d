import { transfersApi } from '@florin/contract';
import { previewPayment } from '#service/transfers/preview.service';
import {
  answerReviewer,
  askToCancel,
  readTransfer,
  undoTransfer,
} from '#service/transfers/sender.service';
import { send } from '#service/transfers/transfers.service';
import { route } from './http/route';

export const transfersRoutes = [
  route(transfersApi.preview, ({ context, caller, body }) => previewPayment(context, caller, body)),
  route(transfersApi.send, ({ context, caller, operation, body }) =>
    send(context, caller, operation, body),
  ),
  route(transfersApi.get, ({ context, caller, params }) =>
    readTransfer(context, context.db, caller.id, params.id),
  ),
  route(transfersApi.undo, ({ context, caller, params }) =>
    undoTransfer(context, caller.id, params.id),
  ),
  route(transfersApi.answer, ({ context, caller, params, body }) =>
    answerReviewer(context, caller.id, params.id, body.text),
  ),
  route(transfersApi.askToCancel, ({ context, caller, params }) =>
    askToCancel(context, caller.id, params.id),
  ),
];
