import { expect, it } from 'vitest';
import { isValidAddress } from '../apps/api/src/service/deposit-addresses/address-formats';
import { referenceRows } from './reference-file';

const NETWORKS = ['main', 'test'] as const;

it.each(referenceRows('address-vectors.csv'))(
  '$chain $address is valid: $valid',
  ({ chain, network, address, valid }: any) => {
    const acceptedOn = NETWORKS.filter(candidate => isValidAddress(chain, address, candidate));
    const sameOnEveryNetwork = chain === 'ETH' || chain === 'XRP';
    const expected = sameOnEveryNetwork ? NETWORKS : [network];
    expect(acceptedOn).toEqual(valid === 'yes' ? expected : []);
  },
);
