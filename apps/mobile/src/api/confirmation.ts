import type { Endpoint } from '@florin/contract';
import { useEffect, useRef } from 'react';
import {
  cancelConfirmation,
  useConfirmation,
  withdrawConfirmation,
  type ConfirmationRequest,
} from '@/state/confirmation.state';
import { Refusal, toRefusal } from './refusal';

/** Runs `attempt`, first asking for the PIN or biometrics if the endpoint needs them. */
export function withConfirmation<T>(
  { confirm }: Endpoint,
  attempt: (confirmation?: string) => Promise<T>,
  summary?: string,
): Promise<T> {
  if (!confirm) return attempt();
  cancelConfirmation();
  return new Promise<T>((resolve, reject) => {
    const close = () =>
      useConfirmation.setState(now => (now.request === request ? { request: null } : now));
    const request: ConfirmationRequest = {
      summary,
      pinOnly: confirm === 'pin',
      isSent: false,
      async submit(confirmation) {
        // The biometric prompt can finish after the request was withdrawn.
        if (useConfirmation.getState().request !== request) return;
        request.isSent = true;
        try {
          resolve(await attempt(confirmation));
        } catch (error) {
          request.isSent = false;
          const { code } = toRefusal(error);
          if (code === 'wrong_pin' || code === 'confirmation_required') throw error;
          reject(error);
        }
        close();
      },
      cancel() {
        close();
        reject(new Refusal('cancelled'));
      },
    };
    useConfirmation.setState({ request });
  });
}

/** A browser's Back can leave a screen while its PIN sheet is open. The sheet then closes too. */
export function useWithdrawOnLeaving(isCallUnderWay: () => boolean) {
  const check = useRef(isCallUnderWay);
  useEffect(
    () => () => {
      if (check.current()) withdrawConfirmation();
    },
    [],
  );
}
