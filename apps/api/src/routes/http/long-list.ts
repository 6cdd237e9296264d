import { Readable } from 'node:stream';
import type { FastifyReply } from 'fastify';
import { paced } from '#lib/concurrency/long-work';

/** Pages are far shorter. Only an imported sheet is sent back with this many items. */
export const LONG_LIST_SIZE = 1000;
const ITEMS_PER_CHUNK = 50;

interface List {
  items: unknown[];
}

export const isLongList = (value: unknown): value is List =>
  ((value as Partial<List> | undefined)?.items?.length ?? 0) > LONG_LIST_SIZE;

/** Sends a reply as a stream, because encoding all its items at once would hold up other calls. */
export function sendLongList(reply: FastifyReply, list: List) {
  const checked = JSON.parse(String(reply.serialize({ ...list, items: [] }))) as object;
  const body = Readable.from(paced(writeJson(checked, list.items)), { objectMode: false });
  return reply.type('application/json; charset=utf-8').send(body);
}

function* writeJson(otherFields: object, items: unknown[]) {
  // With `items` first, its list is the first pair of brackets in the text.
  const text = JSON.stringify({ items: [], ...otherFields });
  const listEnd = text.indexOf(']');
  yield text.slice(0, listEnd);
  for (let start = 0; start < items.length; start += ITEMS_PER_CHUNK) {
    const chunk = JSON.stringify(items.slice(start, start + ITEMS_PER_CHUNK)).slice(1, -1);
    yield start === 0 ? chunk : `,${chunk}`;
  }
  yield text.slice(listEnd);
}
