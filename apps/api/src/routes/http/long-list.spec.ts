import { Type } from '@sinclair/typebox';
import Fastify from 'fastify';
import { expect, it } from 'vitest';
import { LONG_LIST_SIZE, isLongList, sendLongList } from './long-list';

it('streams a long list as one JSON document, with only the fields of its schema', async () => {
  const items = Array.from({ length: LONG_LIST_SIZE + 1 }, (_, index) => `Café [${index}]`);
  const list = { notes: ['a]'], items, secret: 'left out' };
  const response = Type.Object({
    notes: Type.Array(Type.String()),
    items: Type.Array(Type.String()),
  });
  const app = Fastify().get('/', { schema: { response: { 200: response } } }, (_request, reply) =>
    sendLongList(reply, list),
  );

  const reply = await app.inject('/');
  expect([list, { items: items.slice(1) }, undefined].map(isLongList)).toEqual([
    true,
    false,
    false,
  ]);
  expect(reply.headers['content-type']).toBe('application/json; charset=utf-8');
  expect(reply.json()).toEqual({ notes: ['a]'], items });
});
