import { describe, expect, it } from 'vitest';
import { parseDateTime } from './dates';
import { createHeadingMatcher } from './header';
import { findDecimalMark, parseNumber } from './numbers';
import { readTable } from './read-table';

const FORMAT = {
  required: ['id', 'name'],
  findColumn: createHeadingMatcher(['id', 'name', 'fee']),
  noHeaderMessage: 'No header.',
};

async function read(file: string | Buffer) {
  const rows = [];
  await readTable([Buffer.from(file)], FORMAT, row => rows.push(row));
  return rows;
}

describe('a table', () => {
  it.each([
    ['commas', 'id,name\nA,Zoë\nB,=Total'],
    ['semicolons and a title', 'sep=;\n"Fees, by name";;\n\nID;Name\r\nA;Zoë\r\nB;=Total\r\n'],
    ['bars and a note in a heading', 'id|name (in full)\rA|Zoë\rB|=Total'],
    ['UTF-16', Buffer.from('\uFEFFĊ\r\nid\tname\r\nA\tZoë\r\nB\t=Total', 'utf16le')],
    ['an escaped formula', "id,name\nA,Zoë\nB,'=Total"],
    ['empty rows and totals', 'id,name\nA,Zoë\nSubtotal,1\n , \n\nB,=Total\nTotal:'],
    ['a title that names two columns', 'name,fee\nid,name\nA,Zoë\nB,=Total'],
    ['a second header in another order', 'id,name\nA,Zoë\nname,id\n=Total,B'],
    ['notes beside it', 'id,name,,\nA,Zoë,,checked\n,,,see above\nB,=Total'],
  ])('is read with %s', async (_, file) => {
    expect((await read(file)).map(({ cells, mismatch }) => mismatch ?? cells)).toEqual([
      { id: 'A', name: 'Zoë' },
      { id: 'B', name: '=Total' },
    ]);
  });

  it('keeps a row that only starts like a total', async () => {
    expect(await read('name,id\nTotal,F1')).toMatchObject([{ cells: { name: 'Total' } }]);
  });

  it('numbers rows as a spreadsheet does, and lines as an editor does', async () => {
    expect(await read('\n"Two\nlines"\n\nid,name\nA,"a\na"\n\nB,b')).toMatchObject([
      { row: 5, line: 7 },
      { row: 7, line: 9 },
    ]);
  });

  it.each([
    ['id,name,fee\nA,a', { found: 2, expected: 3 }],
    ['id,name,note\nA,a', { found: 2, expected: 3 }],
    ['id,name,fee\nA,a,2,400', { extraValue: '400' }],
    ['id,name,fee,\nA,a,2,400', { extraValue: '400' }],
  ])('marks the row of %j, whose cells may have slipped', async (file, mismatch) => {
    expect(await read(file)).toMatchObject([{ mismatch }]);
  });

  it.each([
    ['UTF-16 with no byte order mark', Buffer.from('id,name\nA,a', 'utf16le'), /No header/],
    ['a missing column', 'Title\nid,fee\nA,1', /^Line 2: the header has no name column/],
    ['a row that never ends', `id,name\nA,"${'a'.repeat(2 ** 21)}`, /^Line 2: Max Record Size/],
    ['endless empty rows', `id,name\n${',\n'.repeat(100_001)}`, /at most 100,000 rows/],
  ])('is refused for %s', async (_, file, message) => {
    await expect(read(file)).rejects.toThrow(message);
  });

  it('gives its first rows before the rest of the file has arrived', async () => {
    let chunksRead = 0;
    function* endless() {
      yield Buffer.from('id,name\n');
      for (; ; chunksRead += 1) yield Buffer.from('A,a\n'.repeat(4096));
    }
    const stop = () => {
      throw new Error('Stop');
    };
    await expect(readTable(endless(), FORMAT, stop)).rejects.toThrow('Stop');
    expect(chunksRead).toBeLessThan(20);
  });
});

it.each([
  ['2,400.50', '2400.5'],
  ['2.400,50', '2400.5'],
  ['2\u202F400,5', '2400.5'],
  ['2’400.5', '2400.5'],
  ['٢٤٠٠٫٥', '2400.5'],
  ['+2.4005E+03', '2400.5'],
  ['0,125', '0.125'],
  ['1,2,3', undefined],
  ['24,00.5', undefined],
  ['-1', undefined],
  ['.', undefined],
])('reads the number %s', (text, value) => {
  const parsed = parseNumber(text);
  expect([parsed?.value.toFixed(), parsed?.alternative]).toEqual([value, undefined]);
});

it.each([
  [['2.400', '6,9%'], ','],
  [['2,400', '£1.50'], '.'],
  [['2,400', '7'], undefined],
  [['1,5', '1.5'], undefined],
])('finds the decimal mark of %j', async (cells, mark) => {
  expect(await findDecimalMark(cells, ';')).toBe(mark);
});

it.each([
  ['4 Jan 2027', '2027-01-04T00:00Z'],
  ['04-Jan-27', '2027-01-04T00:00Z'],
  ['2027/01/04', '2027-01-04T00:00Z'],
  ['Monday, 4th January 2027', '2027-01-04T00:00Z'],
  ['46391', '2027-01-04T00:00Z'],
  ['46391.604166667', '2027-01-04T14:30Z'],
  ['04/01/2027 2:30 PM', '2027-01-04T14:30Z'],
  ['04/01/2027 12:05 am', '2027-01-04T00:05Z'],
  ['1 Jul 2027, 09:30', '2027-07-01T08:30Z'],
  ['2027-07-01 09:30:00+02:00', '2027-07-01T07:30Z'],
])('reads the date %s', (text, moment) => {
  expect(parseDateTime(text)?.toJSDate()).toEqual(new Date(moment));
});

it.each(['1/31/2027', '04/01/2027 14:30 PM', '04/01/2027 25:00', '09:30', '2027', ''])(
  'does not read the date %j',
  text => expect(parseDateTime(text)).toBeUndefined(),
);
