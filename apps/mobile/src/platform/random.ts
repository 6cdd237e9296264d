import { bytesToHex } from '@noble/hashes/utils.js';
import { getRandomValues } from 'expo-crypto';

/** 128 random bits. `randomUUID` would throw in a browser over plain http. */
export const randomKey = () => bytesToHex(getRandomValues(new Uint8Array(16)));
