import { pipeline } from 'node:stream/promises';
import type { ListedName } from '@florin/database';
import { CsvError, parse, type Info } from 'csv-parse';
import { MalformedFile } from '#lib/import-file';
import { pacedBytes } from '#lib/long-work';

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

const HEAD_BYTES = 16 * 1024;
const MAX_ROW_BYTES = 1024 * 1024;
const MAX_NAME_LENGTH = 1000;
const MAX_NAMES = 500_000;

const headingKey = (heading: string) => heading.toLowerCase().replace(/[^a-z\d]/g, '');

function refuse(line: number, why: string): never {
  throw new MalformedFile(`Line ${line}: ${why}`);
}

/** Every name in a file laid out like the UK Sanctions List, each with all its dates of birth. */
export async function readSanctionsFile(source: AsyncIterable<Uint8Array>): Promise<ListedName[]> {
  const { head, whole } = await peek(source);
  // The separator is whatever stands beside a known heading, since spreadsheets change it.
  const heading =
    /unique.?id[" ]*([,;\t|])|([,;\t|])[" ]*unique.?id/i.exec(head) ??
    refuse(1, 'there is no header row with "Unique ID".');
  const parser = parse({
    delimiter: heading[1] ?? heading[2],
    // The parser makes an Error for each row that is wider than the first, so titles are skipped.
    from_line: head.slice(0, heading.index).split(/\r\n|[\r\n]/).length,
    bom: true,
    info: true,
    record_delimiter: ['\r\n', '\n', '\r'],
    relax_column_count: true,
    relax_quotes: true,
    max_record_size: MAX_ROW_BYTES,
  });
  try {
    return await pipeline(pacedBytes(whole), parser, collectNames);
  } catch (error) {
    if (error instanceof CsvError) refuse(Number(error.lines), `${error.message.split(':')[0]}.`);
    throw error;
  }
}

async function peek(source: AsyncIterable<Uint8Array>) {
  const chunks = source[Symbol.asyncIterator]();
  let head = Buffer.alloc(0);
  while (head.length < HEAD_BYTES) {
    const next = await chunks.next();
    if (next.done) break;
    head = Buffer.concat([head, next.value]);
  }
  async function* whole() {
    yield head;
    yield* { [Symbol.asyncIterator]: () => chunks };
  }
  return { head: head.toString('latin1', 0, HEAD_BYTES).replaceAll('\0', ''), whole: whole() };
}

async function collectNames(rows: AsyncIterable<{ record: string[]; info: Info }>) {
  const names = new Map<string, ListedName>();
  const birthDates = new Map<string, Set<string>>();
  let header: string[] | undefined;
  let positions = new Map<Column, number>();

  for await (const { record, info } of rows) {
    const filled = record.filter(cell => cell.trim()).length;
    if (record.some(cell => cell.length < 16 && headingKey(cell) === 'uniqueid')) {
      header = record;
      positions = findColumns(record, info.lines);
    } else if (header && filled > 0) {
      if (record.length < header.length || record.slice(header.length).some(cell => cell.trim())) {
        refuse(info.lines, `${record.length} columns, where the header has ${header.length}.`);
      }
      const cell = (column: Column) => readCell(record[positions.get(column) ?? -1], column, info);
      const uniqueId = cell('Unique ID') || refuse(info.lines, '"Unique ID" is empty.');
      // A vessel holds no account, and many are named like people.
      if (/^ship$/i.test(cell('Designation Type'))) continue;
      const dates = birthDates.get(uniqueId) ?? new Set();
      birthDates.set(uniqueId, cell('D.O.B') ? dates.add(cell('D.O.B')) : dates);
      for (const listed of namesInRow(cell)) {
        const key = `${uniqueId} ${listed.name}`;
        if (names.get(key)?.weak !== false) names.set(key, listed);
      }
      if (names.size > MAX_NAMES) refuse(info.lines, `a list has at most ${MAX_NAMES} names.`);
    }
  }
  if (names.size === 0) refuse(1, 'the list names nobody.');
  return [...names.values()].map(listed => ({
    ...listed,
    birthDates: [...(birthDates.get(listed.uniqueId) ?? [])].slice(0, 100),
  }));
}

function findColumns(header: string[], line: number) {
  const keys = header.map(headingKey);
  const missing = COLUMNS.find(column => !keys.includes(headingKey(column)));
  if (missing) refuse(line, `the header has no "${missing}" column.`);
  return new Map(COLUMNS.map(column => [column, keys.indexOf(headingKey(column))]));
}

function readCell(raw = '', column: Column, { lines }: Info): string {
  const text = raw.replace(/\s+/g, ' ').trim();
  if (/[\uFFFD\p{Cc}\p{Cs}]/u.test(text)) {
    refuse(lines, `"${column}" is not readable text. Save the file as UTF-8.`);
  }
  if (text.length > MAX_NAME_LENGTH) refuse(lines, `"${column}" is too long.`);
  return text;
}

function namesInRow(cell: (column: Column) => string): ListedName[] {
  const shared = {
    uniqueId: cell('Unique ID'),
    regime: cell('Regime Name'),
    birthDates: [],
    weak: /^low/i.test(cell('Alias strength')),
  };
  const surname = cell('Name 6');
  const name = [...GIVEN_NAMES.map(cell), surname].filter(Boolean).join(' ');
  return [
    { name, surname, ...shared },
    { name: cell('Name non-latin script'), surname: '', ...shared },
  ].filter(listed => listed.name);
}
