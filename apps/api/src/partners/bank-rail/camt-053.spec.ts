import { Readable } from 'node:stream';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { MalformedFile } from '#lib/import-file';
import { OPERATOR_IBAN, camt053 } from '#testing/camt-053';
import { readCamt053 } from './camt-053';

const read = (xml: string | Buffer) =>
  readCamt053(Readable.from([Buffer.from(xml)]), account => account === OPERATOR_IBAN);
const paidTo = { sortCode: '990000', accountNumber: '10000001' };
const salary = { amount: '12.5', paidTo, payer: 'Żółć Тест <b>&', reference: 'May' };

describe.each(['02', '08'])('a camt.053.001.%s statement', version => {
  it('gives its booked entries, and no others', async () => {
    const lines = [
      salary,
      { amount: '1', status: 'PDNG' },
      { amount: '7.00000', endToEndId: 'E1', returnReason: 'AC04' },
    ];
    expect(await read(camt053(lines, { version }))).toMatchObject([
      { direction: 'credit', amount: 1250n, paidTo, counterparty: salary.payer, reference: 'May' },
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
    expect(new Set(entries.map(({ key }) => key)).size).toBe(3);
  });
});

describe('reading a statement', () => {
  it('keeps equal payments apart, and knows each again in another statement', async () => {
    const first = await read(camt053([salary, salary], { version: '02' }));
    const second = await read(camt053([{ amount: '3' }, salary, salary]));
    expect(first[0]!.key).not.toBe(first[1]!.key);
    expect(second.slice(1)).toEqual(first);
  });

  it('reads prefixes, a byte order mark and characters cut between chunks', async () => {
    const prefixed = camt053([salary])
      .replace(/<(\/?)(?=\w)/g, '<$1c:')
      .replace('xmlns', 'xmlns:c');
    const bytes = [...Buffer.from(`\uFEFF${prefixed}`)].map(byte => Uint8Array.of(byte));
    expect(await readCamt053(Readable.from(bytes), () => true)).toEqual(
      await read(camt053([salary])),
    );
  });

  it.each([
    [camt053([salary]).replace('\n', '\n<!DOCTYPE Document [<!ENTITY a "b">]>'), /Line 2.*DTD/],
    [camt053([salary, { amount: '1.005' }]), /Line 5: "1.005" is not an amount/],
    [camt053([{ amount: '-5' }]), /Line 4: "-5" is not an amount/],
    [camt053([{ amount: '1,50' }]), /not an amount/],
    [camt053([{ amount: '1', currency: 'JPY' }]), /no currency "JPY"/],
    [camt053([{ amount: '1', bookedOn: '2027-02-30' }]), /booking date/],
    [camt053([salary], { iban: 'DE89370400440532013000' }), /not one of the operator's/],
    [camt053([salary], { version: '04' }), /not a supported format/],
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
