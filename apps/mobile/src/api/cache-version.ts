import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';
import { ENDPOINTS, isStoredOffline } from './endpoints';

const replyShapes = ENDPOINTS.map(({ endpoint }) => endpoint)
  .filter(isStoredOffline)
  .map(({ path, response }) => [path, response]);

/** A hash of the stored replies' schemas. When an upgrade changes one, the cache is dropped. */
export const CACHE_VERSION = bytesToHex(sha256(utf8ToBytes(JSON.stringify(replyShapes))));
