import { buildTaxSchedule, planSavings } from '@florin/offers';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { readCatalogue } from '#service/catalogue/catalogue-cache';
import { formatPence } from '#service/catalogue/figures';
import { toListing, type Listing } from '#service/catalogue/listing';
import { succeed } from '#testing/client';
import { useTestMarket } from '#testing/test-market';
import { listPlanAccounts } from './plan-accounts';

const market = useTestMarket();
const ask = (query: string) => market.customer.get(`/market-offers/savings-plan?${query}`);
const plan = (amount: number) => succeed(ask(`amount=${amount}&termMonths=12&taxBand=higher`));
const pence = (decimal: string) => Math.round(Number(decimal) * 100);
const total = (items: any[], read: (item: any) => string) =>
  items.reduce((sum, item) => sum + pence(read(item)), 0);

it('places £300,000 with all of it protected, counting brands that share a licence', async () => {
  const { items, unplaced, earnings, tax, afterTax, bestSingle } = await plan(300_000);

  expect([total(items, item => item.amount), unplaced]).toEqual([300_000_00, '0.00']);
  expect(items.length).toBeLessThanOrEqual(4);
  for (const { offer } of items) {
    const shared = items.filter(
      (item: any) => item.offer.partner.legalName === offer.partner.legalName,
    );
    expect(total(shared, item => item.offer.illustration.finalBalance)).toBeLessThanOrEqual(
      120_000_00,
    );
    expect(offer.warnings).toEqual([]);
  }
  expect(total(items, item => item.offer.illustration.earnings)).toBe(pence(earnings));
  expect(pence(afterTax)).toBe(pence(earnings) - pence(tax));
  expect(Number(bestSingle.unprotected)).toBeGreaterThan(180_000);
});

it('says how much more it keeps than the first offer in the list', async () => {
  const { afterTax, bestSingle } = await plan(50_000);
  const [first] = await market.search('category=savings&amount=50000&termMonths=12&taxBand=higher');

  expect(bestSingle).toMatchObject({ id: first.id, afterTax: first.illustration.afterTax });
  expect(pence(bestSingle.gain)).toBe(pence(afterTax) - pence(bestSingle.afterTax));
  expect(Number(bestSingle.gain)).toBeGreaterThan(100);
});

it('says how much four accounts cannot protect', async () => {
  const { items, unplaced } = await plan(600_000);
  expect(items).toHaveLength(4);
  expect(total(items, item => item.amount) + pence(unplaced)).toBe(600_000_00);
});

it.each([
  ['termMonths=12', 'invalid_request'],
  ['amount=0&termMonths=12', 'invalid_amount'],
  ['amount=100&termMonths=121', 'invalid_request'],
])('refuses %s', async (query, code) => {
  expect((await ask(query)).body.code).toBe(code);
});

it('ignores commission, and the order in which offers are kept', async () => {
  const catalogue = await readCatalogue(market.api.context);
  const savings = catalogue.offers.filter(offer => offer.category === 'savings');
  // Each offer has a twin with the same terms, so that ties are tested too.
  const offers = savings.flatMap(offer => [
    offer,
    toListing({ ...offer, fields: { ...offer.fields, code: `${offer.code}-TWIN` } }),
  ]);
  async function split(listings: Listing[], amount: number, months: number) {
    const accounts = listPlanAccounts(listings, [...catalogue.partners.values()], { months });
    const tax = buildTaxSchedule('higher', '2027-01-06', months);
    const { split } = await planSavings(accounts, {
      amount,
      months,
      tax,
      isaAllowance: 20_000_00,
    });
    return split.deposits.map(deposit => [deposit.account.code, deposit.amount]);
  }
  const size = { minLength: offers.length, maxLength: offers.length };

  await fc.assert(
    fc.asyncProperty(
      fc.shuffledSubarray(offers, size),
      fc.array(fc.nat(5000_00), size),
      fc.integer({ min: 100_00, max: 500_000_00 }),
      fc.integer({ min: 1, max: 120 }),
      async (shuffled, paid, amount, months) => {
        const paying = shuffled.map((offer, at) =>
          toListing({ ...offer, fields: { ...offer.fields, commission: formatPence(paid[at]!) } }),
        );
        expect(await split(paying, amount, months)).toEqual(await split(offers, amount, months));
      },
    ),
    { seed: 4, numRuns: 25 },
  );
});

it.each([
  ['has no FSCS cover', { protection: 'unprotected' }],
  ['the customer is too young for', { minAge: '100' }],
  ['is paused', { status: 'paused' }],
])('leaves out an account that %s', async (_, cells) => {
  const { id } = (await plan(50_000)).items[0].offer;
  await succeed(market.reviewer.patch(`/admin/market-offers/${id}`, { cells }));
  expect((await plan(50_000)).items.map((item: any) => item.offer.id)).not.toContain(id);
});
