import { expect, test, type Phone } from './harness';

test.use({ demoData: true });

async function chooseSheet(app: Phone, lines: string[]) {
  const chooser = app.page.waitForEvent('filechooser');
  await app.tap('Choose a sheet');
  const buffer = Buffer.from(`\uFEFF${lines.join('\r\n')}`);
  await (await chooser).setFiles({ name: 'January rates.csv', mimeType: 'text/csv', buffer });
}

test('a reviewer imports a sheet, fixes a refused row and publishes; the saver is told', async ({
  api,
  app,
  anotherPhone,
}) => {
  const [reviewer, saver] = [await api.customer({ role: 'reviewer' }), await api.customer()];
  const [bond] = (await api.call(saver, 'GET /market-offers?q=one+year+fixed+bond')).items;
  await api.call(saver, `PUT /market-offers/${bond.id}/saved`);
  const saversPhone = await anotherPhone();
  await saversPhone.open(saver);

  await app.open(reviewer, 'catalogue');
  await app.see('Published');
  await app.shot('catalogue');
  await app.expectAccessible();
  await app.tap('Import');
  await app.shot('catalogue-import');
  await chooseSheet(app, [
    'January rates',
    'Code;Partner;Title;Category;Kind;Summary;URL;Terms checked on;AER;Interest paid;Protection',
    `SAVINGS-10;Oskerby Bank;${bond.title};Savings;Fixed;${bond.summary};https://oskerbybank.example/savings-10;${bond.termsCheckedOn};4,6O%;Yearly;FSCS`,
    'WINTER-1;Tarnwold;Winter Saver;Savings;Easy access;No catches.;https://tarnwold.example/winter;05/01/2026;4,3%;Monthly;FSCS',
  ]);
  await app.see('1 problem');
  await expect(app.button(/^Import \d/)).toBeHidden();
  await app.shot('catalogue-import-problem');
  await app.expectAccessible();

  await app.tap(/Row 3, AER/);
  await app.field('AER').fill('4,60%');
  await app.shot('catalogue-import-fix');
  await app.tap('Check again');
  await app.see('AER: 4.65% → 4.60%');
  await app.shot('catalogue-import-preview');
  await app.tap('Import 2 offers');
  await saversPhone.see(/4\.65% to 4\.60%/);

  await app.tap(/Winter Saver/);
  await app.see('Draft');
  await app.tap('Publish');
  await expect(app.button('Pause')).toBeVisible();
  await app.shot('catalogue-offer');
  await app.expectAccessible();
  const { items } = await api.call(saver, 'GET /market-offers?q=winter');
  expect(items).toMatchObject([{ title: 'Winter Saver', aer: '4.30' }]);

  await app.tap(/^History/);
  await app.see('Status: Draft → Published');
  await app.see(`Added in an import by @${reviewer.user.handle}`);
  await app.shot('catalogue-history');
});

test('a reviewer adds a partner and an offer, which is held back until it is right', async ({
  api,
  app,
}) => {
  await app.open(await api.customer({ role: 'reviewer' }), 'catalogue');
  await app.tap('Partners');
  await app.see('Fenlarrow');
  await app.shot('catalogue-partners');
  await app.tap('Add a partner');
  const partner = {
    'Brand name': 'Aldercroft',
    'Legal name': 'Aldercroft Pets Limited (fictional)',
    'Firm reference number': '12345',
    'Licence group': 'Aldercroft',
    'Allowed domains': 'aldercroft.example',
    'Register checked by': 'Compliance',
    'Register checked on': '5/1/2026',
  };
  for (const [label, value] of Object.entries(partner)) await app.field(label).fill(value);
  await app.tap('Save');
  await app.see('A firm reference number has 6 or 7 digits.');
  await app.shot('catalogue-partner');
  await app.expectAccessible();
  await app.field('Firm reference number').fill('012345');
  await app.field('Legal name').fill(' ');
  await app.tap('Save');
  await app.see('This must not be empty.');
  await app.field('Legal name').fill(partner['Legal name']);
  await app.tap('Save');
  await app.see('FRN 012345 · 0 published offers');

  await app.tap('Back');
  await app.tap('New offer');
  await app.field('Code').fill('pet-1');
  await app.tap('Back');
  await app.tap('Keep editing');
  await app.tap('Partner: Choose');
  for (const choice of ['Aldercroft', 'Insurance', 'Pet', 'FSCS']) await app.choose(choice);
  const offer = {
    Title: 'Cat Cover',
    Summary: 'Vets’ bills for a cat.',
    Link: 'https://elsewhere.example/cats',
    'Terms checked on': '5/1/2026',
    'Monthly premium': 'seven',
    'Largest amount': '£4,000',
  };
  for (const [label, value] of Object.entries(offer)) await app.field(label).fill(value);
  await app.tap('Save as draft');
  await app.see('Not saved. 1 field needs attention.');
  await app.shot('catalogue-editor');
  await app.expectAccessible();
  await app.field('Monthly premium').fill('7.50');
  // A quick second tap is absorbed. A slow one lands on "End offer", which asks first.
  await app.button('Save as draft').dblclick({ position: { x: 40, y: 20 }, delay: 50 });
  await app.tap('End offer');
  await app.see('Customers have never seen it.');
  await app.tap('Close');

  await app.see(/^Draft$/);
  await app.see('The link must be on the partner’s domain: aldercroft.example.');
  await expect(app.button('Publish')).toBeDisabled();
  await app.shot('catalogue-obstacles');
  await app.button('Edit offer').first().click();
  await expect(app.field('Link')).toHaveAttribute('aria-invalid', 'true');
  await app.see('Not ready to publish');
  await app.shot('catalogue-editor-obstacles');
  await app.field('Link').fill('https://aldercroft.example/cats');
  await app.tap('Save');
  await app.tap('Publish');
  await expect(app.button('Pause')).toBeVisible();
});

