import { MAX_SHEET_BYTES, MAX_SHEET_ROWS } from '@florin/contract';
import { parse } from 'csv-parse/sync';
import { stringify } from 'csv-stringify/sync';
import { expect, it } from 'vitest';
import { succeed } from '#testing/client';
import { useTestMarket } from '#testing/test-market';
import { readSheet } from './sheet';

const market = useTestMarket();
const exported = () => succeed(market.reviewer.get('/admin/market-offers/export'));
const send = (sheet: string | Buffer, query = '') =>
  market.reviewer.post(`/admin/market-offers/import?${query}`, sheet, {
    'content-type': 'text/csv',
  });
const preview = (sheet: string | Buffer) => succeed(send(sheet, 'dryRun=true'));

type Rows = string[][];
const eachCell = (rows: Rows, change: (cell: string, column: string) => string) =>
  rows.map((row, at) => (at === 0 ? row : row.map((cell, i) => change(cell, rows[0]![i]!))));
const isPounds = (column: string) => /Amount|From|Income|Total|Monthly$/.test(column);
const inLocale = (cell: string, locale: string) => Number(cell).toLocaleString(locale);
const withUnits = (rows: Rows) =>
  eachCell(rows, (cell, column) => {
    if (cell && isPounds(column)) return `£${inLocale(cell, 'en-GB')}`;
    if (cell && /^(apr|aer)$|Rate$/.test(column)) return `${cell}%`;
    return cell.replace(/^(\d{4})-(\d\d)-(\d\d)$/, '$3/$2/$1');
  });
const unicodeText = (rows: Rows) =>
  Buffer.from(
    stringify(rows, {
      bom: true,
      delimiter: '\t',
      record_delimiter: 'windows',
      quoted_match: /[,\n]/,
    }),
    'utf16le',
  );

it.each<[string, (rows: Rows) => string | Buffer]>([
  ['Excel’s “Unicode text”', rows => unicodeText([['Offers, in £'], [], ...withUnits(rows)])],
  [
    'old Mac line ends, all quoted',
    rows => stringify(rows, { record_delimiter: 'mac', quoted: true }),
  ],
  ['its header repeated', rows => stringify(rows.toSpliced(20, 0, rows[0]!))],
  ['a space after each comma', rows => stringify(rows, { delimiter: ', ', quoted_match: ',' })],
  [
    'a title, empty rows and a total',
    rows =>
      `sep=,\n"Offers", January\n\n${stringify([...rows, [''], [' ', ''], ['Total', '', '40']])}`,
  ],
  [
    'other headings, in reverse',
    ([header, ...rows]) =>
      stringify(
        [header!.map(name => ` ${name.replace(/[A-Z]/g, ' $&').toUpperCase()}`), ...rows].map(row =>
          row.toReversed(),
        ),
      ),
  ],
  [
    'semicolons, decimal commas and thousands points',
    rows =>
      stringify(
        eachCell(rows, cell => (/^[\d.]+$/.test(cell) ? inLocale(cell, 'de-DE') : cell)),
        { delimiter: ';' },
      ),
  ],
  ['£, % and UK dates', rows => stringify(withUnits(rows))],
])('reads an export saved again with %s', async (_, saveAgain) => {
  const clean = await exported();
  const { items } = await preview(clean);
  expect(items).toHaveLength(43);
  expect(await preview(saveAgain(parse(clean, { bom: true })))).toMatchObject({
    items,
    problems: [],
    unchanged: 43,
  });
});

it('saves all of a sheet or none, and nothing the second time', async () => {
  const sheet = 'Rates\ncode,aer,note\nsavings-11,4.6,\n\nSAVINGS-10,lots,\n';
  const corrected = `corrections=${JSON.stringify([{ row: 5, column: 'aer', value: '4.7' }])}`;
  const before = await exported();

  expect(await succeed(send(sheet))).toMatchObject({
    saved: false,
    problems: [{ row: 5, column: 'aer', value: 'lots' }],
    ignoredColumns: ['note'],
    changes: [{ row: 3, changes: [{ field: 'aer', from: '4.45', to: '4.60' }] }],
  });
  expect(await succeed(send(sheet, `${corrected}&dryRun=true`))).toMatchObject({
    saved: false,
    updated: 2,
  });
  expect(await exported()).toBe(before);

  const twice = await Promise.all([1, 2].map(() => succeed(send(sheet, corrected))));
  expect(twice.map(result => result.updated).sort()).toEqual([0, 2]);
  expect((await market.kept('savings-10')).fields).toMatchObject({ aer: '4.70', fixedMonths: 12 });
});

it('saves only the changes that were previewed', async () => {
  const sheet = 'code,aer,status\nSAVINGS-01,6.5,published\nSAVINGS-02,5.75,published';
  const { previewId, updated } = await preview(sheet);
  await succeed(market.edit('savings-02', { status: 'ended' }));
  const refused = await succeed(send(sheet, `previewId=${previewId}`));

  expect([updated, refused.updated, refused.saved]).toEqual([1, 2, false]);
  expect((await market.kept('savings-01')).fields.aer).toBe('7.00');
  expect((await succeed(send(sheet, `previewId=${refused.previewId}`))).saved).toBe(true);
});

