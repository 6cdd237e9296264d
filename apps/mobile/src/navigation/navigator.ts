import { CommonActions, createNavigationContainerRef, type Route } from '@react-navigation/native';
import type { AreaParams, RootParams } from './routes';

export const navigator = createNavigationContainerRef<RootParams>();

const showFirstTab = <State extends { routes: Partial<Route<string>>[] }>(tabs: State) => ({
  ...tabs,
  index: 0,
  history: [{ type: 'route', key: tabs.routes[0]?.key }],
});

/** Ends a flow on a screen, so that Back leads to Home and never to a Confirm button. */
export function finishOn<Name extends keyof AreaParams>(name: Name, params: AreaParams[Name]) {
  const state = navigator.isReady() && navigator.getRootState();
  if (!state) return;
  const { key, state: tabState } = state.routes.find(route => route.name === 'Tabs') ?? {};
  // The tabs return to Home. They keep their keys, or each would be built again.
  const tabs = { name: 'Tabs', key, state: tabState && showFirstTab(tabState) };
  // The stack keeps its key, so that a browser takes the flow's steps out of its history too.
  navigator.dispatch(CommonActions.reset({ ...state, index: 1, routes: [tabs, { name, params }] }));
}

/** The ledger transaction in a money call's reply. A call that moved nothing has none. */
export const findTransactionId = (result: unknown) =>
  (result as { transactionId?: string | null } | undefined)?.transactionId;

/** Opens the receipt of a money call, or returns to the tabs if it has none. */
export function openReceipt(result: unknown) {
  const transactionId = findTransactionId(result);
  if (transactionId) finishOn('Receipt', { transactionId });
  else if (navigator.isReady()) navigator.navigate('Tabs', undefined, { pop: true });
}
