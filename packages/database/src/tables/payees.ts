import type { To } from '@florin/contract';

export interface PayeesTables {
  savedPayees: { id: string; userId: string; payeeKey: string; payee: To; payeeName: string };
}
