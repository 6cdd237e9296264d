import { readdirSync } from 'node:fs';
import { beforeAll, expect, it } from 'vitest';
import { succeed, type Customer } from '../apps/api/test/testing/client';
import { useTestApi } from '../apps/api/test/testing/test-api';
import { referencePath, referenceText } from './reference-file';

const api = useTestApi();
let reviewer: Customer;
beforeAll(async () => void (reviewer = await api.reviewer()));

const samples = readdirSync(referencePath('bank-samples'));
const readSample = (name: string) => referenceText(`bank-samples/${name}`);
const upload = (xml: string) => succeed(reviewer.post('/admin/bank-statements', xml));
const listExceptions = async () =>
  (await succeed(reviewer.get('/admin/bank-exceptions?limit=200'))).items;

/** The others are illustrations, whose figures do not agree. */
const BALANCED = ['ing.camt053.xml', 'nordea.camt053.xml'];

it.each(samples.filter(name => name.includes('camt053')))(
  'books each entry of %s once',
  async name => {
    const xml = readSample(name);
    const listed = [
      ...xml.matchAll(/<Ntry>[^]*?<Amt Ccy="(\w+)">([\d.]+)<[^]*?<CdtDbtInd>(\w+)/g),
    ].map(
      ([, currency, amount, mark]) =>
        `unmatched_${mark === 'CRDT' ? 'credit' : 'debit'} ${amount} ${currency}`,
    );
    const earlier = new Set((await listExceptions()).map(({ id }) => id));

    expect(await upload(xml)).toMatchObject({
      unmatched: xml.split('<Ntry>').length - 1,
      alreadyBooked: 0,
      skippedAccounts: [],
    });
    const raised = (await listExceptions())
      .filter(({ id, kind }) => !earlier.has(id) && kind.startsWith('unmatched'))
      .map(({ kind, amount, currency }) => `${kind} ${amount} ${currency}`);
    const doubts = (await listExceptions()).filter(
      ({ kind, reference }) => kind === 'unbalanced_statement' && xml.includes(`<Id>${reference}<`),
    );
    expect(doubts).toHaveLength(BALANCED.includes(name) ? 0 : 1);
    expect(raised.sort()).toEqual(listed.sort());
    expect(await upload(xml)).toMatchObject({
      alreadyBooked: listed.length,
      unmatched: 0,
      discrepancies: 0,
    });
  },
);

it.each(samples.filter(name => !name.includes('camt053')))(
  'names each rejection in %s',
  async name => {
    const xml = readSample(name);
    const listed = [...xml.matchAll(/<OrgnlEndToEndId>([^<]+)/g)].map(([, id]) => id);
    expect(listed).not.toEqual([]);
    expect((await upload(xml)).unknownRejections).toEqual(expect.arrayContaining(listed));
  },
);

it("credits a bank's own sample once its payer quotes a customer's reference", async () => {
  const ada = await api.customer();
  const { reference } = await succeed(ada.get('/pay-in-details'));
  await upload(readSample('ing.camt053.xml').replace('0010008346912014', reference));
  expect(await ada.balance('EUR')).toBe('350.00');
});
