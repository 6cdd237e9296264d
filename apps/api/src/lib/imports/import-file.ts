import { createReadStream } from 'node:fs';
import { stat } from 'node:fs/promises';
import { ok } from 'neverthrow';
import { refuse, type Outcome } from '#lib/refusal';

export const MAX_IMPORT_BYTES = 100 * 1024 * 1024;

/** Thrown by a streaming parser. Its message tells the user what is wrong, and where. */
export class MalformedFile extends Error {}

export const orMalformed = <T>(reading: Promise<T>): Promise<Outcome<T>> =>
  reading.then(
    value => ok(value),
    (error: unknown) => {
      if (error instanceof MalformedFile) return refuse('invalid_file', error.message);
      throw error;
    },
  );

/** Opens a file that an operator named on the command line. */
export async function openImport(path: string) {
  const file = await stat(path);
  if (!file.isFile()) throw new Error(`${path} is not a file.`);
  if (file.size > MAX_IMPORT_BYTES) throw new Error(`${path} is over the limit of 100 MB.`);
  return createReadStream(path);
}
