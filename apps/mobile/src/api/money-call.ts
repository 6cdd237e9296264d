import { operationsApi, type Endpoint } from '@florin/contract';
import { onlineManager } from '@tanstack/react-query';
import { create } from 'zustand';
import { randomKey } from '@/platform/random';
import { lasting } from '@/platform/storage';
import { currentSession, resetWithSession } from '@/state/session.state';
import { call, request, type AnyInput } from './call';
import { Refusal, toRefusal } from './refusal';

/** The idempotency key of a money call whose outcome is unknown. No other starts while it is set. */
export const useUnconfirmedPayment = create<{ unconfirmedKey: string | null }>(() => ({
  unconfirmedKey: null,
}));

resetWithSession(() => useUnconfirmedPayment.setState({ unconfirmedKey: null }));

/** Stores one idempotency key for the signed-in user. It stays theirs if someone else signs in. */
function openKeyStore() {
  const session = currentSession();
  if (!session) throw new Refusal('cancelled');
  const name = `florin.operation.${session.user.id}`;
  const show = (unconfirmedKey: string | null) => {
    if (currentSession()?.token === session.token)
      useUnconfirmedPayment.setState({ unconfirmedKey });
  };
  return {
    show,
    read: () => lasting.getItem(name),
    write: (key: string) => lasting.setItem(name, key),
    async clear(key: string) {
      show(null);
      // A failure here must not hide the outcome. A key left behind is only asked about again.
      await lasting
        .getItem(name)
        .then(kept => (kept === key ? lasting.removeItem(name) : undefined))
        .catch(() => {});
    },
  };
}

/** Finds the key of a call that was still unconfirmed when the app last stopped. */
export async function restoreUnconfirmedKey() {
  const store = openKeyStore();
  const key = await store.read();
  if (key) store.show(key);
  return key;
}

/** Asks the API whether a call was done. If it was not, the API makes sure that it never is. */
export async function resolveMoneyCall(key: string) {
  const store = openKeyStore();
  try {
    const settled = await call(operationsApi.abandon, { params: { key } });
    await store.clear(key);
    return settled;
  } catch (cause) {
    store.show(key);
    throw new Refusal('unconfirmed', { cause });
  }
}

/** Sends a money call once. It succeeds, fails having done nothing, or is marked unconfirmed. */
export async function sendMoneyCall<T>(
  endpoint: Endpoint,
  input: AnyInput,
  confirmation?: string,
): Promise<T> {
  const store = openKeyStore();
  if (await restoreUnconfirmedKey()) throw new Refusal('unconfirmed');
  // Sending while offline would only leave the payment unconfirmed.
  if (!onlineManager.isOnline()) throw new Refusal('not_sent');
  const idempotencyKey = randomKey();
  await store.write(idempotencyKey);

  try {
    const result = await request<T>(endpoint, input, { idempotencyKey, confirmation });
    await store.clear(idempotencyKey);
    return result;
  } catch (error) {
    const refusal = toRefusal(error);
    // The session ended mid-call. The key stays for when this user is back.
    if (refusal.code === 'cancelled') throw refusal;
    if (refusal.isFinal) {
      await store.clear(idempotencyKey);
      throw refusal;
    }
  }

  const { outcome, result } = await resolveMoneyCall(idempotencyKey);
  if (outcome === 'abandoned') throw new Refusal('not_sent');
  return result as T;
}
