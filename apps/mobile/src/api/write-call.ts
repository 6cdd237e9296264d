import { operationsApi, takesWriteKey, type Endpoint } from '@florin/contract';
import { onlineManager } from '@tanstack/react-query';
import { create } from 'zustand';
import { randomKey } from '@/platform/random';
import { currentSession, resetWithSession } from '@/state/session.state';
import { call, request, type AnyInput } from './call';
import { withConfirmation } from './confirmation';
import { Refusal, toRefusal } from './refusal';

const ASK_AGAIN_MS = 2000;
/** Well inside the week for which the API remembers a write. */
const GIVE_UP_MS = 86_400_000;

/** The keys of the writes whose reply was lost, while the API has yet to say how they ended. */
export const useUnconfirmedWrites = create<{ keys: string[] }>(() => ({ keys: [] }));

resetWithSession(() => useUnconfirmedWrites.setState({ keys: [] }));

function setUnconfirmed(key: string, isUnconfirmed: boolean) {
  const others = useUnconfirmedWrites.getState().keys.filter(other => other !== key);
  useUnconfirmedWrites.setState({ keys: isUnconfirmed ? [...others, key] : others });
}

/** Asks the API until it says that the write was done, or that it was abandoned for good. */
async function resolveWrite(endpoint: Endpoint, key: string, onUnconfirmed: () => void) {
  const token = currentSession()?.token;
  const giveUpAt = Date.now() + GIVE_UP_MS;
  while (Date.now() < giveUpAt) {
    if (currentSession()?.token !== token) throw new Refusal('cancelled');
    const answer = await call(operationsApi.abandonWrite, { params: { key } }).catch(() => null);
    if (answer?.outcome === 'abandoned') throw new Refusal('not_saved');
    if (answer?.outcome === 'unknown') break;
    if (answer?.outcome === 'done') {
      if (endpoint.response && answer.result === undefined) throw new Refusal('reply_lost');
      return answer.result;
    }
    setUnconfirmed(key, true);
    onUnconfirmed();
    await new Promise(resolve => setTimeout(resolve, ASK_AGAIN_MS));
  }
  throw new Refusal('outcome_unknown');
}

interface WriteOptions {
  /** Shown on the PIN sheet, when the endpoint needs one. */
  summary?: string;
  onUnconfirmed: () => void;
}

/** Sends a write that moves no money. If the reply is lost, it asks the API and never resends. */
export async function sendWrite<T>(
  endpoint: Endpoint,
  input: AnyInput,
  { summary, onUnconfirmed }: WriteOptions,
): Promise<T> {
  const idempotencyKey = randomKey();
  let wasSent = false;
  function attempt(confirmation?: string) {
    wasSent = onlineManager.isOnline();
    if (!wasSent) return Promise.reject(new Refusal('no_answer'));
    return request<T>(endpoint, input, { idempotencyKey, confirmation });
  }

  try {
    return await withConfirmation(endpoint, attempt, summary);
  } catch (error) {
    const { isFinal, code } = toRefusal(error);
    if (!wasSent || isFinal || code === 'cancelled' || !takesWriteKey(endpoint)) throw error;
  }
  return resolveWrite(endpoint, idempotencyKey, onUnconfirmed).finally(() =>
    setUnconfirmed(idempotencyKey, false),
  ) as Promise<T>;
}
