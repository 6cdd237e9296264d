import type { Context } from '#lib/context';
import { refuse } from '#lib/refusal';
import { readPriceFile } from './price-file';
import { upsertPrices } from './prices.repository';

export const MAX_PRICE_FILE_BYTES = 2 * 1024 * 1024;

/** Saves all of a file's prices or none. A price replaces any other of that asset and time. */
export const importPrices = ({ db, clock }: Context, file: Buffer) =>
  readPriceFile(file, clock.now())
    .orElse(problem => refuse('invalid_file', `${problem} Nothing was imported.`))
    .asyncMap(async ({ prices, ignoredColumns }) => {
      await upsertPrices(db, prices);
      return { imported: prices.length, ignoredColumns };
    });
