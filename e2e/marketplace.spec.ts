import { expect, test, type Phone } from './harness';

test.use({ demoData: true });

const cards = (app: Phone) => app.page.getByRole('article').filter({ visible: true });
const card = (app: Phone, name: string) =>
  app.page.getByRole('article', { name, exact: true }).filter({ visible: true });
const tick = (app: Phone, name: string) =>
  app.page.getByRole('checkbox', { name, exact: true }).click();

async function look(app: Phone, name: string) {
  await app.shot(name);
  await app.expectAccessible();
}

test('a customer in France has no Marketplace, even by a link', async ({ api, app }) => {
  const [offer] = (await api.call(await api.customer(), 'GET /market-offers')).items;
  const french = await api.customer({ country: 'FR' });
  await app.open(french);
  await expect(app.page.getByRole('tab', { name: 'Activity' })).toBeVisible();
  await expect(app.text('Marketplace')).toHaveCount(0);

  await app.open(french, 'marketplace');
  await expect(app.page.getByRole('tab', { name: 'Activity' })).toBeVisible();
  await expect(app.text('Marketplace')).toHaveCount(0);

  await app.open(french, `offers/${offer.id}`);
  await app.see('Nothing here');
  await expect(app.text(offer.title)).toHaveCount(0);
});

test('a saver finds that the highest rate is not the best, compares, saves and opens', async ({
  api,
  app,
}) => {
  await app.open(await api.customer({ balances: { GBP: '8000' } }));
  await app.tab('Marketplace');
  await app.see('Beta');
  await app.tap(/^Save £8,000 for 1 year/);
  await app.choose('2 years');
  await look(app, 'market-figures');
  await app.tap('Show the figures');

  await app.see('The highest rate here, 7.00%, would earn you £535.29 less than the first offer.');
  await expect(cards(app).first()).toContainText(/Two Year Fixed Bond.*£727\.84.*4\.45% AER/);
  await app.see('not the whole market');
  await look(app, 'market-savings');

  await tick(app, 'Compare Two Year Fixed Bond');
  await app.tap('Filters');
  await app.choose('Highest rate');
  await look(app, 'market-filters');
  await app.tap('Done');
  await tick(app, 'Compare Monthly Habit Saver');
  await tick(app, 'Compare Small Pot Saver');
  await app.shot('market-ticked');
  await tick(app, 'Compare Steady Saver');
  await app.see('You can compare up to 3 offers.');
  await app.tap('Compare 3 offers');
  await app.see('Best in pounds');
  await app.see('£192.55');
  await look(app, 'market-comparison');

  await app.tap('View Two Year Fixed Bond');
  await app.see('Fenlarrow Mutual Society (fictional)');
  await look(app, 'market-offer');
  await app.tap('Save Two Year Fixed Bond');
  await expect(app.button('Remove Two Year Fixed Bond from saved')).toBeVisible();
  await app.tap('Go to Fenlarrow');
  await app.see('A random reference');
  await look(app, 'market-leaving');
  const opening = app.page.context().waitForEvent('page');
  await app.tap('Open their page');
  const partnersPage = await opening;
  await expect(partnersPage.getByRole('heading')).toHaveText('Two Year Fixed Bond');
  expect([...new URL(partnersPage.url()).searchParams.keys()]).toEqual(['ref']);
  await partnersPage.close();

  await app.tap('Back');
  await app.tap('Back');
  await app.tap('Your offers');
  await expect(card(app, 'Two Year Fixed Bond')).toBeVisible();
  await app.choose('Opened');
  await app.see(/^Opened \d/);
  await look(app, 'market-yours');
});

test('a borrower reads a representative example and the criterion missed', async ({ api, app }) => {
  await app.open(await api.customer());
  await app.tab('Marketplace');
  await app.choose('Loans');
  await app.see(/credit broker, not the lender.*Example Street/);
  await expect(cards(app).first()).toContainText(
    /5\.8% APR.*Representative example.*Borrow £10,000 over 48 months.*48 monthly payments of £233\.25\. Total amount payable £11,196\.00/,
  );
  await look(app, 'market-loans');

  await app.tap(/^Borrow £10,000 over 4 years/);
  await app.field('Amount to borrow').fill('7,500');
  await app.field('Yearly income before tax').fill('£28,000');
  await app.shot('market-loan-figures');
  await app.tap('Show the figures');
  await expect(cards(app).first()).toContainText('Misses: Income of £35,000 a year or more');
  await expect(card(app, 'Quillmere Personal Loan')).toContainText('Meets the listed criteria');

  await app.tap(/Larkhithe Prime Loan.*APR/);
  await app.see('£60 if you take it');
  await look(app, 'market-loan');
  await app.tap('Report this offer');
  await app.choose('It is misleading');
  await look(app, 'market-report');
  await app.tap('Send report');
  await app.see('Our team will look at this offer.');
});

