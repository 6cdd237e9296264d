import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen, waitFor } from '@testing-library/react-native';
import { DeviceEventEmitter, BackHandler, Modal, Platform, Share, StyleSheet } from 'react-native';
import * as freshUser from '@/hooks/access/useFreshUser';
import * as rates from '@/locales/rates';
import { navigator } from '@/navigation/navigator';
import { useSession } from '@/state/session.state';
import {
  button,
  callApi,
  enterPin,
  launch,
  makeCustomer,
  openAs,
  see,
  setAppState,
  setConnected,
  stored,
  tap,
} from '@/testing/app';
import { device } from '@/testing/device';
import { storeAsFirstRelease } from '@/testing/first-release';
import { network } from '@/testing/network';
import { PALETTES } from '@/theme/palette';

const isLocked = () => useSession.getState().locked;
const openModals = () => screen.UNSAFE_queryAllByType(Modal).filter(modal => modal.props.visible);

const spies: jest.SpyInstance[] = [];
function spyOn(target: any, name: string) {
  spies.push(jest.spyOn(target, name));
  return spies.at(-1)!;
}
afterEach(() => spies.splice(0).forEach(spy => spy.mockRestore()));

describe('starting', () => {
  it('draws with the theme’s classes', async () => {
    launch();
    expect(await button('Sign in')).toHaveStyle({ minHeight: 52, flexDirection: 'row' });
    expect(screen.UNSAFE_root.findAll(node => node.props.role === 'main').at(-1)).toHaveStyle({
      backgroundColor: PALETTES.light.ground,
    });
  });

  it('opens signed in on what the first release stored, and draws none of its replies', async () => {
    const customer = await makeCustomer({ balances: { GBP: '321.09' } });
    await storeAsFirstRelease(customer);
    setConnected(false);
    launch();
    await enterPin('246813');
    await see('You’re offline');
    expect(screen.queryByText(/777\.77/)).toBeNull();
    setConnected(true);
    await see('£321.09');
  });

  it.each(['{"token":"abc","us', 'null', '{"token":"abc"}', '{"token":"abc","user":{}}'])(
    'opens signed out on the damaged session %s',
    async damaged => {
      device.keychain.set('florin.session', damaged).set('florin.pin-hash', '{}');
      launch();
      await button('Create account');
      expect(await stored()).toBe('[]');
    },
  );

  it('outlives a damaged cache and PIN hash', async () => {
    const customer = await makeCustomer({ balances: { GBP: '321.09' } });
    await storeAsFirstRelease(customer);
    device.keychain.set('florin.pin-hash', '{"salt');
    await AsyncStorage.setItem(`florin.cache.${customer.user.id}`, '{"clientSt');
    // The cache's library reports what it discards.
    for (const level of ['warn', 'error']) spyOn(console, level).mockImplementation();
    setConnected(false);
    launch();
    await enterPin(customer.pin);
    await see(/couldn’t reach Florin/);
    setConnected(true);
    await enterPin(customer.pin);
    await see('£321.09');
  });
});

it('stays locked if the user leaves while their PIN is being checked', async () => {
  const customer = await makeCustomer();
  await openAs(customer);
  setAppState('background');
  setAppState('active');
  let deliverReply = () => {};
  network.mishaps.set(/unlock$/, new Promise<void>(resolve => (deliverReply = resolve)));
  network.calls.length = 0;
  // Entering the PIN resolves only once the reply has come.
  void enterPin(customer.pin);
  await waitFor(() => expect(network.calls).toContain('POST /auth/unlock'));
  setAppState('background');
  deliverReply();
  await waitFor(() => expect(isLocked()).toBe(false));
  setAppState('active');
  expect(isLocked()).toBe(true);
});

describe('a render error', () => {
  const fail = () => {
    throw new Error('Cannot be drawn');
  };
  beforeEach(() => spyOn(console, 'error').mockImplementation());

  it('in a screen leaves the rest working', async () => {
    await openAs(await makeCustomer());
    const fault = spyOn(rates, 'showFeeRate').mockImplementation(fail);
    act(() => navigator.navigate('Fees'));
    await see('This screen couldn’t be shown');
    await button('Back');
    fault.mockRestore();
    await tap('Try again');
    await see('Free');
  });

  it('outside the screens restarts the app, locked', async () => {
    const customer = await makeCustomer();
    await openAs(customer);
    const fault = spyOn(freshUser, 'useFreshUser').mockImplementation(fail);
    setAppState('background');
    await button('Sign out');
    fault.mockRestore();
    setAppState('active');
    await tap('Try again');
    await enterPin(customer.pin);
    await see('Total balance');
  });
});

describe('leaving the app', () => {
  async function openReceiptLink() {
    const ada = await makeCustomer({ balances: { GBP: '100' } });
    const to = { handle: (await makeCustomer()).user.handle };
    await callApi(ada, 'POST /transfers', { to, amount: '5', currency: 'GBP', reference: 'Gas' });
    await openAs(ada);
    await tap(/Gas$/);
    await tap('Prove it');
    await tap('Make a link');
    await button('Share link');
    return ada;
  }

  if (Platform.OS === 'ios') {
    it('has no modal beneath a share sheet, and brings it back after the lock', async () => {
      const ada = await openReceiptLink();
      let close!: (result: object) => void;
      const modalsBeneath = new Promise(resolve =>
        spyOn(Share, 'share').mockImplementation(() => {
          resolve(openModals().length);
          return new Promise(done => (close = done));
        }),
      );
      await tap('Share link');
      expect(await modalsBeneath).toBe(0);

      act(() => useSession.setState({ locked: true }));
      close({ action: 'dismissedAction' });
      await enterPin(ada.pin);
      await button('Share link');
    });

    it('hides an open sheet from the app switcher', async () => {
      await openReceiptLink();
      const isHidden = () =>
        openModals()[0]!.findAll(node => StyleSheet.flatten(node.props.style)?.opacity === 0)
          .length > 0;
      expect(isHidden()).toBe(false);
      setAppState('inactive');
      expect(isHidden()).toBe(true);
      setAppState('active');
      expect(isHidden()).toBe(false);
    });
  } else {
    it('stays unlocked behind the chooser, and locks the next time', async () => {
      await openReceiptLink();
      const share = spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
      await tap('Share link');
      await waitFor(() => expect(share).toHaveBeenCalled());
      setAppState('background');
      setAppState('active');
      expect(isLocked()).toBe(false);

      await button('Share link');
      setAppState('background');
      expect(isLocked()).toBe(true);
    });

    it('lets Back move no screen behind the lock', async () => {
      const customer = await makeCustomer();
      const exit = spyOn(BackHandler, 'exitApp').mockImplementation();
      const pressBack = () => act(() => DeviceEventEmitter.emit('hardwareBackPress'));
      await openAs(customer);
      act(() => navigator.navigate('Fees'));
      setAppState('background');
      setAppState('active');
      pressBack();
      expect(exit).toHaveBeenCalledTimes(1);
      expect(navigator.getCurrentRoute()?.name).toBe('Fees');

      await enterPin(customer.pin);
      await see('Free');
      pressBack();
      await see('Total balance');
    });
  }
});
