import { expect, test, type Phone } from './harness';

test.use({ demoData: true });

const cards = (app: Phone) => app.page.getByRole('article').filter({ visible: true });
const card = (app: Phone, name: string) =>
  app.page.getByRole('article', { name, exact: true }).filter({ visible: true });
const choose = (app: Phone, name: string) =>
  app.page.getByRole('radio', { name, exact: true }).click();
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
  await choose(app, '2 years');
  await look(app, 'market-figures');
  await app.tap('Show the figures');

  await app.see('The highest rate here, 7.00%, would earn you £535.29 less than the first offer.');
  await expect(cards(app).first()).toContainText(/Two Year Fixed Bond.*£727\.84.*4\.45% AER/);
  await app.see('not the whole market');
  await look(app, 'market-savings');

  await tick(app, 'Compare Two Year Fixed Bond');
  await app.tap('Filters');
  await choose(app, 'Highest rate');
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
  await choose(app, 'Opened');
  await app.see(/^Opened \d/);
  await look(app, 'market-yours');
});

test('a borrower reads a representative example and the criterion missed', async ({ api, app }) => {
  await app.open(await api.customer());
  await app.tab('Marketplace');
  await choose(app, 'Loans');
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
  await choose(app, 'It is misleading');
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

  await choose(app, 'Mortgages');
  await expect(cards(app).first()).toContainText(/APRC representative.*home may be repossessed/);
  await app.shot('market-mortgages');
  await choose(app, 'Investing');
  await expect(cards(app).first()).toContainText(/Cost a year.*fall as well as rise/);
  await app.shot('market-investments');
  await choose(app, 'Savings');
  await app.tap(/^Save £5,000/);
  await app.field('Amount to save').fill('119000');
  await app.tap('Show the figures');
  await expect(cards(app).first()).toContainText('would pass the £120,000');

  await app.page.context().setOffline(true);
  await app.see(/^Last updated/);
  await expect(cards(app).first()).toBeVisible();
  await app.shot('market-offline');
});

test('a paused offer can be read but not opened', async ({ api, app }) => {
  const [customer, reviewer] = [await api.customer(), await api.customer({ role: 'reviewer' })];
  const [{ id }] = (await api.call(customer, 'GET /market-offers?q=stepped+tracker')).items;
  await api.call(reviewer, `PATCH /admin/market-offers/${id}`, { cells: { status: 'paused' } });

  await app.open(customer, `offers/${id}`);
  await app.see('This offer is paused');
  await expect(app.button('Go to Tarnwold')).toBeDisabled();
});
