import type { NewCustomer } from '@florin/contract';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { randomUUID } from 'node:crypto';
import { AppState } from 'react-native';
import { http } from '@/api/call';
import { App } from '@/app';
import { useSession } from '@/state/session.state';
import { device, resetDevice } from './device';
import { adapter, exchange, network } from './network';
import { server } from './server';

http.defaults.adapter = adapter(config => http.getUri(config));

beforeEach(async () => {
  // Writes to the cache are throttled, so the last test's user could still store theirs.
  useSession.setState(useSession.getInitialState());
  resetDevice();
  setAppState('active');
  setConnected(true);
  network.calls.length = 0;
  network.mishaps.clear();
  await AsyncStorage.clear();
});

/** Calls the API as someone else would, apart from the app. */
export async function callApi(who: any, route: string, body?: object) {
  const [method, path] = route.split(' ');
  const headers = {
    'Sandbox-Key': server.sandboxKey,
    'Idempotency-Key': randomUUID(),
    ...(body && { 'Content-Type': 'application/json' }),
    ...(who && { Authorization: `Bearer ${who.token}`, Confirmation: `pin ${who.pin}` }),
  };
  const { status, data } = await exchange(method, server.url + path, headers, JSON.stringify(body));
  if (status >= 300) throw new Error(`${route} answered ${status}: ${data}`);
  return data && JSON.parse(data);
}

export const makeCustomer = (options: NewCustomer = {}) =>
  callApi(null, 'POST /sandbox/customers', options);

export const fetchBalance = async (who: any, asset = 'GBP') =>
  (await callApi(who, 'GET /wallets')).items.find((wallet: any) => wallet.asset === asset).balance;

export const button = (name: string | RegExp) => screen.findByRole('button', { name });

export async function tap(name: string | RegExp) {
  // A `getBy` that fails prints the whole tree, which is too slow to do at every poll.
  fireEvent.press(await screen.findByRole('button', { name, disabled: false }));
}

export const see = async (words: string | RegExp) => (await screen.findAllByText(words))[0];

export const type = async (label: string, text: string) =>
  fireEvent.changeText(await screen.findByLabelText(label), text);

export async function enterPin(pin: string) {
  await waitFor(() => expect(screen.queryByLabelText('PIN')?.props.value).toBe(''));
  await type('PIN', pin);
}

let running: ReturnType<typeof render> | undefined;
afterEach(() => {
  running = undefined;
});

/** Starts the app afresh, with only what the device has stored. */
export function launch() {
  if (running) running.unmount();
  useSession.setState(useSession.getInitialState());
  running = render(<App />);
}

export async function signIn({ email, password, pin }: any) {
  await tap('Sign in');
  await type('Email', email);
  await type('Password', password);
  fireEvent(screen.getByLabelText('Password'), 'submitEditing');
  await enterPin(pin);
  await see('Total balance');
}

export async function openAs(customer: any) {
  launch();
  await signIn(customer);
}

export async function openTab(name: string) {
  fireEvent.press(await screen.findByLabelText(name));
}

export async function signOut() {
  await openTab('Profile');
  await tap('Sign out');
  await see('Sign out?');
  fireEvent.press(screen.getAllByRole('button', { name: 'Sign out' }).at(-1)!);
  await button('Create account');
}

export function setConnected(isConnected: boolean) {
  device.connected = isConnected;
  act(() => device.connectionWatchers.forEach(watcher => watcher({ isConnected })));
}

export function setAppState(state: 'active' | 'inactive' | 'background') {
  AppState.currentState = state;
  act(() => [...device.appStateWatchers].forEach(watcher => watcher(state)));
}

/** All that the app has written to the device, as text. */
export async function stored() {
  const plain = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  return JSON.stringify([...plain, ...device.keychain]);
}
