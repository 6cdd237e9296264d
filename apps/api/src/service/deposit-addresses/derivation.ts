import { createHmac } from 'node:crypto';
import type { Chain, DepositAddress } from '@florin/contract';
import { ed25519 } from '@noble/curves/ed25519.js';
import { bytesToNumberLE, numberToBytesLE } from '@noble/curves/utils.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { bech32 } from '@scure/base';
import { HDKey } from '@scure/bip32';
import { encodeAddress, isValidAddress } from './address-formats';

/** The branch under an account key on which wallets look for incoming payments. */
const RECEIVING = 0;

/** BIP32-Ed25519 public derivation. A key is a 32-byte point, then a 32-byte chain code. */
function cardanoChild(parent: Uint8Array, index: number) {
  const point = parent.subarray(0, 32);
  const tagged = (tag: number) =>
    createHmac('sha512', parent.subarray(32))
      .update(Uint8Array.of(tag, ...point, ...numberToBytesLE(index, 4)))
      .digest();
  const offset = ed25519.Point.BASE.multiply(8n * bytesToNumberLE(tagged(2).subarray(0, 28)));
  const child = ed25519.Point.fromBytes(point).add(offset);
  return Uint8Array.of(...child.toBytes(), ...tagged(3).subarray(32));
}

function publicKeyAt(chain: Chain, accountKey: string, index: number) {
  if (chain === 'ADA') {
    const account = bech32.fromWords(bech32.decode(accountKey, false).words);
    return [RECEIVING, index].reduce(cardanoChild, account).subarray(0, 32);
  }
  return HDKey.fromExtendedKey(accountKey).deriveChild(RECEIVING).deriveChild(index).publicKey;
}

/** The address at `0/index` under an account's public key: an xpub, or Cardano's acct_xvk. */
export function deriveAddress(
  { chain, network }: Pick<DepositAddress, 'chain' | 'network'>,
  accountKey: string,
  index: number,
) {
  const publicKey = publicKeyAt(chain, accountKey, index);
  const address = publicKey && encodeAddress(chain, publicKey, network);
  // Coins sent to a malformed address are lost, so every address is validated before use.
  if (!address || !isValidAddress(chain, address, network)) {
    throw new Error(`The ${chain} deposit key gave no valid address`);
  }
  return address;
}

/** An account's public key made from a 32-byte seed, for a sandbox that has been given none. */
export function accountKeyFromSeed(chain: Chain, seed: Uint8Array) {
  if (chain !== 'ADA') return HDKey.fromMasterSeed(seed).publicExtendedKey;
  const key = [...ed25519.getPublicKey(seed), ...sha256(seed)];
  return bech32.encode('acct_xvk', bech32.toWords(Uint8Array.from(key)), false);
}
