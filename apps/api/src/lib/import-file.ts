export const MAX_IMPORT_BYTES = 100 * 1024 * 1024;

/** Thrown from deep inside a streaming parser, and turned into a refusal by whoever began it. */
export class MalformedFile extends Error {}
