import type { ListedName } from '@florin/database';
import { paced } from '#lib/concurrency/long-work';
import { MalformedFile } from '#lib/imports/import-file';
import { createHeadingMatcher, type TableFormat } from '#lib/tables/header';
import { readTable } from '#lib/tables/read-table';
import { readText } from '#lib/tables/text';

const GIVEN_NAMES = ['Name 1', 'Name 2', 'Name 3', 'Name 4', 'Name 5'] as const;
const COLUMNS = [
  'Unique ID',
  'Name 6',
  ...GIVEN_NAMES,
  'Name non-latin script',
  'Alias strength',
  'Regime Name',
  'Designation Type',
  'D.O.B',
] as const;
type Column = (typeof COLUMNS)[number];

const SANCTIONS_LIST: TableFormat<Column> = {
  required: COLUMNS,
  findColumn: createHeadingMatcher(COLUMNS),
  noHeaderMessage: 'Line 1: there is no header row with "Unique ID". Save the file as “CSV UTF-8”.',
};

const MAX_CELL_LENGTH = 1000;
/** Every process keeps the names in memory, at up to 2 KB each for names of ordinary length. */
const MAX_NAMES = 80_000;
const MAX_BIRTH_DATES = 100;

function refuseFile(line: number, why: string): never {
  throw new MalformedFile(`Line ${line}: ${why}`);
}

/**
 * Every name in a file laid out like the UK Sanctions List. The list repeats a person's row for
 * each of their names and dates of birth, so rows are merged by their Unique ID.
 */
export async function readSanctionsFile(file: AsyncIterable<Uint8Array>): Promise<ListedName[]> {
  const names = new Map<string, ListedName>();
  const birthDates = new Map<string, Set<string>>();

  await readTable(file, SANCTIONS_LIST, ({ line, cells, mismatch }) => {
    if (mismatch) {
      refuseFile(line, `${mismatch.found} columns, where the header has ${mismatch.expected}.`);
    }
    const readCell = (column: Column) =>
      readText(cells[column] ?? '', MAX_CELL_LENGTH).match(
        text => text,
        why => refuseFile(line, `"${column}" cannot be read. ${why}`),
      );
    const uniqueId = readCell('Unique ID') || refuseFile(line, '"Unique ID" is empty.');
    // A vessel holds no account, and many are named like people.
    if (/^ship$/i.test(readCell('Designation Type'))) return;

    const birthDate = readCell('D.O.B');
    const dates = birthDates.get(uniqueId) ?? new Set();
    birthDates.set(uniqueId, birthDate ? dates.add(birthDate) : dates);
    for (const listed of readNames(uniqueId, readCell)) {
      const key = `${uniqueId} ${listed.name}`;
      // A name that is also listed as a low-quality alias keeps its stronger entry.
      if (names.get(key)?.weak !== false) names.set(key, listed);
    }
    if (names.size > MAX_NAMES)
      refuseFile(line, `a list has at most ${MAX_NAMES.toLocaleString('en-GB')} names.`);
  });

  if (names.size === 0) refuseFile(1, 'the list names nobody.');
  for await (const listed of paced(names.values()))
    listed.birthDates = [...(birthDates.get(listed.uniqueId) ?? [])].slice(0, MAX_BIRTH_DATES);
  return [...names.values()];
}

/** A row's name in Latin letters and, if it has one, in its own script. */
function readNames(uniqueId: string, readCell: (column: Column) => string): ListedName[] {
  const shared = {
    uniqueId,
    regime: readCell('Regime Name'),
    birthDates: [],
    weak: /^low/i.test(readCell('Alias strength')),
  };
  const surname = readCell('Name 6');
  const name = [...GIVEN_NAMES.map(readCell), surname].filter(Boolean).join(' ');
  return [
    { name, surname, ...shared },
    { name: readCell('Name non-latin script'), surname: '', ...shared },
  ].filter(listed => listed.name);
}
