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
    expect(list).toMatchObject({ total: 14, outOfRange: 1 });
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

  it('lists the kinds on offer in a category, whichever is asked for', async () => {
    const { kinds } = await get('/market-offers?category=insurance&kind=pet');

    expect(kinds).toEqual(['home', 'life', 'pet', 'travel']);
  });

  it('ranks mortgages by their deal, and by their lifetime total on request', async () => {
    const borrowing = 'category=mortgage&amount=200000&termMonths=300';
    const mortgages = await search(borrowing);
    const monthly = mortgages.map(({ illustration: deal }) => deal.dealCost / deal.dealMonths);
    const twoYears = await get(`/market-offers?${borrowing}&dealMonths=24`);
    const [lowRate, tracker, noFee] = twoYears.items;

    expect(monthly).toEqual(monthly.toSorted((a, b) => a - b));
    expect(twoYears).toMatchObject({ total: 4, dealLengths: [24, 60, 120] });
    expect(lowRate).toMatchObject({
      cashback: '0.00',
      earlyRepaymentCharge: '2.00',
      warnings: [{ kind: 'home_at_risk' }],
      illustration: { dealCost: '16696.84', aprc: lowRate.apr, stages: [{}, { rate: '7.74' }] },
    });
    expect(noFee.illustration.dealCost).toBe('17377.10');
    expect(tracker.illustration.dealCost - tracker.illustration.dealInterest).toBeCloseTo(
      499 - 250,
    );
    expect(titles(await search(`${borrowing}&sort=total`)).indexOf(lowRate.title)).toBeGreaterThan(
      3,
    );
    expect(titles(await search(`${borrowing}&fixedMonths=24`))).toEqual(titles([lowRate, noFee]));
  });

  it('ranks savings after tax, and offers an ISA only within the allowance', async () => {
    const saving = 'category=savings&termMonths=24&amount=';
    const taxed = await search(`${saving}12000&taxBand=additional`);
    const kept = taxed.map(offer => Number(offer.illustration.afterTax));
    const [untaxed] = await search(`${saving}12000`);

    expect(kept).toEqual(kept.toSorted((a, b) => b - a));
    expect(taxed[0]).toMatchObject({
      isa: true,
      illustration: { tax: '0.00', afterTax: '1041.68' },
    });
    expect(taxed.find(offer => offer.id === untaxed.id)).toMatchObject({
      isa: false,
      illustration: { earnings: '1091.76', tax: '513.13', afterTax: '578.63' },
    });
    expect(untaxed.illustration).not.toHaveProperty('tax');
    expect(await search(`${saving}20000.01&isa=true`)).toEqual([]);
    expect(await search(`${saving}12000&isa=true&isaPaidIn=8000.01`)).toEqual([]);
  });

  it('says when borrowing a little more costs less in all', async () => {
    const borrow = (amount: string) =>
      get(`/market-offers?category=loan&termMonths=48&amount=${amount}`);
    const list = await borrow('7450');
    const tiered = list.items.find((loan: any) => loan.title === 'Quillmere Personal Loan');

    expect(tiered.illustration.largerLoan.amount).toBe('7500.00');
    expect(list.largerLoan).toMatchObject({ amount: '7500.00', title: 'Larkhithe Prime Loan' });
    expect((await borrow('7500')).items[0].illustration.totalRepayable).toBe(
      list.largerLoan.totalRepayable,
    );
    expect((await borrow('7450&income=0')).largerLoan).toBeNull();
    expect((await borrow('6000')).largerLoan).toBeNull();
  });

  it('ranks investments by yearly cost alone, which depends on the amount', async () => {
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
    expect(seen).toHaveLength(43);
    expect(seen).toEqual(await search(''));
  });

  it.each([
    ['amount=-5', 'invalid_amount'],
    ['amount=1.001', 'invalid_amount'],
    ['amount=999999999999', 'invalid_amount'],
    ['taxBand=top', 'invalid_request'],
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

  it('warns of savings with no FSCS cover', async () => {
    await succeed(market.edit('savings-05', { protection: 'unprotected' }));
    expect((await search('q=everyday+access'))[0].warnings).toMatchObject([
      { kind: 'unprotected' },
    ]);
    await succeed(market.edit('savings-05', { protection: 'fscs' }));
  });

  it('charts only what a regular saver holds, and lists only the partner’s criteria', async () => {
    const [{ id }] = await search('q=monthly+habit');
    const { chart, criteria } = await get(`/market-offers/${id}?amount=8000&termMonths=12`);
    expect([chart[0].value, chart.at(-1).value]).toEqual(['0.00', '3736.50']);
    expect(criteria.checks).toMatchObject([{ criterion: 'amount' }]);
    expect(await search('category=savings&amount=8000&termMonths=121')).toEqual([]);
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
  expect(await kept('loan-02')).toMatchObject({ views: 1, opens: 2, reports: 2, openReports: 2 });

  const [report] = (await succeed(reviewer.get(`/admin/market-offers/${id}/reports`))).items;
  const resolved = await reviewer.post(`/admin/market-offers/${id}/reports/resolve`, {
    upTo: report.id,
  });
  expect(report.reason).toBe('broken_link');
  expect(resolved.body).toMatchObject({ reports: 2, openReports: 0 });
});
