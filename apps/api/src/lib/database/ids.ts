import { randomUUID } from 'node:crypto';

let stamp = { at: 0, text: '' };

/**
 * A version 7 UUID: the time, then random bits, so that new rows land together in their indexes.
 * The bits come from `randomUUID`, which is much quicker than the `uuid` package's source of them.
 * See docs/performance.md for the gain.
 */
export function newId(): string {
  const at = Date.now();
  if (at !== stamp.at) {
    const time = at.toString(16).padStart(12, '0');
    stamp = { at, text: `${time.slice(0, 8)}-${time.slice(8)}-7` };
  }
  return stamp.text + randomUUID().slice(15);
}
