import { describe, expect, it } from 'vitest';
import { succeed } from '#testing/client';
import { useTestMarket } from '#testing/test-market';

const market = useTestMarket();
const { api, search, kept } = market;
const get = (path: string) => succeed(market.customer.get(path));
const titles = (offers: any[]) => offers.map(offer => offer.title);

it('is for verified residents of GB only', async () => {
  for (const country of ['FR', 'JE']) {
    const reply = await (await api.customer({ country })).get('/market-offers');
    expect(reply.body.code).toBe('region_not_supported');
  }
  expect((await (await api.newcomer()).get('/market-offers')).body.code).toBe('kyc_required');
  expect((await market.customer.get('/admin/market-offers')).body.code).toBe('forbidden');
});

describe('ranking', () => {
  it('shows a saver that the highest rate is not the best', async () => {
    const saving = 'category=savings&amount=8000&termMonths=24';
    const list = await get(`/market-offers?${saving}`);
    const [highest] = await search(`${saving}&sort=rate`);

    expect(list.items[0]).toMatchObject({
      title: 'Two Year Fixed Bond',
      illustration: { earnings: '727.84', finalBalance: '8727.84' },
    });
    expect(highest).toMatchObject({
      aer: '7.00',
      illustration: { earnings: '192.55', monthlyDeposit: '300.00' },
    });
    expect(titles(list.items)).not.toContain('Five Year Fixed Bond');
    expect(list).toMatchObject({ total: 11, outOfRange: 1 });
  });

  it.each([
    ['5000', 36, '7.4'],
    ['7499.99', 48, '7.4'],
    ['7500', 48, '6.1'],
    ['15000', 60, '6.1'],
  ])('prices a loan of %s over %i months at its tier', async (amount, months, apr) => {
    const loans = await search(`category=loan&amount=${amount}&termMonths=${months}`);
    const totals = loans.map(loan => Number(loan.illustration.totalRepayable));

    expect(totals).toEqual(totals.toSorted((a, b) => a - b));
    expect(loans.find(loan => loan.title === 'Quillmere Personal Loan').apr).toBe(apr);
    for (const loan of loans) {
      const rate = (1 + loan.apr / 100) ** (1 / 12) - 1;
      const payment = (Number(amount) * rate) / (1 - (1 + rate) ** -months);
      expect(loan.illustration.monthlyPayment).toBe(payment.toFixed(2));
      expect(loan.representativeExample.text).toContain(`Representative ${loan.apr}% APR`);
    }
  });

  it('counts a mortgage’s later rate and fee', async () => {
    const mortgages = await search('category=mortgage&amount=200000&termMonths=300');
    const lowestRate = mortgages.find(offer => offer.initialRate === '3.89');
    expect(mortgages.indexOf(lowestRate)).toBeGreaterThan(3);
    expect(lowestRate.illustration.stages).toMatchObject([{ months: 24 }, { rate: '7.74' }]);
    expect(lowestRate.illustration.aprc).toBe(lowestRate.apr);
    expect(lowestRate.warnings).toMatchObject([{ kind: 'home_at_risk' }]);
  });

  it('ranks investments by yearly cost alone, which turns on the amount', async () => {
    const [small] = await search('category=investment&kind=isa&amount=1000');
    const [large] = await search('category=investment&kind=isa&amount=100000');
    expect([small.title, small.illustration]).toEqual(['Global Index ISA', { yearlyCost: '3.70' }]);
    expect(large).toMatchObject({ title: 'Flat Fee ISA', warnings: [{ kind: 'capital_at_risk' }] });
  });

  it('searches and filters', async () => {
    expect(titles(await search('q=TARNWOLD+notice'))).toEqual(['95 Day Notice Account']);
    expect(await search('category=mortgage&fixedMonths=60&noFees=true')).toHaveLength(1);
    expect(titles(await search('noBonus=true'))).not.toContain('Welcome Boost Saver');
  });

  it('pages through every offer once', async () => {
    const seen: any[] = [];
    for (let cursor = ''; cursor !== null;) {
      const page = await get(`/market-offers?limit=7${cursor && `&cursor=${cursor}`}`);
      seen.push(...page.items);
      cursor = page.nextCursor;
    }
    expect(seen).toHaveLength(40);
    expect(seen).toEqual(await search(''));
  });

  it.each([
    ['amount=-5', 'invalid_amount'],
    ['amount=1.001', 'invalid_amount'],
    ['amount=999999999999', 'invalid_amount'],
    ['termMonths=0', 'invalid_request'],
    ['cursor=nonsense', 'invalid_request'],
    ['category=payday', 'invalid_request'],
  ])('refuses %s', async (query, code) => {
    expect((await market.customer.get(`/market-offers?${query}`)).body.code).toBe(code);
  });
});

