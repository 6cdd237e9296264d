import { randomUUID } from 'node:crypto';

/**
 * A version 7 UUID: the time, then randomness, so that new rows land together in their indexes.
 * It borrows `randomUUID`'s pooled randomness, since a payment needs several.
 */
export function newId(): string {
  const time = Date.now().toString(16).padStart(12, '0');
  return `${time.slice(0, 8)}-${time.slice(8)}-7${randomUUID().slice(15)}`;
}
