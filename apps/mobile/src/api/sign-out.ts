import { authApi } from '@florin/contract';
import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';
import { onlineManager } from '@tanstack/react-query';
import { deviceStorage } from '@/platform/device-storage';
import { currentSession, endSession, type SessionEndReason } from '@/state/session.state';
import { http } from './call';

const NAME = 'florin.sessions-to-end';
const TIMEOUT_MS = 15_000;
const RETRY_MS = 30_000;

const readHashes = async () => (await deviceStorage.getItem(NAME))?.split(' ') ?? [];

let lastChange: Promise<unknown> = Promise.resolve();

/** Changes run one at a time, or removing one hash could overwrite the addition of another. */
function changeHashes(change: (hashes: string[]) => string[]) {
  const changed = lastChange.then(async () => {
    const hashes = change(await readHashes());
    await (hashes.length > 0
      ? deviceStorage.setItem(NAME, hashes.join(' '))
      : deviceStorage.removeItem(NAME));
  });
  lastChange = changed.catch(() => {});
  return changed;
}

/** Asks the API to end a session, and returns whether it has ended. */
async function revokeSession(tokenHash: string) {
  const { method, path: url } = authApi.signOutByHash;
  const request = http.request({ method, url, data: { tokenHash }, timeout: TIMEOUT_MS });
  return (await request.catch(() => null))?.status === 204;
}

async function revokeStoredSessions() {
  for (const hash of await readHashes()) {
    if (onlineManager.isOnline() && (await revokeSession(hash)))
      await changeHashes(hashes => hashes.filter(other => other !== hash));
  }
}

const tryRevokingSessions = () => void revokeStoredSessions().catch(() => {});

/**
 * Signing out cannot wait for a connection, so the token's hash is kept until the API has ended the
 * session. It can do nothing else, so unlike the token it may outlive a browser's tab.
 */
export async function signOut(ending: SessionEndReason) {
  const token = currentSession()?.token;
  if (!token) return;
  const hash = bytesToHex(sha256(utf8ToBytes(token)));
  await changeHashes(hashes => [...hashes, hash]).catch(() => void revokeSession(hash));
  await endSession(ending);
  tryRevokingSessions();
}

/** Tells the API of sign-outs that it missed: now, on reconnecting, and from time to time. */
export function finishSignOuts() {
  tryRevokingSessions();
  const timer = setInterval(tryRevokingSessions, RETRY_MS);
  const unsubscribe = onlineManager.subscribe(tryRevokingSessions);
  return () => {
    clearInterval(timer);
    unsubscribe();
  };
}
