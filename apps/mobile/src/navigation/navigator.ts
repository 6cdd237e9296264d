import { createNavigationContainerRef } from '@react-navigation/native';
import type { AreaParams, RootParams } from './routes';

export const navigator = createNavigationContainerRef<RootParams>();

/** Ends a flow on a screen, so that Back leads to the tabs and never to a Confirm button. */
export function finishOn<Name extends keyof AreaParams>(name: Name, params: AreaParams[Name]) {
  if (!navigator.isReady()) return;
  const tabs = navigator.getRootState()?.routes.find(route => route.name === 'Tabs');
  navigator.reset({
    index: 1,
    routes: [
      { name: 'Tabs', key: tabs?.key },
      { name, params },
    ],
  });
}

/** Shows how a money call ended. One that moved nothing has no receipt, and returns to the tabs. */
export function openReceiptOf(result: unknown) {
  const { transactionId }: { transactionId?: string | null } = Object(result);
  if (transactionId) finishOn('Receipt', { transactionId });
  else if (navigator.isReady()) navigator.navigate('Tabs', undefined, { pop: true });
}
