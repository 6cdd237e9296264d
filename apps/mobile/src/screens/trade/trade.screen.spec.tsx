import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { navigator } from '@/navigation/navigator';
import {
  fetchBalance,
  button,
  callApi,
  enterPin,
  makeCustomer,
  openAs,
  see,
  setConnected,
  stored,
  tap,
  type,
} from '@/testing/app';
import { network } from '@/testing/network';

async function open(name: 'Exchange' | 'BuyWithCard' | 'Card', options = {}) {
  const ada = await makeCustomer({ balances: { GBP: '100' }, ...options });
  await openAs(ada);
  act(() => navigator.navigate(name));
  return ada;
}

const receipt = () => waitFor(() => expect(navigator.getCurrentRoute()?.name).toBe('Receipt'));
const choose = async (name: RegExp) => fireEvent.press(await screen.findByRole('radio', { name }));

/**
 * Moves the clock forward for good. Restoring it would stall the cache's throttle, and Jest with
 * it.
 */
function jump(clock: { now(): number }, ms: number) {
  const now = clock.now.bind(clock);
  clock.now = () => now() + ms;
}

describe('Exchange', () => {
  it('offers the most that fits with the fee, and exchanges it', async () => {
    const ada = await open('Exchange');
    await type('Amount', '100');
    await see(/insufficient funds including fee/);
    expect(await button('Get quote')).toBeDisabled();
    await tap('Use £99.01, the most that fits');
    await tap('Get quote');
    await see('£0.99');
    await tap('Confirm');
    await receipt();
    expect(await fetchBalance(ada)).toBe('0.00');
  });

  it("counts down by elapsed time, not by the phone's clock, then asks for a refresh", async () => {
    const ada = await open('Exchange');
    await type('Amount', '10');
    await tap('Get quote');
    await button('Confirm');
    jump(Date, 3_600_000);
    await see(/This rate holds for 2\d seconds/);

    jump(performance, 31_000);
    await see(/That quote has expired/);
    expect(screen.queryByRole('button', { name: 'Confirm' })).toBeNull();
    await tap('Refresh quote');
    await button('Confirm');
    expect(await fetchBalance(ada)).toBe('100.00');
  });

  it('cannot be confirmed offline, and happens once when its reply is lost', async () => {
    const ada = await open('Exchange');
    await type('Amount', '10');
    await tap('Get quote');
    await button('Confirm');
    setConnected(false);
    expect(await button('Confirm')).toBeDisabled();
    setConnected(true);
    network.mishaps.set(/POST \/exchanges/, 'replyLost');
    await tap('Confirm');
    await receipt();
    expect(await fetchBalance(ada)).toBe('89.90');
  });
});

describe('Buy with card', () => {
  it('shows a mistake beside its field, and never stores the number', async () => {
    const ada = await open('BuyWithCard');
    await see(/prepared to lose all the money you invest/);
    await type('Amount', '40');
    await type('Card number', '4242424242424242');
    await type('Expiry', '0120');
    await type('Security code', '123');
    await tap('Get quote');
    await see(/that have not passed/);
    await type('Expiry', `12${(new Date().getFullYear() + 1) % 100}`);
    await tap('Get quote');
    await see('£41.00');
    await tap('Confirm');
    await receipt();
    expect(Number(await fetchBalance(ada, 'BTC'))).toBeGreaterThan(0);
    expect(await stored()).not.toMatch(/(4242 ?){4}/);
  });

  it("leaves out the UK's warning elsewhere", async () => {
    await open('BuyWithCard', { country: 'FR' });
    await screen.findByLabelText('Card number');
    expect(screen.queryByText(/high-risk investment/)).toBeNull();
  });
});

describe('Card', () => {
  it('is requested, relinked and unfrozen with the PIN, and frozen without', async () => {
    const ada = await open('Card');
    const card = async () => (await callApi(ada, 'GET /card')).card;
    const freezeSwitch = () => screen.getByRole('switch', { name: 'Freeze card' });
    await tap('Request card');
    await enterPin(ada.pin);
    await see('Active');
    await screen.findByLabelText(`Card ending in ${(await card()).last4}`);

    await tap('Spends from: British pound');
    await choose(/Florin token/);
    await enterPin(ada.pin);
    await button('Spends from: Florin token');

    fireEvent.press(freezeSwitch());
    await see('Frozen');
    fireEvent.press(freezeSwitch());
    await enterPin(ada.pin);
    await see('Active');
    expect(await card()).toMatchObject({ status: 'active', linkedAsset: 'FLN' });
  });
});