test('two reviewers edit one offer at once, and neither’s change is lost', async ({
  api,
  app,
  anotherPhone,
}) => {
  const [rita, sam] = [
    await api.customer({ role: 'reviewer' }),
    await api.customer({ role: 'reviewer' }),
  ];
  const [{ id }] = (await api.call(rita, 'GET /admin/market-offers?q=savings-05')).items;
  const samsPhone = await anotherPhone();
  await app.open(rita, `catalogue/editor?id=${id}`);
  await samsPhone.open(sam, `catalogue/editor?id=${id}`);

  await app.field('AER').fill('4.25');
  await app.field('Commission').fill('12');
  await samsPhone.field('AER').fill('3.9');
  await samsPhone.field('Summary').fill('No bonus to run out.');
  await app.tap('Save');
  await app.see('4.25%');
  await samsPhone.tap('Save');
  await samsPhone.see('A colleague changed “AER”');
  await samsPhone.see('4.25%');
  await samsPhone.shot('catalogue-conflict');
  await samsPhone.expectAccessible();
  await samsPhone.tap('Keep theirs');
  await samsPhone.tap('Save');
  await expect(samsPhone.button('Pause')).toBeVisible();

  expect((await api.call(rita, `GET /admin/market-offers/${id}`)).fields).toMatchObject({
    aer: '4.25',
    commission: '12.00',
    summary: 'No bonus to run out.',
  });
});

test('an import leaves a colleague’s newer change alone', async ({ api, app }) => {
  const reviewer = await api.customer({ role: 'reviewer' });
  const [{ id }] = (await api.call(reviewer, 'GET /admin/market-offers?q=savings-06')).items;
  await app.open(reviewer, 'catalogue');
  const { text } = await app.download('Export');
  await app.tap('Import');
  await chooseSheet(app, [text.slice(1).replace('Steady Saver', 'Steadier Saver')]);
  await expect(app.button('Import 1 offer')).toBeVisible();

  const cells = { status: 'ended', aer: '3' };
  await api.call(reviewer, `PATCH /admin/market-offers/${id}`, { cells });
  await app.tap('Import 1 offer');
  await app.see('1 offer has changed since your export');
  await app.see('Status: Ended → Published');
  await app.shot('catalogue-import-conflict');
  await app.page.getByRole('switch', { name: 'Leave this row out' }).click();
  await app.tap('Import 1 offer');
  await app.see('1 offer imported');

  const { fields } = await api.call(reviewer, `GET /admin/market-offers/${id}`);
  expect(fields).toMatchObject({ status: 'ended', aer: '3.00' });
});

test('a reviewer reads a report, and exports the catalogue', async ({ api, app }) => {
  const customer = await api.customer();
  const [loan] = (await api.call(customer, 'GET /market-offers?q=clear+loan')).items;
  const report = { reason: 'wrong_terms', note: 'Their page says 7.2%.' };
  await api.call(customer, `POST /market-offers/${loan.id}/reports`, report);

  await app.open(await api.customer({ role: 'reviewer' }), 'catalogue');
  expect((await app.download('Export')).text).toContain(loan.title);

  await app.choose('Reported');
  await app.tap(/Oskerby Clear Loan/);
  await app.tap(/^Reports/);
  await app.see(report.note);
  await app.shot('catalogue-reports');
  await app.tap('Mark all as dealt with');
  await app.see(/^Dealt with$/);
});
