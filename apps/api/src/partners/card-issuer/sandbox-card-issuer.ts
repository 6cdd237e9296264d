import { hash } from 'node:crypto';
import type { CardIssuer } from './card-issuer';

export const sandboxCardIssuer: CardIssuer = {
  async issue(key) {
    const number = hash('sha256', key, 'buffer').readUInt32BE();
    return { issuerRef: `sandbox-${key}`, last4: String(number % 10_000).padStart(4, '0') };
  },
};
