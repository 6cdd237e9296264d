import { readFileSync } from 'node:fs';
import { resolve } from 'node:path';
import { parse } from 'csv-parse/sync';

/** Outside data that is not ours to redistribute, so it is read from `REFERENCE_DIR`. */
export const referencePath = (name = '') => resolve(process.env.REFERENCE_DIR ?? '', name);

export const referenceText = (name: string) => readFileSync(referencePath(name), 'utf8');

export const referenceRows = (name: string) =>
  parse<Record<string, string>>(referenceText(name), { columns: true });
