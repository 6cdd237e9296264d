import { PIN_TRIES } from '@florin/contract';
import { pbkdf2Async } from '@noble/hashes/pbkdf2.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex } from '@noble/hashes/utils.js';
import { randomKey } from './random';
import { secrets } from './storage';
import { parseStored } from './stored-json';

const NAME = 'florin.pin-hash';

interface StoredPin {
  salt: string;
  hash: string;
  attemptsLeft: number;
}

// No hash is slow enough to protect six digits. The Keychain and the limit on tries do that.
const hashPin = async (pin: string, salt: string) =>
  bytesToHex(await pbkdf2Async(sha256, pin, salt, { c: 1000 }));

const isStoredPin = ({ salt, hash, attemptsLeft }: Partial<StoredPin>) =>
  typeof salt === 'string' && typeof hash === 'string' && Number.isInteger(attemptsLeft);

const save = (record: StoredPin) => secrets.setItem(NAME, JSON.stringify(record));

/** The PIN's hash on the device. It opens the offline view and nothing else. */
export const offlinePin = {
  async keep(pin: string) {
    const salt = randomKey();
    await save({ salt, hash: await hashPin(pin, salt), attemptsLeft: PIN_TRIES });
  },

  async check(pin: string): Promise<'right' | 'unknown' | { attemptsLeft: number }> {
    const stored = await secrets.getItem(NAME);
    const record = stored && parseStored(stored, isStoredPin);
    if (!record) return 'unknown';
    if (record.attemptsLeft <= 0) return { attemptsLeft: 0 };
    // Count the try first, so that closing the app mid-check does not give it back.
    const attemptsLeft = record.attemptsLeft - 1;
    await save({ ...record, attemptsLeft });
    if ((await hashPin(pin, record.salt)) !== record.hash) return { attemptsLeft };
    await save({ ...record, attemptsLeft: PIN_TRIES });
    return 'right';
  },

  forget: () => secrets.removeItem(NAME),
};
