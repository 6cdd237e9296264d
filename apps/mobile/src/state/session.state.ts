import type { User } from '@florin/contract';
import { create } from 'zustand';
import { biometrics } from '@/platform/biometrics';
import { offlinePin } from '@/platform/offline-pin';
import { cache, secrets } from '@/platform/storage';
import { parseStored } from '@/platform/stored-json';

const SESSION = 'florin.session';

export const buildCacheKey = (userId: string) => `florin.cache.${userId}`;

export interface Session {
  token: string;
  user: User;
  /** A selfie was sent to reset the PIN, so the lock screen shows how that stands. */
  awaitsPinReset?: boolean;
}

export type SessionEndReason = 'signedOut' | 'recovering' | 'expired' | 'wrongPins';

interface SessionState {
  restored: boolean;
  session: Session | null;
  locked: boolean;
  /** Shown once after sign-up or recovery, and never stored. */
  recoveryCode: string | null;
  /** The user has saved this code, and the API has yet to be told. */
  savedRecoveryCode: string | null;
  /** Signed up just now, so onboarding comes next. */
  isNew: boolean;
  ending: SessionEndReason | null;
}

const SIGNED_OUT = {
  session: null,
  locked: true,
  recoveryCode: null,
  savedRecoveryCode: null,
  isNew: false,
  ending: null,
};

export const useSession = create<SessionState>(() => ({ ...SIGNED_OUT, restored: false }));

export const currentSession = () => useSession.getState().session;

/** The signed-in user. It throws if nobody is signed in. */
export function useUser(): User {
  const user = useSession(state => state.session?.user);
  if (!user) throw new Error('useUser needs a session');
  return user;
}

/** Only what the app needs to start: the rest of the user is read again from the API. */
const canStartFrom = ({ token, user }: Partial<Session>) =>
  typeof user?.hasPin === 'boolean' &&
  [token, user.id, user.handle, user.homeCurrency].every(field => typeof field === 'string');

const forgetSecrets = () =>
  Promise.allSettled([secrets.removeItem(SESSION), offlinePin.forget(), biometrics.forget()]);

/** Removes the replies that the signed-in user has stored. They are read again when needed. */
export async function forgetCache(session = currentSession()) {
  if (session) await cache.removeItem(buildCacheKey(session.user.id)).catch(() => {});
}

export async function restoreSession() {
  // Android cannot decrypt the store after its keys are reset, which leaves the user signed out.
  const stored = await secrets.getItem(SESSION).catch(() => null);
  const session = stored ? parseStored(stored, canStartFrom) : null;
  if (stored && !session) await forgetSecrets();
  useSession.setState({ restored: true, locked: true, session });
}

export async function beginSession(
  { token, user, recoveryCode }: Session & { recoveryCode?: string },
  { isNew = false } = {},
) {
  const session = { token, user };
  await secrets.setItem(SESSION, JSON.stringify(session));
  useSession.setState({
    session,
    locked: true,
    recoveryCode: recoveryCode ?? null,
    isNew,
    ending: null,
  });
}

export function updateSession(changes: Partial<Omit<Session, 'token'>>) {
  const before = currentSession();
  if (!before) return;
  const session = { ...before, ...changes };
  const stored = JSON.stringify(session);
  if (stored === JSON.stringify(before)) return;
  useSession.setState({ session });
  void secrets.setItem(SESSION, stored);
}

export function updateUser(changes: Partial<User>) {
  const user = currentSession()?.user;
  if (user) updateSession({ user: { ...user, ...changes } });
}

export const showRecoveryCode = (recoveryCode: string) => useSession.setState({ recoveryCode });

export const markRecoveryCodeSaved = (savedRecoveryCode: string) =>
  useSession.setState({ recoveryCode: null, savedRecoveryCode });

export function setLocked(locked: boolean) {
  useSession.setState({ locked });
  if (!locked) updateSession({ awaitsPinReset: undefined });
}

/** Wipes all that the device holds of the user, except the key of an unconfirmed payment. */
export async function endSession(ending: SessionEndReason) {
  const session = currentSession();
  if (!session) return;
  useSession.setState({ ...SIGNED_OUT, ending });
  await Promise.all([forgetSecrets(), forgetCache(session)]);
}

/** Calls `reset` whenever a session begins or ends, so no state passes between users. */
export function resetWithSession(reset: () => void) {
  useSession.subscribe((now, before) => {
    if (now.session?.token !== before.session?.token) reset();
  });
}
