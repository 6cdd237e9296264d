import { Type } from '@sinclair/typebox';
import { endpoint } from './endpoint';
import { oneOf } from './shapes';

export const MAX_KEY_LENGTH = 128;

const ByKey = Type.Object({ key: Type.String({ minLength: 1, maxLength: MAX_KEY_LENGTH }) });

export const operationsApi = {
  abandon: endpoint({
    method: 'POST',
    path: '/operations/:key/abandon',
    summary: 'Settle a money call that got no answer: it was done, or now it never can be',
    repeatable: true,
    params: ByKey,
    response: Type.Object({
      outcome: oneOf(['abandoned', 'done']),
      route: Type.Optional(
        Type.String({ description: 'The call that was done: "POST /transfers"' }),
      ),
      result: Type.Optional(Type.Unknown()),
    }),
  }),
  abandonWrite: endpoint({
    method: 'POST',
    path: '/operations/writes/:key/abandon',
    summary: 'Settle a change that moves no money and got no answer',
    repeatable: true,
    params: ByKey,
    response: Type.Object({
      outcome: {
        ...oneOf(['abandoned', 'done', 'running', 'unknown']),
        description: 'Ask again while it is `running`. `unknown` was interrupted part-way',
      },
      result: Type.Optional(Type.Unknown({ description: 'Left out if it is secret or large' })),
    }),
  }),
};
