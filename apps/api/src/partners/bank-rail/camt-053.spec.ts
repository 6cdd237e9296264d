import { Readable } from 'node:stream';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { MalformedFile } from '#lib/imports/import-file';
import { OPERATOR_IBAN, camt053 } from '#testing/camt-053';
import { readBankFile } from './bank-file';

const findAccount = async (id: string) => (id === OPERATOR_IBAN ? { id } : undefined);
async function readChunks(chunks: Iterable<Uint8Array>) {
  const file: any = await readBankFile(Readable.from(chunks), findAccount);
  return { ...file, entries: [...file.entries.pages()].flat() };
}
const read = async (xml: string | Buffer) => (await readChunks([Buffer.from(xml)])).entries;
const paidTo = { sortCode: '990000', accountNumber: '10000001' };
const salary = { amount: '12.5', paidTo, payer: 'Żółć Тест <b>&', reference: 'May' };

describe.each(['02', '03', '04', '05', '06', '07', '08'])(
  'a camt.053.001.%s statement',
  version => {
    it('gives its booked entries, and no others', async () => {
      const lines = [
        salary,
        { amount: '1', status: 'PDNG' },
        { amount: '7.00000', endToEndId: 'E1', returnReason: 'AC04' },
      ];
      expect(await read(camt053(lines, { version }))).toMatchObject([
        {
          direction: 'credit',
          amount: 1250n,
          paidTo,
          counterparty: salary.payer,
          reference: 'May',
        },
        { amount: 700n, endToEndId: 'E1', returnReason: 'AC04' },
      ]);
    });

    it('splits a batch only when its parts add up', async () => {
      const parts = [salary, salary];
      const lines = [
        { amount: '25', parts, bankReference: 'A' },
        { amount: '26', parts, bankReference: 'B' },
      ];
      const entries = await read(camt053(lines, { version }));
      expect(entries.map(entry => [entry.amount, entry.paidTo])).toEqual([
        [1250n, paidTo],
        [1250n, paidTo],
        [2600n, undefined],
      ]);
    });
  },
);

describe('reading a statement', () => {
  it('gives its balances, an overdrawn one as negative', async () => {
    const xml = camt053([salary, { amount: '2', mark: 'DBIT' }], { opening: '-3', closing: '7.5' });
    expect((await readChunks([Buffer.from(xml)])).statements).toMatchObject([
      { opening: { amount: -300n }, net: 1050n, closing: { amount: 750n, day: '2027-01-06' } },
    ]);
  });

  it.each([
    ['text', '<Ustrd>', '&amp;'],
    ['attribute', '<Ustrd a="', '&amp;'],
    ['comment', '<!--', '-a'],
    ['text broken by comments', '<Ustrd>', '&amp;<!---->'],
    ['list of elements', '', '<a/>'],
    ['list of texts', '', `<a>${'long '.repeat(10_000)}</a>`],
  ])('stops reading an endless %s', async (_, start, filler) => {
    const [head] = camt053([salary]).split('<Ustrd>');
    const piece = Buffer.from(filler.repeat(Math.ceil(50_000 / filler.length)));
    function* endless() {
      yield Buffer.from(head + start);
      for (;;) yield piece;
    }
    await expect(readChunks(endless())).rejects.toThrow(/100,000 characters|too large/);
  });

  it('reads prefixes, a byte order mark and characters cut between chunks', async () => {
    const prefixed = camt053([salary])
      .replace(/<(\/?)(?=\w)/g, '<$1c:')
      .replace('xmlns', 'xmlns:c');
    const bytes = [...Buffer.from(`\uFEFF${prefixed}`)].map(byte => Uint8Array.of(byte));
    expect((await readChunks(bytes)).entries).toEqual(await read(camt053([salary])));
  });

  it.each([
    [camt053([salary]).replace('\n', '\n<!DOCTYPE Document [<!ENTITY a "b">]>'), /Line 2.*DTD/],
    [camt053([salary, { amount: '1.005' }]), /Line 5: "1.005" is not an amount/],
    [camt053([{ amount: '-5' }]), /Line 4: "-5" is not an amount/],
    [camt053([{ amount: '1,50' }]), /not an amount/],
    [camt053([{ amount: '1', currency: 'JPY' }]), /no currency "JPY"/],
    [camt053([{ amount: '1', bookedOn: '2027-02-30' }]), /booking date/],
    [camt053([salary], { version: '01' }), /not a supported format/],
    [camt053([salary]).slice(0, -12), /Line 5.*unclosed/],
    [camt053([salary]).replace('<Bal>', '<a>'.repeat(50)), /nested/],
    [Buffer.from(camt053([{ amount: '1', payer: 'José' }]), 'latin1'), /Line 4.*not UTF-8/],
    ['', /root element/],
  ])('refuses bad file %#, naming the place', (xml, why) => expect(read(xml)).rejects.toThrow(why));

  it('reads or refuses any damaged file, and never fails otherwise', () => {
    const xml = camt053([salary, { amount: '25', parts: [salary, salary] }]);
    const damage = [fc.nat(xml.length), fc.nat(40), fc.string({ maxLength: 3 })] as const;
    return fc.assert(
      fc.asyncProperty(...damage, async (at, cut, patch) => {
        await read(xml.slice(0, at) + patch + xml.slice(at + cut)).then(
          entries => expect(entries.every(({ amount }) => amount > 0n)).toBe(true),
          error => expect(error).toBeInstanceOf(MalformedFile),
        );
      }),
      { seed: 53, numRuns: 300 },
    );
  });
});
