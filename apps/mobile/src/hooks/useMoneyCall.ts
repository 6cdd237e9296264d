import type { Endpoint, EndpointResponse } from '@florin/contract';
import { useQueryClient } from '@tanstack/react-query';
import { useRef, useState } from 'react';
import type { Input } from '@/api/call';
import { useWithdrawOnLeaving, withConfirmation } from '@/api/confirmation';
import { sendMoneyCall } from '@/api/money-call';
import { listChangedTopics, refreshTopics } from '@/api/refresh';
import { toRefusal, type Refusal } from '@/api/refusal';
import { findTransactionId, openReceipt } from '@/navigation/navigator';
import { haptics } from '@/platform/haptics';
import { DOUBLE_TAP_MS } from '@/state/double-tap.state';

interface Options<E extends Endpoint> {
  /** Opens the receipt, unless given. */
  onDone?: (result: EndpointResponse<E>) => void;
  onRefused?: (refusal: Refusal) => void;
}

export interface MoneyCallState {
  isPending: boolean;
  error: Refusal | null;
  reset?: () => void;
}

/** Makes a money call: asks for the PIN, sends it once, opens the receipt and refreshes balances. */
export function useMoneyCall<E extends Endpoint & { money: true }>(
  endpoint: E,
  options: Options<E> = {},
) {
  const client = useQueryClient();
  const [state, setState] = useState<MoneyCallState>({ isPending: false, error: null });
  // A ref, because state would update too late to stop a double tap.
  const sending = useRef(false);
  useWithdrawOnLeaving(() => sending.current);

  /** `summary` is shown on the PIN sheet: "Send £40.00 to Ada". */
  async function send(input: Input<E>, summary?: string) {
    if (sending.current) return;
    sending.current = true;
    setState({ isPending: true, error: null });

    const outcome = await withConfirmation(
      endpoint,
      confirmation => sendMoneyCall<EndpointResponse<E>>(endpoint, input, confirmation),
      summary,
    ).then(
      result => ({ result }),
      error => ({ refusal: toRefusal(error) }),
    );

    if ('result' in outcome) {
      haptics.success();
      // A call that needs no PIN can finish between the two halves of a double tap.
      const pause = new Promise(resolve => setTimeout(resolve, DOUBLE_TAP_MS));
      // A receipt is read and drawn before the screens that it covers.
      const showsReceipt = !options.onDone && findTransactionId(outcome.result);
      refreshTopics(client, listChangedTopics(endpoint), showsReceipt ? pause : undefined);
      (options.onDone ?? openReceipt)(outcome.result);
      await pause;
    }
    const refusal = 'refusal' in outcome ? outcome.refusal : null;
    // `UnconfirmedCallout` reports an unconfirmed payment, so it is not an error here.
    const error = refusal?.code === 'cancelled' || refusal?.code === 'unconfirmed' ? null : refusal;
    sending.current = false;
    setState({ isPending: false, error });
    if (error) {
      haptics.failure();
      options.onRefused?.(error);
    }
  }

  return { ...state, send, reset: () => setState(now => ({ ...now, error: null })) };
}
