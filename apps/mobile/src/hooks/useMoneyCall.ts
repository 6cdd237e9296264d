import type { Endpoint, ResponseOf } from '@florin/contract';
import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';
import type { Input } from '@/api/call';
import { sendOnce } from '@/api/money-call';
import { refreshAll } from '@/api/refresh';
import { toRefusal, type Refusal } from '@/api/refusal';
import { openReceiptOf } from '@/navigation/navigator';
import { haptics } from '@/platform/haptics';
import { withConfirmation, withdrawConfirmation } from '@/state/confirmation.state';
import { DOUBLE_TAP_MS } from './useSteadied';

interface Options<E extends Endpoint> {
  /** Opens the receipt, unless given. */
  onDone?: (result: ResponseOf<E>) => void;
  onRefused?: (refusal: Refusal) => void;
}

export interface MoneyCallState {
  isPending: boolean;
  error: Refusal | null;
}

/** Carries every money call: PIN or biometrics, a stored key, a lost reply, fresh balances. */
export function useMoneyCall<E extends Endpoint & { money: true }>(
  endpoint: E,
  options: Options<E> = {},
) {
  const client = useQueryClient();
  const [state, setState] = useState<MoneyCallState>({ isPending: false, error: null });
  // State would change too late to stop the second of two quick taps.
  const sending = useRef(false);
  // A browser's Back leaves the screen from under the PIN sheet, and with it what was to be paid.
  useEffect(
    () => () => {
      if (sending.current) withdrawConfirmation();
    },
    [],
  );

  /** `summary` heads the PIN sheet: "Send £40.00 to Ada". */
  async function send(input: Input<E>, summary?: string) {
    if (sending.current) return;
    sending.current = true;
    setState({ isPending: true, error: null });

    const outcome = await withConfirmation(
      endpoint,
      confirmation => sendOnce<ResponseOf<E>>(endpoint, input, confirmation),
      summary,
    ).then(
      result => ({ result }),
      error => ({ refusal: toRefusal(error) }),
    );

    if ('result' in outcome) {
      haptics.success();
      (options.onDone ?? openReceiptOf)(outcome.result);
      refreshAll(client);
      // A call that needs no PIN can be over before the second tap of a pair lands.
      await new Promise(resolve => setTimeout(resolve, DOUBLE_TAP_MS));
    }
    const refusal = 'refusal' in outcome ? outcome.refusal : null;
    // The app as a whole shows an unconfirmed payment, until it is settled.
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
