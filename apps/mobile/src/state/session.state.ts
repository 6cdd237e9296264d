import type { User } from '@florin/contract';
import { create } from 'zustand';
import { biometrics } from '@/platform/biometrics';
import { offlinePin } from '@/platform/offline-pin';
import { cache, secrets } from '@/platform/storage';

const SESSION = 'florin.session';

export const cacheNameOf = (userId: string) => `florin.cache.${userId}`;

export interface Session {
  token: string;
  user: User;
}

type Ending = 'signedOut' | 'expired' | 'wrongPins';

interface SessionState {
  restored: boolean;
  session: Session | null;
  locked: boolean;
  /** Shown once after sign-up or recovery, and never stored. */
  recoveryCode: string | null;
  /** Signed up just now, so onboarding comes next. */
  isNew: boolean;
  ending: Ending | null;
}

const SIGNED_OUT = { session: null, locked: true, recoveryCode: null, isNew: false, ending: null };

export const useSession = create<SessionState>(() => ({ ...SIGNED_OUT, restored: false }));

export const currentSession = () => useSession.getState().session;

/** The signed-in user. Only for what is drawn while there is one. */
export function useUser(): User {
  const user = useSession(state => state.session?.user);
  if (!user) throw new Error('useUser needs a session');
  return user;
}

export async function restoreSession() {
  // Android cannot decrypt the store after its keys are reset, which leaves the user signed out.
  const stored = await secrets.getItem(SESSION).catch(() => null);
  useSession.setState({
    restored: true,
    locked: true,
    session: stored ? JSON.parse(stored) : null,
  });
}

export async function beginSession(
  { token, user, recoveryCode }: Session & { recoveryCode?: string },
  { isNew = false } = {},
) {
  const session = { token, user };
  await secrets.setItem(SESSION, JSON.stringify(session));
  useSession.setState({
    session,
    locked: user.hasPin,
    recoveryCode: recoveryCode ?? null,
    isNew,
    ending: null,
  });
}

export function updateUser(changes: Partial<User>) {
  const before = currentSession();
  if (!before) return;
  const session = { ...before, user: { ...before.user, ...changes } };
  const stored = JSON.stringify(session);
  if (stored === JSON.stringify(before)) return;
  useSession.setState({ session });
  void secrets.setItem(SESSION, stored);
}

export const forgetRecoveryCode = () => useSession.setState({ recoveryCode: null });

export const setLocked = (locked: boolean) => useSession.setState({ locked });

/** Wipes all that the device holds of the user, except the key of an unconfirmed payment. */
export async function endSession(ending: Ending) {
  const session = currentSession();
  if (!session) return;
  useSession.setState({ ...SIGNED_OUT, ending });
  await Promise.allSettled([
    secrets.removeItem(SESSION),
    cache.removeItem(cacheNameOf(session.user.id)),
    offlinePin.forget(),
    biometrics.forget(),
  ]);
}

/** Puts a store back as it began whenever one session gives way to another. */
export function resetWithSession(reset: () => void) {
  useSession.subscribe((now, before) => {
    if (now.session?.token !== before.session?.token) reset();
  });
}
