import { Type, type Static } from '@sinclair/typebox';
import { endpoint } from './endpoint';
import {
  Amount,
  CryptoCode,
  Instant,
  TransactionResult,
  NonBlankText,
  nullable,
  oneOf,
} from './shapes';

export const TokenBacking = Type.Object({
  issued: { ...Amount, description: 'All FLN in circulation, including what is held or pledged' },
  reserve: { ...Amount, description: 'The GBP set aside for it' },
  contract: nullable(
    Type.Object({
      chainId: Type.Integer(),
      address: Type.String(),
      supply: Amount,
      matchedAt: Instant,
    }),
  ),
});
export type TokenBacking = Static<typeof TokenBacking>;

export const Chain = oneOf(['BTC', 'BCH', 'LTC', 'ETH', 'BNB', 'XRP', 'ADA']);
export type Chain = Static<typeof Chain>;

export const DepositAddress = Type.Object({
  asset: CryptoCode,
  chain: Chain,
  network: oneOf(['main', 'test']),
  address: Type.String(),
  qualifiedAddress: Type.String({
    description: 'The address in a form that names its network: the one to show, copy and scan',
  }),
});
export type DepositAddress = Static<typeof DepositAddress>;

export const ChainDeposit = Type.Object({
  address: NonBlankText(200),
  asset: CryptoCode,
  amount: Amount,
  txid: { ...NonBlankText(128), description: 'The id of the transaction on its chain' },
});
export type ChainDeposit = Static<typeof ChainDeposit>;

export const tokenApi = {
  backing: endpoint({
    method: 'GET',
    path: '/token',
    feature: 'crypto',
    summary: 'The FLN issued, and the reserve behind it',
    response: TokenBacking,
  }),
};

export const depositAddressesApi = {
  get: endpoint({
    method: 'GET',
    path: '/deposit-addresses/:asset',
    access: 'verified',
    feature: 'crypto',
    summary: 'The deposit address of a crypto wallet, made on first request',
    params: Type.Object({ asset: CryptoCode }),
    response: DepositAddress,
  }),
  deposit: endpoint({
    method: 'POST',
    path: '/sandbox/chain-deposits',
    access: 'sandboxKey',
    summary: 'Play coins arrive at a deposit address, once for each txid',
    body: ChainDeposit,
    response: TransactionResult,
  }),
};
