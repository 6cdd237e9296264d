import { PIN_TRIES } from '@florin/contract';
import { pbkdf2Async } from '@noble/hashes/pbkdf2.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex } from '@noble/hashes/utils.js';
import { randomKey } from './random';
import { secrets } from './storage';

const NAME = 'florin.pin-hash';

interface Kept {
  salt: string;
  hash: string;
  attemptsLeft: number;
}

// No work factor saves a six-digit PIN from a search: the Keychain and the count protect it.
const hashOf = async (pin: string, salt: string) =>
  bytesToHex(await pbkdf2Async(sha256, pin, salt, { c: 1000 }));

const save = (kept: Kept) => secrets.setItem(NAME, JSON.stringify(kept));

/** The PIN's hash on the device. It opens the offline view and nothing else. */
export const offlinePin = {
  async keep(pin: string) {
    const salt = randomKey();
    await save({ salt, hash: await hashOf(pin, salt), attemptsLeft: PIN_TRIES });
  },

  async check(pin: string): Promise<'right' | 'unknown' | { attemptsLeft: number }> {
    const stored = await secrets.getItem(NAME);
    if (!stored) return 'unknown';
    const kept: Kept = JSON.parse(stored);
    if (kept.attemptsLeft <= 0) return { attemptsLeft: 0 };
    // The try is spent first, so closing the app mid-check does not win it back.
    const attemptsLeft = kept.attemptsLeft - 1;
    await save({ ...kept, attemptsLeft });
    if ((await hashOf(pin, kept.salt)) !== kept.hash) return { attemptsLeft };
    await save({ ...kept, attemptsLeft: PIN_TRIES });
    return 'right';
  },

  forget: () => secrets.removeItem(NAME),
};
