import type { Chain, DepositAddress } from '@florin/contract';
import { blake2b } from '@noble/hashes/blake2.js';
import { ripemd160 } from '@noble/hashes/legacy.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { secp256k1 } from '@noble/curves/secp256k1.js';
import { bech32, bech32m, createBase58check } from '@scure/base';
import cashaddr from 'cashaddrjs';
import { fromThrowable } from 'neverthrow';
import {
  classicAddressToXAddress,
  encodeAccountID,
  isValidClassicAddress,
  isValidXAddress,
  xAddressToClassicAddress,
} from 'ripple-address-codec';
import { publicKeyToAddress } from 'viem/accounts';
import { getAddress, isAddress } from 'viem/utils';

type Network = DepositAddress['network'];

interface AddressFormat {
  encode(publicKey: Uint8Array, network: Network): string;
  /** For an invalid address it may return false or throw. */
  accepts(address: string, network: Network): boolean;
  /** Adds the network to an address, on a chain whose addresses look the same on every network. */
  qualify?(address: string, network: Network): string;
  /** Gives the plain address, in the case that it is stored in. May throw or give null. */
  normalise(text: string, network: Network): string | null;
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
  normalise(text, network) {
    const address = text.replace(/^(bitcoin|litecoin):/i, '');
    const lower = address.toLowerCase();
    return lower.startsWith(`${networks[network].prefix}1`) ? lower : address;
  },
});

/** Qualified as an EIP-681 link, which carries the chain's id. */
const ethereumLike = (chainIds: Record<Network, number>): AddressFormat => ({
  encode: publicKey => publicKeyToAddress(`0x${secp256k1.Point.fromBytes(publicKey).toHex(false)}`),
  accepts: address => getAddress(address) === address,
  qualify: (address, network) => `ethereum:${address}@${chainIds[network]}`,
  normalise(text, network) {
    const address = text
      .replace(/^ethereum:/i, '')
      .replace(new RegExp(`@${chainIds[network]}$`), '');
    return isAddress(address) ? getAddress(address) : null;
  },
});

/** Qualified as an XLS-5 X-address, which starts with T on a test network. */
const xrp: AddressFormat = {
  encode: publicKey => encodeAccountID(hash160(publicKey)),
  accepts: isValidClassicAddress,
  qualify: (address, network) => classicAddressToXAddress(address, false, network === 'test'),
  normalise(text, network) {
    if (!isValidXAddress(text)) return text;
    const { classicAddress, test } = xAddressToClassicAddress(text);
    return test === (network === 'test') ? classicAddress : null;
  },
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
    normalise: (text, network) =>
      (text.includes(':') ? text : `${CASH_PREFIX[network]}:${text}`).toLowerCase(),
  },
  // The test networks are Sepolia and the BNB Smart Chain testnet.
  ETH: ethereumLike({ main: 1, test: 11_155_111 }),
  BNB: ethereumLike({ main: 56, test: 97 }),
  XRP: xrp,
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
    normalise: text => text.toLowerCase(),
  },
};

export const encodeAddress = (chain: Chain, publicKey: Uint8Array, network: Network) =>
  FORMATS[chain].encode(publicKey, network);

export const isValidAddress = (chain: Chain, address: string, network: Network) =>
  fromThrowable(FORMATS[chain].accepts)(address, network).unwrapOr(false);

/** An address in the form that names its network, so that a wallet on another one refuses it. */
export const qualifyAddress = (chain: Chain, address: string, network: Network) =>
  FORMATS[chain].qualify?.(address, network) ?? address;

/** The stored form of an address as people copy it, or null if it is not one of this network's. */
export function readAddress(chain: Chain, text: string, network: Network) {
  const address = fromThrowable(FORMATS[chain].normalise)(text.trim(), network).unwrapOr(null);
  return address && isValidAddress(chain, address, network) ? address : null;
}
