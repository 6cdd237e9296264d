import { Type } from '@sinclair/typebox';
import { endpoint } from './endpoint';
import { oneOf } from './shapes';

export const MAX_KEY_LENGTH = 128;

export const operationsApi = {
  abandon: endpoint({
    method: 'POST',
    path: '/operations/:key/abandon',
    summary: 'Settle a money call that got no answer: it was done, or now it never can be',
    params: Type.Object({ key: Type.String({ minLength: 1, maxLength: MAX_KEY_LENGTH }) }),
    response: Type.Object({
      outcome: oneOf(['abandoned', 'done']),
      route: Type.Optional(
        Type.String({ description: 'The call that was done: "POST /transfers"' }),
      ),
      result: Type.Optional(Type.Unknown()),
    }),
  }),
};
