// PostgreSQL's own form for an array, which it reads twice as fast as text. Nothing in it is escaped.
export type Element = string | bigint | null | undefined;

const TYPE_IDS = { text: 25, uuid: 2950 };
const NULL_LENGTH = -1;
const MOST_BYTES_A_CHARACTER = 3;

/** One dimension, which may hold nulls and counts from 1. */
const headerOf = (type: keyof typeof TYPE_IDS, length: number) => [1, 1, TYPE_IDS[type], length, 1];

export function textArray(elements: readonly Element[]) {
  const texts = elements.map(element => element?.toString());
  const header = headerOf('text', texts.length);
  const characters = texts.reduce((sum, text = '') => sum + text.length, 0);
  const bytes = Buffer.allocUnsafe(
    4 * (header.length + texts.length) + MOST_BYTES_A_CHARACTER * characters,
  );
  let end = header.reduce((at, word) => bytes.writeInt32BE(word, at), 0);
  for (const text of texts) {
    const length = text === undefined ? NULL_LENGTH : bytes.write(text, end + 4);
    end = bytes.writeInt32BE(length, end) + Math.max(length, 0);
  }
  return bytes.subarray(0, end);
}

const hexOf = (word: number) => (word >>> 0).toString(16).padStart(8, '0');
const [UUID_LENGTH, NO_UUID] = [hexOf(16), hexOf(NULL_LENGTH)];

/** A malformed id leaves the wrong number of bytes, which the server refuses. */
export function uuidArray(ids: readonly Element[]) {
  const header = headerOf('uuid', ids.length).map(hexOf).join('');
  const elements = ids.map(id => (id ? UUID_LENGTH + id : NO_UUID)).join('');
  return Buffer.from(header + elements.replaceAll('-', ''), 'hex');
}