it('treats a row exported before a newer change as a conflict, which can be left out', async () => {
  const sheet = (await exported()).replace('Everyday Access', 'Daily Access');
  await succeed(market.edit('savings-04', { status: 'ended', aer: '5' }));

  expect(await succeed(send(sheet))).toMatchObject({
    saved: false,
    problems: [{ column: 'revision', message: expect.stringMatching(/has changed since/) }],
    conflicts: [{ title: 'Small Pot Saver', changes: [{ field: 'status' }, { field: 'aer' }] }],
  });
  for (const updated of [1, 0]) {
    expect(await succeed(send(sheet, 'skipConflicts=true'))).toMatchObject({
      saved: true,
      updated,
      conflictCount: 1,
    });
  }
  expect((await market.kept('savings-04')).fields).toMatchObject({ status: 'ended', aer: '5.00' });
});

it('lists all of a row’s problems at once', async () => {
  const { problems } = await preview(
    [
      'code,title,apr,maxAge,url,termsCheckedOn,endsOn',
      'LOAN-02,Pay Day Loan,5.9,old,http://a.example,2099-01-01,2020-01-01',
    ].join('\n'),
  );
  expect(problems.map((problem: any) => problem.column).sort()).toEqual([
    'endsOn',
    'exampleMonthly',
    'maxAge',
    'termsCheckedOn',
    'title',
    'url',
  ]);
});

it('reads any letter in UTF-16, and numbers rows as the spreadsheet does', async () => {
  // Each of these letters has a byte that is a tab, a line end, a space or a quotation mark.
  const title = '† ĉ Ċ č Ġ Ģ ≤ “£5”, "x"';
  const sheet = unicodeText([
    ['Ċč\r\noffers'],
    [],
    ['code', 'title', 'apr\n(%)'],
    ['LOAN-02', title, '6.9'],
    [],
    ['LOAN-03', 'Loan', 'lots'],
  ]);
  expect(await preview(sheet)).toMatchObject({
    items: [{ title }],
    problems: [{ row: 6, column: 'apr' }],
  });
});

it('exports text as text, and reads it back unchanged', async () => {
  const words = { title: '=1+1', summary: `'@Żółć; "gas", <b>&` };
  await succeed(market.edit('loan-02', words));
  const sheet = await exported();
  const { items, unchanged } = await preview(sheet);

  expect(sheet).toContain(",'=1+1,");
  expect(items).toContainEqual(expect.objectContaining({ ...words, apr: '6.9' }));
  expect(unchanged).toBe(43);
});

it.each([
  ['code,apr\nLOAN-02,5.9', 2, 'exampleMonthly', /does not follow/],
  ['code,apr\nLOAN-02,6,9', 2, null, /more cells than the header/],
  ['code,apr,maxAge\nLOAN-02,6.9', 2, null, /fewer cells than the header: 2, not 3/],
  ['code,apr\nLOAN-02,6.9\nloan-02,6.9', 3, 'code', /Row 2 has the same code/],
  ['code,apr\n,%\nLOAN-02,6.9', 2, 'code', /units/],
  ['code,partner\nLOAN-02,Nobody', 2, 'partner', /no partner called “Nobody”/],
  ['code,partner,category\nNEW,Tarnwold,loan', 2, 'title', /needs a title/],
  [
    Buffer.from('code,minAmount\nLOAN-02,£3000', 'latin1'),
    2,
    'minAmount',
    /£.*not UTF-8.*CSV UTF-8/,
  ],
])('finds the problem in %j', async (sheet, row, column, message) => {
  expect((await preview(sheet)).problems).toMatchObject([
    { row, column, message: expect.stringMatching(message) },
  ]);
});

it.each([
  ['an empty file', '', 'invalid_file', /No header row/],
  [
    'a file that is not text',
    Buffer.from([80, 75, 3, 4, 0, 34, 255, 10, 34, 0]),
    'invalid_file',
    /No header row/,
  ],
  ['no code column', 'title,apr\nA,1', 'invalid_file', /no code column/],
  ['a repeated column', 'code,apr,APR\nA,1,2', 'invalid_file', /two apr columns/],
  ['an open quote', 'code,title\nA,"Saver\nB,Other', 'invalid_file', /quotation mark/],
  ['too many rows', `code,apr\n${'A,1\n'.repeat(MAX_SHEET_ROWS + 1)}`, 'too_large', /20,000 rows/],
  ['too many bytes', Buffer.alloc(MAX_SHEET_BYTES + 1, 'a'), 'too_large', /./],
])('refuses %s', async (_, sheet, code, detail) => {
  expect((await send(sheet)).body).toMatchObject({ code, detail: expect.stringMatching(detail) });
});

it('keeps every offer of a sheet that takes several reads to load', async () => {
  const rows = Array.from({ length: 2100 }, (_, index) => `MANY-${index},Tarnwold,Saver,savings`);
  const sheet = ['code,partner,title,category', ...rows].join('\n');
  expect(await succeed(send(sheet))).toMatchObject({ saved: true, created: 2100 });
  expect(await preview(await exported())).toMatchObject({ problems: [], unchanged: 2143 });
});

it('numbers rows as the spreadsheet does, below a title that it padded with commas', async () => {
  const sheet = await readSheet(
    Buffer.from('My offers,,\r\n,,\r\n\r\ncode,title,partner\r\nA,a,p\r\n\r\nB,b,p'),
  );
  expect(sheet.value.rows.map(({ row }) => row)).toEqual([5, 7]);
});
