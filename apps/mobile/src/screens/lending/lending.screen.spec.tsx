import { act, waitFor } from '@testing-library/react-native';
import { navigator } from '@/navigation/navigator';
import {
  fetchBalance,
  button,
  enterPin,
  makeCustomer,
  openAs,
  see,
  setConnected,
  tap,
  type,
} from '@/testing/app';

/** FLN is always worth a pound, so the figures do not depend on prices. */
async function askToBorrow(amount: string) {
  const ada = await makeCustomer({ balances: { FLN: '1000' } });
  await openAs(ada);
  act(() => navigator.navigate('Borrow'));
  await type('Collateral to lock', '1000');
  await type('Amount to borrow', amount);
  return ada;
}

it('refuses a loan above 50% of the collateral, and any loan offline', async () => {
  await askToBorrow('600');
  await see(/The maximum loan-to-value is 50%/);
  expect(await button('Borrow £600.00')).toBeDisabled();

  await type('Amount to borrow', '500');
  await waitFor(async () => expect(await button('Borrow £500.00')).toBeEnabled());
  setConnected(false);
  expect(await button('Borrow £500.00')).toBeDisabled();
});

it('borrows, then repays and frees the collateral', async () => {
  const ada = await askToBorrow('400');
  await see('40%');
  await tap('Borrow £400.00');
  await enterPin(ada.pin);
  await see('Left to repay');
  expect([await fetchBalance(ada), await fetchBalance(ada, 'FLN')]).toEqual([
    '400.00',
    '0.00000000',
  ]);

  await tap('Repay');
  await tap('Repay £400.00');
  await waitFor(() => expect(navigator.getCurrentRoute()?.name).toBe('Receipt'));
  expect([await fetchBalance(ada), await fetchBalance(ada, 'FLN')]).toEqual([
    '0.00',
    '1000.00000000',
  ]);
});

it('takes an application from someone with no income', async () => {
  const ada = await makeCustomer({ balances: { GBP: '100' } });
  await openAs(ada);
  act(() => navigator.navigate('Apply'));
  await type('Amount', '5000');
  await type('Yearly income', '0');
  await type('Purpose', 'A new roof');
  await tap('Submit application');
  await enterPin(ada.pin);
  await waitFor(() => expect(navigator.getCurrentRoute()?.name).toBe('Loan'));
  await see('A new roof');
});