test('each category carries its warning, and the list stays readable offline', async ({
  api,
  app,
}) => {
  await app.open(await api.customer());
  await app.tab('Marketplace');
  await app.tap('How we rank');
  await app.see('It never affects the order');
  await look(app, 'market-ranking');
  await app.tap('Back');

  await app.choose('Mortgages');
  await expect(cards(app).first()).toContainText(/APRC representative.*home may be repossessed/);
  await app.shot('market-mortgages');
  await app.choose('Investing');
  await expect(cards(app).first()).toContainText(
    /Cost a year.*Charges of 0\.37% a year.*fall as well as rise/,
  );
  await app.shot('market-investments');
  await app.choose('Insurance');
  await expect(cards(app)).toHaveCount(2);
  await app.choose('Pet');
  await expect(cards(app)).toHaveText([/Lifetime Pet Cover/]);
  await app.choose('Savings');
  await app.tap(/^Save £5,000/);
  await app.field('Amount to save').fill('119000');
  await app.tap('Show the figures');
  await expect(cards(app).first()).toContainText('would pass the £120,000');

  await app.page.context().setOffline(true);
  await app.see(/^Last updated/);
  await expect(cards(app).first()).toBeVisible();
  await app.shot('market-offline');
});

test('a remortgager finds the cheapest two-year deal', async ({ api, app }) => {
  await app.open(await api.customer(), 'marketplace');
  await app.choose('Mortgages');
  await app.tap(/^Borrow £200,000 over 25 years/);
  await app.field('Property price or value').fill('350,000');
  await app.field('Deposit, or equity if you remortgage').fill('350,000');
  await app.see('The deposit must be less than the price.');
  await app.field('Deposit, or equity if you remortgage').fill('150,000');
  await app.field('Yearly income before tax').fill('60,000');
  await app.see('Borrowing £200,000 · 57.2% loan-to-value on £350,000');
  await look(app, 'market-mortgage-figures');
  await app.tap('Show the figures');

  await expect(app.radio('2-year deals')).toBeChecked();
  await expect(cards(app).first()).toContainText(
    /Two Year Fix, Low Rate.*Cost of the deal£16,696\.84.*left after the deal.*2% to leave early.*Meets the listed/,
  );
  await look(app, 'market-remortgage');
  await expect(cards(app).first()).toBeInViewport({ ratio: 1 });

  for (const title of ['Two Year Fix, Low Rate', 'Two Year Fix, No Fee', 'Stepped Tracker'])
    await tick(app, `Compare ${title}`);
  await app.tap('Compare 3 offers');
  await app.see('£17,377.10');
  await expect(app.page.getByTestId('screen').last()).toContainText(
    /£16,696\.84Best in pounds.*Monthly payment.*Next payment.*5\.74%.*Payment to the end.*7\.74%.*Next rate.*Rate afterwards/,
  );
  await look(app, 'market-mortgage-comparison');
  await app.tap('Back');
  await app.choose('5-year deals');
  await expect(cards(app).first()).toContainText('Five Year Fix');
  await expect(card(app, 'Two Year Fix, Low Rate')).toHaveCount(0);
});

async function saveAtHigherRate(app: Phone, amount: string, term: string) {
  await app.tap(/^Save £5,000/);
  await app.field('Amount to save').fill(amount);
  await app.choose(term);
  await app.choose('Higher rate');
  await app.shot('market-tax-band');
  await app.tap('Show the figures');
}

test('a higher-rate saver finds that an ISA with a lower rate keeps more', async ({ api, app }) => {
  await app.open(await api.customer(), 'marketplace');
  await saveAtHigherRate(app, '12,000', '2 years');
  await expect(card(app, 'Two Year Fixed Cash ISA')).toContainText(
    /You’d keep£1,041\.68.*4\.25% AER/,
  );
  await look(app, 'market-after-tax');

  await app.tap('Search offers');
  await app.field('Search offers').fill('fenlarrow two year');
  await app.see('2 offers in Savings');
  await expect(cards(app).first()).toContainText('Two Year Fixed Cash ISA');
  await expect(card(app, 'Two Year Fixed Bond')).toContainText(/You’d keep£843\.22.*4\.45% AER/);
  await app.tap(/Two Year Fixed Bond.*AER/);
  await app.see('£248.54');
  await app.see('gov.uk’s figures of November 2025');
});

