// Encodes arrays in PostgreSQL's binary format: a header, then each element's length and bytes.
// See docs/performance.md for the gain over text.
export type Element = string | bigint | null | undefined;

const TYPE_IDS = { text: 25, uuid: 2950 };
const NULL_LENGTH = -1;
const MAX_BYTES_PER_CHARACTER = 3;

/** Its fields: one dimension, may hold nulls, the element type, the length and the first index. */
const buildHeader = (type: keyof typeof TYPE_IDS, length: number) => [
  1,
  1,
  TYPE_IDS[type],
  length,
  1,
];

export function encodeTextArray(elements: readonly Element[]) {
  const texts = elements.map(element => element?.toString());
  const header = buildHeader('text', texts.length);
  const characters = texts.reduce((sum, text = '') => sum + text.length, 0);
  const bytes = Buffer.allocUnsafe(
    4 * (header.length + texts.length) + MAX_BYTES_PER_CHARACTER * characters,
  );
  let end = header.reduce((at, word) => bytes.writeInt32BE(word, at), 0);
  for (const text of texts) {
    const length = text === undefined ? NULL_LENGTH : bytes.write(text, end + 4);
    end = bytes.writeInt32BE(length, end) + Math.max(length, 0);
  }
  return bytes.subarray(0, end);
}

const toHex = (word: number) => (word >>> 0).toString(16).padStart(8, '0');
const [UUID_LENGTH, NO_UUID] = [toHex(16), toHex(NULL_LENGTH)];

/** A malformed id leaves the wrong number of bytes, which the server refuses. */
export function encodeUuidArray(ids: readonly Element[]) {
  const header = buildHeader('uuid', ids.length).map(toHex).join('');
  const elements = ids.map(id => (id ? UUID_LENGTH + id : NO_UUID)).join('');
  return Buffer.from(header + elements.replaceAll('-', ''), 'hex');
}
