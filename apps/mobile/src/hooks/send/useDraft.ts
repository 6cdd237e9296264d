import { toMinor } from '@florin/money';
import { useEffect } from 'react';
import { create } from 'zustand';
import { useWallet } from '@/hooks/useWallets';
import type { SendFlow } from '@/navigation/params/send';
import {
  createDraft,
  reduceDraft,
  selectCurrency,
  selectPayment,
  type DraftAction,
  type DraftState,
} from './draft';

/** Drafts by the key of the route that began each. A second payment can begin over the first. */
const useDrafts = create<Record<string, DraftState | undefined>>(() => ({}));

/** The draft that the steps of a payment share, so that going back loses nothing. */
export function useDraft({ routeKey, currency, schedule }: SendFlow) {
  const state = useDrafts(drafts => drafts[routeKey]) ?? createDraft(currency, schedule);
  const wallet = useWallet(selectCurrency(state));
  const balance = wallet && toMinor(wallet.balance, wallet.asset);

  /** Applies an action, and returns the payment that results. */
  function dispatch(action: DraftAction) {
    const next = reduceDraft(
      useDrafts.getState()[routeKey] ?? createDraft(currency, schedule),
      action,
    );
    useDrafts.setState({ [routeKey]: next });
    return selectPayment(next, balance);
  }

  return { ...selectPayment(state, balance), recipient: state.recipient, balance, dispatch };
}

export type Draft = ReturnType<typeof useDraft>;

/** A draft lasts as long as the screen that began it. */
export const useDraftLifetime = (routeKey: string) =>
  useEffect(
    () => () => useDrafts.setState(({ [routeKey]: _ended, ...others }) => others, true),
    [routeKey],
  );