describe('what a customer is told', () => {
  it('names the criterion missed, without moving the offer', async () => {
    const borrowing = 'category=loan&amount=10000&termMonths=48';
    const outcome = async (more: string) => (await search(borrowing + more))[0].criteria;

    expect((await outcome('')).outcome).toBe('unknown');
    expect((await outcome('&income=35000')).outcome).toBe('met');
    expect((await outcome('&income=0')).checks).toContainEqual({
      criterion: 'income',
      outcome: 'missed',
      text: 'Income of £35,000 a year or more',
    });
    expect(
      titles(await search(`${borrowing}&income=0&homeowner=false&meetsCriteria=true`)),
    ).toEqual(['Bramblewick Flex Loan', 'Fenlarrow Community Loan']);
  });

  it('warns once the amount with its interest passes the FSCS limit', async () => {
    const step = async (amount: string) =>
      (await search(`q=step+up+saver&amount=${amount}&termMonths=12`))[0];
    expect((await search('kind=regular&amount=200000&termMonths=12'))[0].warnings).toEqual([]);
    expect((await step('114722.75')).warnings).toEqual([]);
    expect(await step('114722.76')).toMatchObject({
      illustration: { finalBalance: '120000.01' },
      warnings: [{ kind: 'above_fscs_limit' }],
      partner: { sharesLicenceWith: ['Pipwhistle'] },
    });
  });

  it('says that Florin is a broker wherever credit shows', async () => {
    const { name, address } = api.context.config.operator;
    const notice = async (category: string) =>
      (await get(`/market-offers?category=${category}`)).notices[0];
    expect((await notice('loan')).text).toContain(`${name}, ${address}`);
    expect((await notice('savings')).kind).toBe('not_whole_market');
  });

  it('charts an offer, and compares up to three', async () => {
    const ids = (await search('category=savings&amount=8000&termMonths=24')).map(offer => offer.id);
    const { chart } = await get(`/market-offers/${ids[0]}?amount=8000&termMonths=24`);
    const compare = (count: number) =>
      market.customer.get(`/market-offers/comparison?ids=${ids.slice(0, count)}`);

    expect([chart[0], chart.at(-1)]).toEqual([
      { month: 0, value: '8000.00' },
      { month: 24, value: '8727.84' },
    ]);
    expect((await compare(3)).body.items.map((offer: any) => offer.id)).toEqual(ids.slice(0, 3));
    expect((await compare(4)).body.field).toBe('ids');
  });
});

it('opens a working page with only a random reference, and counts what happens', async () => {
  const { id } = await kept('loan-02');
  const { customer, reviewer } = market;
  const open = () => succeed(customer.post(`/market-offers/${id}/open`));
  const [first, second] = [await open(), await open()];
  for (const reason of ['misleading', 'broken_link']) {
    await get(`/market-offers/${id}`);
    await succeed(customer.post(`/market-offers/${id}/reports`, { reason }));
  }

  expect([...new URL(first.url).searchParams]).toEqual([['ref', first.reference]]);
  expect(second.reference).not.toBe(first.reference);
  expect(await (await fetch(first.url)).text()).toMatch(/Oskerby Clear Loan[^]*fictional/);
  expect((await get('/market-offers/opened')).items).toMatchObject([{ offer: { id } }]);
  expect(await kept('loan-02')).toMatchObject({ views: 1, opens: 2, reports: 1, openReports: 1 });

  const [report] = (await succeed(reviewer.get(`/admin/market-offers/${id}/reports`))).items;
  const resolved = await reviewer.post(`/admin/market-offers/${id}/reports/resolve`, {
    upTo: report.id,
  });
  expect(report.reason).toBe('broken_link');
  expect(resolved.body).toMatchObject({ reports: 1, openReports: 0 });
});
