import type { Endpoint, EndpointResponse } from '@florin/contract';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useCallback, useEffect, useRef, useState } from 'react';
import { i18n } from '@/locales';
import { notify } from '@/state/notice.state';
import type { Input } from './call';
import { useWithdrawOnLeaving } from './confirmation';
import { listChangedTopics, refreshTopics } from './refresh';
import type { Refusal } from './refusal';
import { sendWrite } from './write-call';

interface Options<E extends Endpoint> {
  /** The call changes nothing, although its endpoint can, so nothing is refreshed after it. */
  dryRun?: boolean;
  /** For the PIN sheet, when the endpoint needs one. */
  summary?: string;
  onSuccess?: (result: EndpointResponse<E>, input: Input<E>) => void;
  /** A refusal is shown as a notice by default. With `inline`, the screen shows `error` itself. */
  onError?: 'inline' | ((refusal: Refusal) => void);
}

/** A file counts by its size, since writing out megabytes of it as JSON would freeze the screen. */
const buildFingerprint = (input: unknown) =>
  JSON.stringify(input, (_, value: unknown) =>
    value instanceof Uint8Array ? value.length : value,
  );

/**
 * Makes a change that moves no money; money goes through `useMoneyCall`. If the reply is lost, the
 * change stays pending with `isUnconfirmed` set until the API says whether it was saved.
 */
export function useApiMutation<E extends Endpoint>(endpoint: E, options: Options<E> = {}) {
  const client = useQueryClient();
  const { dryRun, summary, onSuccess, onError } = options;
  const [isUnconfirmed, setUnconfirmed] = useState(false);
  // A ref, because state would update too late to stop a double tap.
  const inFlight = useRef(new Set<string>());
  const wasLost = useRef(false);
  const isMounted = useRef(true);
  useEffect(() => {
    isMounted.current = true;
    return () => void (isMounted.current = false);
  }, []);
  useWithdrawOnLeaving(() => endpoint.confirm !== undefined && inFlight.current.size > 0);
  // If the user has left by the time a lost reply is resolved, a notice replaces the handlers.
  const endedElsewhere = () => wasLost.current && !isMounted.current;

  function onUnconfirmed() {
    wasLost.current = true;
    setUnconfirmed(true);
  }

  const mutation = useMutation<EndpointResponse<E>, Refusal, Input<E>>({
    mutationFn: input => sendWrite(endpoint, input, { summary, onUnconfirmed }),
    onSuccess(result, input) {
      if (endedElsewhere()) notify({ message: i18n.t('unconfirmed.saved'), tone: 'success' });
      else onSuccess?.(result, input);
    },
    onError(refusal) {
      if (refusal.code === 'cancelled') return;
      if (!onError || endedElsewhere()) notify({ message: refusal.message, tone: 'error' });
      else if (onError !== 'inline') onError(refusal);
    },
    onSettled(_result, _refusal, input) {
      inFlight.current.delete(buildFingerprint(input));
      wasLost.current = false;
      setUnconfirmed(false);
      if (!dryRun) refreshTopics(client, listChangedTopics(endpoint));
    },
  });

  const start = mutation.mutate;
  const mutate: typeof start = useCallback(
    (...call) => {
      const fingerprint = buildFingerprint(call[0]);
      if (!endpoint.repeatable && !dryRun && inFlight.current.has(fingerprint)) return;
      inFlight.current.add(fingerprint);
      start(...call);
    },
    [dryRun, endpoint, start],
  );

  const error = mutation.error?.code === 'cancelled' ? null : mutation.error;
  return { ...mutation, mutate, error, isUnconfirmed };
}
