/** Faster Payments carries no more of an end-to-end id than this. */
export const END_TO_END_LENGTH = 31;

/** ISO 20022 allows an id 35 characters, which a UUID fits only without its dashes. */
export const toRailId = (id: string) => id.replaceAll('-', '');

export const toEndToEndId = (transferId: string) =>
  toRailId(transferId).slice(0, END_TO_END_LENGTH);

export function fromRailId(railId = '') {
  const parts = /^([\da-f]{8})([\da-f]{4})([\da-f]{4})([\da-f]{4})([\da-f]{12})$/i.exec(railId);
  return parts?.slice(1).join('-').toLowerCase();
}

/**
 * Turns an end-to-end id from a bank's file into the key that payments are looked up by, or
 * undefined if it cannot be Florin's. Release 0.1.0 sent 32 characters, which a bank may report in
 * full or cut to 31.
 */
export const readEndToEndId = (written = '') =>
  /^[\da-f]{31,32}$/i.test(written) ? written.slice(0, END_TO_END_LENGTH).toLowerCase() : undefined;
