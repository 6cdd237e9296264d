import { expect, test } from './harness';

test.use({ demoData: true });

const DAY_SECONDS = 24 * 3600;

test('a reminder arrives before a bonus ends, and leads to better offers', async ({ api, app }) => {
  const saver = await api.customer();
  const endsOn = new Date(Date.now() + 33 * DAY_SECONDS * 1000).toISOString().slice(0, 10);
  await app.open(saver, 'marketplace');
  await app.tap('Your offers');
  await app.choose('What you have');
  await app.see('Is yours still a good deal?');
  await app.shot('holdings-empty');
  await app.tap('Add what you have');
  await app.field('Name').fill('Old Saver');
  await app.field('Balance').fill('12,000');
  await app.field('AER, with any bonus').fill('450');
  await app.field('Bonus or fix ends (optional)').fill(endsOn);
  await app.field('Rate after that (optional)').fill('1.5');
  await app.tap('Save');
  await app.see('Did you mean 4.5%?');
  await app.shot('holding-form');
  await app.expectAccessible();
  await app.field('AER, with any bonus').fill('4.5');
  await app.tap('Save');
  await app.see('We’ll remind you on');
  await app.shot('holdings');

  await api.advanceClock(4 * DAY_SECONDS);
  await app.open(saver, 'inbox');
  await app.see(/The 4.50% rate on Old Saver ends on .* becomes 1.50%/);
  await app.tap(/Your savings rate ends soon/);
  await app.tap('Compare offers');
  await app.see('£12,000');
  await app.see(/better than Old Saver over 1 year/);
  await app.shot('holdings-compared');
  await app.tap(/One Year Fixed Bond.*better than/);
  await app.text('Against what you have').scrollIntoViewIfNeeded();
  await app.see('For £12,000 in each');
  await app.shot('holdings-offer');
});

test('a saved offer keeps the amount and term that it was saved with', async ({ api, app }) => {
  const saver = await api.customer();
  const [bond] = (await api.call(saver, 'GET /market-offers?q=two+year+fixed+bond')).items;
  await api.call(saver, `PUT /market-offers/${bond.id}/saved?amount=8000&termMonths=24`);
  await app.open(saver, 'your-offers');
  await app.see('For £8,000 over 2 years');
  await app.shot('saved-offers');
  await app.tap(/Two Year Fixed Bond.*Fenlarrow/);
  await expect(app.button(/£8,000.*2 years/)).toBeVisible();
  await app.see('£727.84');
});
