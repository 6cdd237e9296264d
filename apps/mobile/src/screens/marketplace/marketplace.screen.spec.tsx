import { fireEvent, screen } from '@testing-library/react-native';
import { openBrowserAsync } from 'expo-web-browser';
import { randomUUID } from 'node:crypto';
import {
  button,
  callApi,
  makeCustomer,
  openAs,
  openTab,
  see,
  setConnected,
  tap,
  type,
} from '@/testing/app';

jest.mock('expo-web-browser', () => ({ openBrowserAsync: jest.fn() }));

// The iOS and Android runs share a catalogue, so each finds its own offers by partner name.
const partner = `Fictional-${randomUUID().slice(0, 8)}`;

beforeAll(async () => {
  const reviewer = await makeCustomer({ role: 'reviewer' });
  const yesterday = new Date(Date.now() - 86_400_000).toISOString().slice(0, 10);
  await callApi(reviewer, 'POST /admin/market-partners', {
    name: partner,
    legalName: `${partner} Ltd`,
    firmReference: '999999',
    licenceGroup: partner,
    domains: ['bank.example'],
    registerCheckedBy: 'Rita Quill',
    registerCheckedOn: yesterday,
  });
  const publish = (title: string, terms: object) =>
    callApi(reviewer, 'POST /admin/market-offers', {
      cells: {
        code: `${partner}-${title.split(' ')[0]}`,
        partner,
        title,
        category: 'savings',
        kind: 'easy_access',
        status: 'published',
        summary: 'Withdraw at any time.',
        url: 'https://bank.example/save',
        termsCheckedOn: yesterday,
        interestPaid: 'yearly',
        protection: 'fscs',
        ...terms,
      },
    });
  await publish('Plain Saver', { aer: '4' });
  await publish('Loud Saver', { aer: '6', balanceCap: '1000', rateAboveCap: '1' });
  await publish('Other Account', { aer: '2' });
});

async function openList() {
  await openAs(await makeCustomer({ balances: { GBP: '10000' } }));
  await openTab('Marketplace');
  await tap('Search offers');
  await type('Search offers', `${partner} saver`);
  await see(/^2 offers/);
  await see('£400.00');
}

it('has no Marketplace for a customer in France', async () => {
  await openAs(await makeCustomer({ country: 'FR' }));
  expect(screen.queryByLabelText('Marketplace')).toBeNull();
});

it('prices offers for the balance, then for typed figures, and compares them', async () => {
  await openList();
  await see('The highest rate here, 6.00%, would earn you £250.00 less than the first offer.');

  await tap(/^Save £10,000/);
  await type('Amount to save', '£1,000');
  await tap('Show the figures');
  await see('£60.00');

  for (const title of ['Plain Saver', 'Loud Saver'])
    fireEvent.press(await screen.findByRole('checkbox', { name: `Compare ${title}` }));
  await tap('Compare 2 offers');
  await see('Best in pounds');
});

it('opens the partner’s page in the in-app browser, but not offline', async () => {
  await openList();
  fireEvent.press(await see('Plain Saver'));
  await button(`Go to ${partner}`);
  setConnected(false);
  expect(await button(`Go to ${partner}`)).toBeDisabled();
  setConnected(true);

  const opened = new Promise(resolve =>
    jest.mocked(openBrowserAsync).mockImplementation(resolve as any),
  );
  await tap(`Go to ${partner}`);
  await tap('Open their page');
  expect(await opened).toMatch(/^https:\/\/bank\.example\/save\?ref=[\w-]+$/);
});
