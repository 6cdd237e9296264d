import { Type, type Static } from '@sinclair/typebox';
import { endpoint } from './endpoint';
import { Amount, CryptoCode, Instant, nullable, oneOf } from './shapes';

export const TokenBacking = Type.Object({
  issued: { ...Amount, description: 'All FLN in being, held and pledged included' },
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
});
export type DepositAddress = Static<typeof DepositAddress>;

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
};
