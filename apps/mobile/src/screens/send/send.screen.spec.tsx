import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';
import {
  fetchBalance,
  button,
  callApi,
  enterPin,
  makeCustomer,
  openAs,
  openTab,
  see,
  setConnected,
  tap,
  type,
} from '@/testing/app';
import { device } from '@/testing/device';
import { network } from '@/testing/network';

jest.mock('expo-camera', () => ({
  Camera: {
    requestCameraPermissionsAsync: async () => ({
      granted: require('@/testing/device').device.cameraAllowed,
    }),
  },
  CameraView: (props: object) =>
    require('react').createElement(require('react-native').View, { ...props, testID: 'camera' }),
}));

const LANDLORD = { sortCode: '990000', accountNumber: '10000001', name: 'Juniper Lettings Ltd' };

async function start(balance = '100') {
  const ada = await makeCustomer({ balances: { GBP: balance } });
  const sam = await makeCustomer({ legalName: 'Samira Okafor' });
  await openAs(ada);
  return { ada, sam, handle: `@${sam.user.handle}` };
}

async function address(to: string, name?: string) {
  await type('Recipient', to);
  if (name) await type('Name on the account', name);
  await tap('Continue');
}

async function pay(amount: string, to: string, name?: string) {
  await tap('Send');
  await type('Amount', amount);
  await tap('Continue');
  await address(to, name);
}

const choose = async (role: 'radio' | 'checkbox', name: string) =>
  fireEvent.press(await screen.findByRole(role, { name }));

it('pays a handle for nothing, with the PIN', async () => {
  const { ada, sam, handle } = await start();
  await pay('40', handle);
  await see(/Send £40.00\s+to Samira O\./);
  await see('Free');
  await tap('Confirm and send');
  await see('Send £40.00 to Samira O.');
  await enterPin(ada.pin);

  await see('Completed');
  expect([await fetchBalance(ada), await fetchBalance(sam)]).toEqual(['60.00', '40.00']);
});

it('confirms with biometrics, once they are on', async () => {
  const { sam, ada, handle } = await start();
  await openTab('Profile');
  fireEvent.press(await screen.findByRole('switch', { name: /Face|finger|biometric/i }));
  await enterPin(ada.pin);
  await screen.findByRole('switch', { name: /Face|finger|biometric/i, checked: true });
  await openTab('Wallets');

  await pay('5', handle);
  await tap('Confirm and send');
  await see('Completed');
  expect(await fetchBalance(sam)).toBe('5.00');
});

it('works the fee out as the amount is typed, and leaves room for it in everything', async () => {
  await start('500');
  await tap('Send');
  await tap('Choose who to pay');
  await address('990000 10000001', LANDLORD.name);
  await type('Amount', '205');
  await see('£1.03');
  await see('£206.03');

  await type('Amount', '500');
  await see(/insufficient funds including fee.*£2\.50/);
  expect(await button('Continue')).toBeDisabled();

  await choose('checkbox', 'Send everything');
  await tap('Continue');
  await see(/Send £497.51\s+to Juniper/);
  await see('£500.00');
});

it('offers the bank’s spelling of a close match, and never calls a mismatch a match', async () => {
  await start();
  await pay('10', '99-00-00 10000005', 'Somebody Else');
  await see('The name doesn’t match');
  await tap('Continue with this name');
  await button('Confirm and send');
  await see('The name doesn’t match');

  await tap('Back');
  await type('Name on the account', 'Katharine Doyle');
  await tap('Continue');
  await tap('Use “Katherine Doyle”');
  await see('Name matches the account');
  await see(/to Katherine Doyle/);
});

it('says what is wrong with a recipient, and keeps what was typed', async () => {
  await start();
  await pay('10', 'DE89 3704 0044 0532 0130 01');
  await see('That IBAN has a typing mistake. Check it again.');
  await address('@nobody_by_that_name');
  await see(/Nobody on Florin can be paid/);
  await tap('Back');
  expect(await screen.findByLabelText('Amount')).toHaveDisplayValue('10');
});

it('drops a typed name for the one in a pasted message', async () => {
  await start();
  await pay('10', '990000 10000001', LANDLORD.name);
  await button('Confirm and send');
  await tap('Back');
  await address('Name: Lena Vogel\nIBAN: DE89 3704 0044 0532 0130 00\nTown: Köln');
  await see(/to Lena Vogel/);
});

it('refreshes the review when the quote has expired, having sent nothing', async () => {
  const { ada } = await start();
  await pay('50', 'DE89370400440532013000\nTown: Köln', 'Lena Vogel');
  await choose('radio', 'EUR');
  await see(/Held for \d+ seconds/);
  await tap('Confirm and send');
  await callApi(null, 'POST /sandbox/clock', { advanceSeconds: 31 });
  await enterPin(ada.pin);
  await see(/nothing was sent/);
  expect(await fetchBalance(ada)).toBe('100.00');

  await tap('Confirm and send');
  await enterPin(ada.pin);
  await button('Undo payment');
  expect(await fetchBalance(ada)).toBe('49.50');
});

it('has a recent payee one tap away, with their reference, and warns of a repeat', async () => {
  const { ada } = await start();
  const rent = { to: LANDLORD, amount: '20', currency: 'GBP', reference: 'Flat 2' };
  await callApi(ada, 'POST /transfers', rent);
  await tap('Send');
  await type('Amount', '20');
  await tap('Continue');
  await tap(/^Juniper Lettings/);
  await see('You made this same payment in the last day.');
  expect(screen.getByLabelText('Reference')).toHaveDisplayValue('Flat 2');
});

it('keeps a typed amount when a pasted link asks for another', async () => {
  const { sam } = await start();
  await pay('10', `florin://pay?to=${sam.user.handle}&amount=12.50&currency=GBP`);
  await see(/Send £10.00/);
  await see('They asked for £12.50.');
  await tap('Send that instead');
  await see(/Send £12.50/);
  expect(screen.queryByText(/They asked for/)).toBeNull();
});

it('scans a code once, and leads to Settings while the camera is denied', async () => {
  const { sam } = await start();
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  await tap('Send');
  await tap('Choose who to pay');
  device.cameraAllowed = false;
  await tap('Scan a Florin code');
  await tap('Open Settings');
  expect(openSettings).toHaveBeenCalled();
  await tap('Close');

  device.cameraAllowed = true;
  await tap('Scan a Florin code');
  const { onBarcodeScanned } = (await screen.findByTestId('camera')).props;
  const data = `https://florin.example/app/pay?to=${sam.user.handle}&amount=7.00&currency=GBP`;
  onBarcodeScanned({ data });
  onBarcodeScanned({ data });
  await see(/Send £7.00\s+to Samira O\./);
  expect(network.calls.filter(call => call === 'POST /recipients/check')).toHaveLength(1);
});

it('cannot be confirmed offline', async () => {
  const { handle } = await start();
  await pay('10', handle);
  await waitFor(async () => expect(await button('Confirm and send')).toBeEnabled());
  setConnected(false);
  await see(/You’re offline/);
  expect(await button('Confirm and send')).toBeDisabled();
});
