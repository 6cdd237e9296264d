import { request } from 'node:http';
import { expect, it } from 'vitest';
import { MAX_IMPORT_BYTES } from '#lib/imports/import-file';
import { useTestApi } from '#testing/test-api';
import { screenName } from './sanctions.service';

const api = useTestApi();

const HEADER =
  'Unique ID,Name 6,Name 1,Name 2,Name 3,Name 4,Name 5,Alias strength,Name non-latin script,Regime Name,Designation Type,D.O.B';
const ROWS = [
  'F1,MORVANE,Édith,,,,,,,Fictional,Individual,01/02/1950',
  'F1,MORVANE,Édith,,,,,,,Fictional,Individual,dd/mm/1980',
  'F2,Silver Gull,,,,,,,,Fictional,Ship,',
];
const file = (...rows: string[]) => ['Report Date: 01-Jan-2027', HEADER, ...rows].join('\n');
const upload = async (body: string | Buffer) =>
  (await api.reviewer()).post('/admin/sanctions/import', body, { 'content-type': 'text/csv' });

it('replaces the sandbox list with an import, which another process sees at once', async () => {
  const other = { ...api.context };
  expect(await screenName(other, 'Victor Blackthorne')).toMatchObject({
    listedName: 'Viktor Blackthorn',
  });

  expect((await upload(file(...ROWS))).body).toMatchObject({ designations: 1, names: 1 });

  expect(await screenName(other, 'Viktor Blackthorn')).toBeUndefined();
  expect(await screenName(other, 'Edith Morvane', '1980-06-01')).toEqual({
    uniqueId: 'F1',
    listedName: 'Édith MORVANE',
    regime: 'Fictional',
  });
  expect(await screenName(other, 'Edith Morvane', '1965-06-01')).toBeUndefined();
  expect(await screenName(other, 'Silver Gull')).toBeUndefined();
});

it.each([
  [
    'semicolons and CRLF',
    file(...ROWS)
      .replaceAll(',', ';')
      .replaceAll('\n', '\r\n'),
  ],
  ['UTF-16 and tabs', Buffer.from(`\uFEFF${file(...ROWS).replaceAll(',', '\t')}`, 'utf16le')],
  ['empty rows and a repeated header', file(ROWS[0]!, '', ',,,', HEADER, ROWS[1]!)],
])('reads a list saved with %s', async (_how, body) => {
  expect((await upload(body)).body.names).toBe(1);
  expect(await screenName(api.context, 'Edith Morvane', '1980-06-01')).toBeDefined();
});

it.each([
  [file('F3,NEW,Nat,,,,,,,Fictional,Individual,', 'F4,CUT'), /^Line 4: 2 columns/],
  [file('F3,"NEW,Nat'), /^Line 3: Quote Not Closed/],
  [file(',NEW,Nat,,,,,,,Fictional,Individual,'), /^Line 3: "Unique ID" is empty/],
  [file(...ROWS).replace('Name 6', 'Surname'), /^Line 2: .*"Name 6"/],
  [Buffer.from(file(...ROWS), 'latin1'), /^Line 3: .*UTF-8/],
  [file('F3,NEW', ...Array(20_000).fill(ROWS[0])), /^Line 3/],
  [file(), /names nobody/],
  ['', /no header row/],
])('refuses bad list %# whole, naming the place', async (body, why) => {
  await upload(file(...ROWS));
  const reply = await upload(body);
  expect(reply.body).toMatchObject({ code: 'invalid_file', detail: expect.stringMatching(why) });
  expect(await screenName(api.context, 'Edith Morvane')).toBeDefined();
});

it.each(['/admin/sanctions/import', '/admin/bank-statements'])(
  'refuses over 100 MB at %s before reading it',
  async path => {
    const { token } = await api.reviewer();
    const headers = {
      authorization: `Bearer ${token}`,
      'content-type': 'text/plain',
      'content-length': MAX_IMPORT_BYTES + 1,
    };
    const call = request(api.address + path, { method: 'POST', headers });
    const status = await new Promise(resolve =>
      call.on('response', reply => resolve(reply.statusCode)).write('x'),
    );
    call.destroy();
    expect(status).toBe(413);
  },
);

it('takes a list from reviewers only', async () =>
  expect((await (await api.customer()).post('/admin/sanctions/import', file(...ROWS))).status).toBe(
    403,
  ));
