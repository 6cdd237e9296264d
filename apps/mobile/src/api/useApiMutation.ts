import type { Endpoint, ResponseOf } from '@florin/contract';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { withConfirmation } from '@/state/confirmation.state';
import { notify } from '@/state/notice.state';
import { request, type Input } from './call';
import type { Refusal } from './refusal';
import { keyOf } from './useApi';

interface Options<E extends Endpoint> {
  /** The endpoints to read again afterwards. Everything on screen, unless given. */
  refreshes?: Endpoint[];
  /** For the PIN sheet, when the endpoint needs one. */
  summary?: string;
  onSuccess?: (result: ResponseOf<E>, input: Input<E>) => void;
  /** A refusal drops as a notice, unless this is a function or `inline`: then show `error`. */
  onError?: 'inline' | ((refusal: Refusal) => void);
}

/** A change that moves no money. Money goes through `useMoneyCall`. */
export function useApiMutation<E extends Endpoint>(endpoint: E, options: Options<E> = {}) {
  const client = useQueryClient();
  const { refreshes, summary, onSuccess, onError } = options;

  const mutation = useMutation<ResponseOf<E>, Refusal, Input<E>>({
    mutationFn: input =>
      withConfirmation(
        endpoint,
        confirmation => request<ResponseOf<E>>(endpoint, input, { confirmation }),
        summary,
      ),
    onSuccess,
    onError(refusal) {
      if (refusal.code === 'cancelled' || onError === 'inline') return;
      if (onError) onError(refusal);
      else notify({ message: refusal.message, tone: 'error' });
    },
    onSettled() {
      for (const queryKey of refreshes?.map(read => keyOf(read)) ?? [[]]) {
        void client.invalidateQueries({ queryKey });
      }
    },
  });
  return { ...mutation, error: mutation.error?.code === 'cancelled' ? null : mutation.error };
}
