import { walletsApi } from '@florin/contract';
import { toMinor } from '@florin/money';
import { useEffect, useRef } from 'react';
import { useApi } from '@/api/useApi';
import type { MoneyCallState } from './useMoneyCall';

/** Clears a refusal that may no longer hold, because `terms` changed or more money arrived. */
export function useStaleRefusal({ error, reset }: MoneyCallState, terms: unknown) {
  const isShort = error?.code === 'insufficient_funds';
  const wallets = useApi(walletsApi.list, {}, { enabled: isShort }).data?.items;
  const asked = JSON.stringify(terms);
  const last = useRef({ asked, wallets });

  useEffect(() => {
    const before = last.current;
    last.current = { asked, wallets };
    const hasMoreMoney = () =>
      wallets?.some(({ asset, balance }) => {
        const earlier = before.wallets?.find(wallet => wallet.asset === asset);
        return earlier && toMinor(balance, asset) > toMinor(earlier.balance, asset);
      });
    if (error && (asked !== before.asked || (isShort && hasMoreMoney()))) reset?.();
  }, [asked, error, isShort, reset, wallets]);
}
