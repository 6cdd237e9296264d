import { operationsApi, type Endpoint } from '@florin/contract';
import { onlineManager } from '@tanstack/react-query';
import { create } from 'zustand';
import { randomKey } from '@/platform/random';
import { lasting } from '@/platform/storage';
import { currentSession, resetWithSession } from '@/state/session.state';
import { call, request, type AnyInput } from './call';
import { Refusal, toRefusal } from './refusal';

/** `unconfirmedKey` belongs to a call whose outcome is unknown. While it is set, none starts. */
export const useOperation = create<{ unconfirmedKey: string | null }>(() => ({
  unconfirmedKey: null,
}));

resetWithSession(() => useOperation.setState({ unconfirmedKey: null }));

/** The signed-in user's place for one key. It is bound to them, whoever signs in meanwhile. */
function keySlot() {
  const session = currentSession();
  if (!session) throw new Refusal('cancelled');
  const name = `florin.operation.${session.user.id}`;
  const show = (unconfirmedKey: string | null) => {
    if (currentSession()?.token === session.token) useOperation.setState({ unconfirmedKey });
  };
  return {
    show,
    read: () => lasting.getItem(name),
    write: (key: string) => lasting.setItem(name, key),
    async clear(key: string) {
      show(null);
      // A key that outlives its call is only asked about again, so this must not hide an outcome.
      await lasting
        .getItem(name)
        .then(kept => (kept === key ? lasting.removeItem(name) : undefined))
        .catch(() => {});
    },
  };
}

/** Finds the key of a call that an earlier run of the app never saw the end of. */
export async function recallUnconfirmed() {
  const slot = keySlot();
  const key = await slot.read();
  if (key) slot.show(key);
  return key;
}

/** Asks the API to settle a key: the call was done, or now it never can be. */
export async function settle(key: string) {
  const slot = keySlot();
  try {
    const settled = await call(operationsApi.abandon, { params: { key } });
    await slot.clear(key);
    return settled;
  } catch (cause) {
    slot.show(key);
    throw new Refusal('unconfirmed', { cause });
  }
}

/** Sends one money call, so that it ends done, surely not done, or marked as unconfirmed. */
export async function sendOnce<T>(
  endpoint: Endpoint,
  input: AnyInput,
  confirmation?: string,
): Promise<T> {
  const slot = keySlot();
  if (await recallUnconfirmed()) throw new Refusal('unconfirmed');
  // Sent now, it could only end unconfirmed.
  if (!onlineManager.isOnline()) throw new Refusal('not_sent');
  const idempotencyKey = randomKey();
  await slot.write(idempotencyKey);

  try {
    const result = await request<T>(endpoint, input, { idempotencyKey, confirmation });
    await slot.clear(idempotencyKey);
    return result;
  } catch (error) {
    const refusal = toRefusal(error);
    // The session ended mid-call. The key stays for when this user is back.
    if (refusal.code === 'cancelled') throw refusal;
    if (refusal.isFinal) {
      await slot.clear(idempotencyKey);
      throw refusal;
    }
  }

  const { outcome, result } = await settle(idempotencyKey);
  if (outcome === 'abandoned') throw new Refusal('not_sent');
  return result as T;
}
