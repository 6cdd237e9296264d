import type { Chain, DepositAddress } from '@florin/contract';
import { blake2b } from '@noble/hashes/blake2.js';
import { ripemd160 } from '@noble/hashes/legacy.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { secp256k1 } from '@noble/curves/secp256k1.js';
import { bech32, bech32m, createBase58check } from '@scure/base';
import cashaddr from 'cashaddrjs';
import { fromThrowable } from 'neverthrow';
import { encodeAccountID, isValidClassicAddress } from 'ripple-address-codec';
import { publicKeyToAddress } from 'viem/accounts';
import { getAddress } from 'viem/utils';

type Network = DepositAddress['network'];

interface AddressFormat {
  encode(publicKey: Uint8Array, network: Network): string;
  /** May throw in place of answering no. */
  accepts(address: string, network: Network): boolean;
}

const hash160 = (publicKey: Uint8Array) => ripemd160(sha256(publicKey));

/** BIP-173 and BIP-350, later witness versions included. */
function isSegwit(address: string, expectedPrefix: string) {
  const original = bech32.decodeUnsafe(address);
  const { prefix, words } = original ?? bech32m.decode(address);
  const [version = 0, ...program] = words;
  const { length } = bech32.fromWords(program);
  const fitsVersion = original
    ? version === 0 && (length === 20 || length === 32)
    : version >= 1 && version <= 16 && length >= 2 && length <= 40;
  return prefix === expectedPrefix && fitsVersion;
}

function isLegacy(address: string, versions: number[]) {
  const [version = -1, ...hash] = createBase58check(sha256).decode(address);
  return versions.includes(version) && hash.length === 20;
}

const bitcoinLike = (
  networks: Record<Network, { prefix: string; versions: number[] }>,
): AddressFormat => ({
  encode: (publicKey, network) =>
    bech32.encode(networks[network].prefix, [0, ...bech32.toWords(hash160(publicKey))]),
  accepts(address, network) {
    const { prefix, versions } = networks[network];
    return address.toLowerCase().startsWith(`${prefix}1`)
      ? isSegwit(address, prefix)
      : isLegacy(address, versions);
  },
});

const ethereumLike: AddressFormat = {
  encode: publicKey => publicKeyToAddress(`0x${secp256k1.Point.fromBytes(publicKey).toHex(false)}`),
  accepts: address => getAddress(address) === address,
};

const CASH_PREFIX = { main: 'bitcoincash', test: 'bchtest' };

/** CIP-19 enterprise addresses: one payment key, and no stake. */
const CARDANO = {
  main: { prefix: 'addr', header: 0x61 },
  test: { prefix: 'addr_test', header: 0x60 },
};
const CARDANO_HASH_BYTES = 28;

const FORMATS: Record<Chain, AddressFormat> = {
  BTC: bitcoinLike({
    main: { prefix: 'bc', versions: [0x00, 0x05] },
    test: { prefix: 'tb', versions: [0x6f, 0xc4] },
  }),
  LTC: bitcoinLike({
    main: { prefix: 'ltc', versions: [0x30, 0x32, 0x05] },
    test: { prefix: 'tltc', versions: [0x6f, 0x3a, 0xc4] },
  }),
  BCH: {
    encode: (publicKey, network) =>
      cashaddr.encode(CASH_PREFIX[network], 'P2PKH', hash160(publicKey)),
    accepts: (address, network) =>
      cashaddr.decode(address).prefix.toLowerCase() === CASH_PREFIX[network],
  },
  ETH: ethereumLike,
  BNB: ethereumLike,
  XRP: { encode: publicKey => encodeAccountID(hash160(publicKey)), accepts: isValidClassicAddress },
  ADA: {
    encode(publicKey, network) {
      const { prefix, header } = CARDANO[network];
      const hash = blake2b(publicKey, { dkLen: CARDANO_HASH_BYTES });
      return bech32.encodeFromBytes(prefix, Uint8Array.of(header, ...hash));
    },
    accepts(address, network) {
      const { prefix, bytes } = bech32.decodeToBytes(address);
      const [header, ...hash] = bytes;
      const expected = CARDANO[network];
      return (
        prefix === expected.prefix &&
        header === expected.header &&
        hash.length === CARDANO_HASH_BYTES
      );
    },
  },
};

export const encodeAddress = (chain: Chain, publicKey: Uint8Array, network: Network) =>
  FORMATS[chain].encode(publicKey, network);

export const isValidAddress = (chain: Chain, address: string, network: Network) =>
  fromThrowable(FORMATS[chain].accepts)(address, network).unwrapOr(false);
