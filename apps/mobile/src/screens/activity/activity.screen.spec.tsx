import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { navigator } from '@/navigation/navigator';
import {
  button,
  callApi,
  makeCustomer,
  openAs,
  openTab,
  see,
  setConnected,
  stored,
  tap,
  type,
} from '@/testing/app';
import { network } from '@/testing/network';

jest.mock('expo-print', () => ({
  printToFileAsync: jest.fn(async () => ({ uri: 'printed.pdf' })),
}));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({
  Paths: { cache: 'cache' },
  File: function (...path: string[]) {
    const methods = ['create', 'write', 'bytes', 'delete'].map(name => [name, jest.fn()]);
    return { uri: path.join('/'), ...Object.fromEntries(methods) };
  },
}));

let ada: any;
let pay: (amount: string, reference: string) => Promise<any>;

beforeEach(async () => {
  ada = await makeCustomer({ balances: { GBP: '20000' } });
  const to = { handle: (await makeCustomer({ legalName: 'Bogumił Żak' })).user.handle };
  pay = (amount, reference) =>
    callApi(ada, 'POST /transfers', { to, amount, currency: 'GBP', reference });
});

const rows = () => screen.queryAllByRole('button', { name: /, [+−]£/ });

test('Activity searches and filters, and shows no stale list for a filter that it lacks offline', async () => {
  await pay('40', 'Gas');
  await pay('12.50', 'Lunch');
  await openAs(ada);
  await openTab('Activity');
  await type('Search activity', '12,50');
  await waitFor(() => expect(rows()).toHaveLength(1));
  await button(/−£12\.50.*Lunch/);
  await tap('Clear search');
  await waitFor(() => expect(rows()).toHaveLength(3));

  setConnected(false);
  await see(/Last updated/);
  expect(await button('Export CSV')).toBeDisabled();
  await tap('Type');
  fireEvent.press(await screen.findByRole('radio', { name: 'Money added' }));
  await waitFor(() => expect(rows()).toHaveLength(0));
  setConnected(true);
  await button(/^Play money, \+£20,000\.00/);
});

test('a payment in review cannot pass for proof, be linked or be repeated', async () => {
  await pay('12000', 'Deposit');
  await openAs(ada);
  await tap(/In review.*Deposit/);
  await see('Not proof of payment');
  expect(screen.queryByText('Completed')).toBeNull();
  expect(screen.queryByRole('button', { name: /Prove it|Pay again/ })).toBeNull();
});

test('a receipt link is made after a failed try, kept off the device, and turned off', async () => {
  const { transactionId } = await pay('40', 'Gas');
  await openAs(ada);
  await tap(/Gas$/);
  await tap('Prove it');
  network.mishaps.set(/POST .*link/, 'replyLost');
  await tap('Make a link');
  await see(/its answer didn’t reach you/);
  network.mishaps.clear();
  await tap('Show the link');
  await button('Share link');
  const { url } = await callApi(ada, `POST /transactions/${transactionId}/link`);
  await see(url);
  expect(await stored()).not.toContain(url);

  await tap('Turn off link');
  await tap('Turn it off');
  await see('The link no longer works');
  expect((await callApi(ada, `GET /transactions/${transactionId}`)).link).toBe('possible');
});

test('a statement is printed from the API’s HTML and handed to the share sheet', async () => {
  await callApi(ada, 'POST /bank-accounts', { currency: 'GBP' });
  await pay('40', 'Gas');
  await openAs(ada);
  act(() => navigator.navigate('Statement', { currency: 'GBP' }));
  await tap('Save PDF');
  await waitFor(() =>
    expect(shareAsync).toHaveBeenCalledWith(
      expect.stringMatching(/florin-statement-GBP-\d{4}-\d\d\.pdf$/),
      expect.objectContaining({ mimeType: 'application/pdf' }),
    ),
  );
  const { html, margins } = jest.mocked(printToFileAsync).mock.calls[0]![0]!;
  expect(html).toMatch(/£19,960\.00.*Gas/s);
  expect(margins).toEqual({ top: 40, right: 40, bottom: 40, left: 40 });
});