test('£300,000 is planned with all of it protected', async ({ api, app }) => {
  const saver = await api.customer();
  const plan = await api.call(
    saver,
    'GET /market-offers/savings-plan?amount=300000&termMonths=12&taxBand=higher',
  );
  await app.open(saver, 'marketplace');
  await saveAtHigherRate(app, '300,000', '1 year');
  await app.tap('Split it over several accounts');

  await app.see('All of it is protected by the FSCS, interest included.');
  await app.see(/than the best single account.*would leave £19\d,.* unprotected/);
  await app.see('an illustration, not advice');
  for (const { offer } of plan.items)
    await expect(app.button(new RegExp(`^${offer.title}.*Earns`))).toBeVisible();
  await look(app, 'market-plan');

  await app.tap(new RegExp(`^${plan.items[0].offer.title}.*Earns`));
  await app.see(/^£11\d,.* of your plan/);
  await expect(app.text('would pass the £120,000')).toHaveCount(0);
});

test('Compare warns of no cover, and never calls an ended offer best', async ({ api, app }) => {
  const [saver, reviewer] = [await api.customer(), await api.customer({ role: 'reviewer' })];
  async function change(q: string, cells: object) {
    const [{ id }] = (await api.call(reviewer, `GET /admin/market-offers?q=${q}`)).items;
    await api.call(reviewer, `PATCH /admin/market-offers/${id}`, { cells });
  }
  await change('savings-09', { protection: 'unprotected', aer: '4.62' });
  await app.open(saver, 'marketplace');
  await expect(card(app, '30 Day Notice Account')).toContainText('Not protected by the FSCS');
  await tick(app, 'Compare One Year Fixed Bond');
  await tick(app, 'Compare 30 Day Notice Account');
  await change('savings-10', { status: 'ended' });
  await app.tap('Compare 2 offers');

  await expect(app.page.getByTestId('screen').last()).toContainText(
    /Ended[^]*£232\.50£231\.00Best in poundsFSCS coverProtectedNot protected/,
  );
  await look(app, 'market-unprotected');
  await app.tap('Stop comparing One Year Fixed Bond');
  await expect(app.button('View One Year Fixed Bond')).toHaveCount(0);
  await change('savings-09', { protection: 'fscs', aer: '4.2' });
  await change('savings-10', { status: 'published' });
});

test('Apply and the Marketplace pass the amount and term to each other', async ({ api, app }) => {
  await app.open(await api.customer(), 'apply');
  await app.field('Amount').fill('7,450');
  await app.choose('3 years');
  await app.tap('Compare loans in the Marketplace');
  await app.see(/^Borrow £7,500 with .* less in all/);
  await look(app, 'market-larger-loan');
  await app.tap('Show loans of £7,500');
  await app.choose('Loans');
  await tick(app, 'Car');
  await app.tap(/^Apply through Florin/);
  await expect(app.field('Amount')).toHaveValue('7500.00');
  await expect(app.radio('3 years')).toBeChecked();

  await app.tap(/^Product/);
  await app.choose('Savings');
  await app.see('This is lending, not a savings account');
  await app.see(/^In the last 90 days.* \d\.\d\d% a year/);
  await look(app, 'apply-savings');
});

test('a paused offer can be read but not opened', async ({ api, app }) => {
  const [customer, reviewer] = [await api.customer(), await api.customer({ role: 'reviewer' })];
  const [{ id }] = (await api.call(customer, 'GET /market-offers?q=stepped+tracker')).items;
  await api.call(reviewer, `PATCH /admin/market-offers/${id}`, { cells: { status: 'paused' } });

  await app.open(customer, `offers/${id}`);
  await app.see('This offer is paused');
  await expect(app.button('Go to Tarnwold')).toBeDisabled();
});

test('Insurance opens on a kind that has offers', async ({ api, app }) => {
  const [customer, reviewer] = [await api.customer(), await api.customer({ role: 'reviewer' })];
  const { items } = await api.call(customer, 'GET /market-offers?category=insurance&kind=home');
  async function moveHomeOffersTo(status: string) {
    for (const { id } of items)
      await api.call(reviewer, `PATCH /admin/market-offers/${id}`, { cells: { status } });
  }
  await moveHomeOffersTo('paused');
  await app.open(customer, 'marketplace');
  await app.choose('Insurance');
  await expect(app.radio('Travel')).toBeChecked();
  await expect(card(app, 'Worldwide Travel')).toBeVisible();
  await expect(app.radio('Home')).toHaveCount(0);
  await moveHomeOffersTo('published');
});
