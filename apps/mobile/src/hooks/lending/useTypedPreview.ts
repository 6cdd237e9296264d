import type { Endpoint } from '@florin/contract';
import type { Arguments, Input } from '@/api/call';
import { useApi } from '@/api/useApi';
import { useDebounced } from '@/hooks/useDebounced';

const FOLLOW_PRICES_MS = 15_000;

/**
 * Previews a form once typing pauses. `data` and `error` always belong to the current input,
 * so the user cannot confirm while looking at an earlier figure.
 */
export function useTypedPreview<E extends Endpoint>(endpoint: E, input: Input<E> | undefined) {
  const typed = JSON.stringify(input);
  const enabled = useDebounced(typed) === typed && input !== undefined;
  const options = { enabled, refetchInterval: FOLLOW_PRICES_MS };
  const query = useApi(endpoint, ...([input, options] as Arguments<E, typeof options>));
  return { ...query, data: query.error ? undefined : query.data };
}
