import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { enableAppSwitcherProtectionAsync, preventScreenCaptureAsync } from 'expo-screen-capture';
import { Platform } from 'react-native';
import {
  button,
  enterPin,
  launch,
  makeCustomer,
  openAs,
  openTab,
  see,
  setAppState,
  setConnected,
  signIn,
  signOut,
  stored,
  tap,
  type,
} from '@/testing/app';
import { device } from '@/testing/device';
import { network } from '@/testing/network';

const WRONG = '135799';
const BIOMETRICS = Platform.OS === 'ios' ? 'Face ID' : 'Fingerprint or face';

const untilCached = (text: string) => waitFor(async () => expect(await stored()).toContain(text));

async function turnOnBiometrics(customer: any) {
  await openTab('Profile');
  fireEvent.press(await screen.findByRole('switch', { name: BIOMETRICS }));
  await enterPin(customer.pin);
}

async function withBiometrics() {
  const customer = await makeCustomer();
  await openAs(customer);
  await turnOnBiometrics(customer);
  await screen.findByRole('switch', { name: BIOMETRICS, checked: true });
  return customer;
}

describe('the lock', () => {
  it('closes in the background, but not under a system prompt', async () => {
    const customer = await makeCustomer();
    await openAs(customer);
    expect(
      Platform.OS === 'ios' ? enableAppSwitcherProtectionAsync : preventScreenCaptureAsync,
    ).toHaveBeenCalled();

    setAppState('inactive');
    setAppState('active');
    expect(screen.getByText('Total balance')).toBeOnTheScreen();

    setAppState('background');
    expect(screen.queryByText('Total balance')).toBeNull();
    setAppState('active');
    await enterPin(customer.pin);
    await see('Total balance');
  });

  it('takes a pasted PIN and no letters', async () => {
    const customer = await makeCustomer();
    const { pin } = customer;
    await openAs(customer);
    launch();
    await type('PIN', '12ab');
    expect(screen.getByLabelText('PIN')).toHaveDisplayValue('12');
    await type('PIN', `${pin.slice(0, 3)} ${pin.slice(3)}\n`);
    await see('Total balance');
  });

  it('lets a forgotten PIN be replaced with the password', async () => {
    const customer = await makeCustomer();
    await openAs(customer);
    launch();
    await tap('Forgot your PIN?');
    await type('Password', customer.password);
    await tap('Continue');
    await enterPin('777777');
    await see(/one digit repeated/);
    await enterPin('902817');
    await enterPin('902817');
    await see('Total balance');
    launch();
    await enterPin('902817');
    await see('Total balance');
  });
});

describe('a cold start while offline', () => {
  it('shows the cached balances, when they are from, and no money action', async () => {
    const customer = await makeCustomer({ balances: { GBP: '321.09' } });
    await openAs(customer);
    await untilCached('321.09');
    await untilCached('exchange');

    setConnected(false);
    launch();
    await enterPin(customer.pin);
    await see('£321.09');
    await see(/Last updated \d\d:\d\d/);
    for (const name of ['Send', 'Exchange', 'Add money']) expect(await button(name)).toBeDisabled();
  });

  it('allows five wrong PINs in all, across restarts', async () => {
    await openAs(await makeCustomer());
    setConnected(false);
    for (const left of ['4 tries', '3 tries', '2 tries', '1 try']) {
      launch();
      await enterPin(WRONG);
      await see(`Wrong PIN. ${left} left.`);
    }
    await enterPin(WRONG);
    await see(/session is locked/);
    setConnected(true);
    await waitFor(async () => expect(await stored()).toMatch(/^\[\["florin\.device","\w+"]]$/));
  });
});

describe('biometrics', () => {
  it('unlock without the PIN once turned on', async () => {
    await withBiometrics();
    launch();
    await see('Total balance');
  });

  it('fall back to the PIN when declined, and can be tried again', async () => {
    await withBiometrics();
    device.biometrics = 'declined';
    launch();
    await button('Use biometrics');
    await waitFor(() => expect(screen.queryByLabelText('Loading')).toBeNull());
    expect(screen.queryByText('Total balance')).toBeNull();

    device.biometrics = 'recognised';
    await tap('Use biometrics');
    await see('Total balance');
  });

  it('turn off when a new finger is enrolled', async () => {
    const customer = await withBiometrics();
    device.biometrics = 'changed';
    launch();
    await see(/Biometrics no longer work/);
    await waitFor(() => expect(screen.queryByLabelText('Loading')).toBeNull());
    expect(network.calls).toContain('DELETE /me/device-key');
    await enterPin(customer.pin);
    await openTab('Profile');
    await screen.findByRole('switch', { name: BIOMETRICS, checked: false });
  });

  it('stay off if the user declines the prompt', async () => {
    const customer = await makeCustomer();
    await openAs(customer);
    device.biometrics = 'declined';
    await turnOnBiometrics(customer);
    await see(`${BIOMETRICS} is still off.`);
    expect(await stored()).not.toContain('device-key');
  });
});

it('shows nothing of one user to the next, even a reply that was in flight', async () => {
  const [first, second] = await Promise.all([
    makeCustomer({ balances: { GBP: '4321.98' } }),
    makeCustomer(),
  ]);
  await openAs(first);
  await untilCached('4321.98');

  let deliver!: (value?: unknown) => void;
  network.mishaps.set(/GET \/wallets/, new Promise(resolve => (deliver = resolve)));
  launch();
  await enterPin(first.pin);
  await see('£4,321.98');
  await signOut();
  network.mishaps.clear();

  await signIn(second);
  deliver();
  await untilCached(`florin.cache.${second.user.id}`);
  setConnected(false);
  await see('£0.00');
  expect(screen.queryByText(/4,321/)).toBeNull();
  expect(await stored()).not.toMatch(new RegExp(`4321\\.98|${first.user.id}`));
});
