import type { Asset } from '@florin/money';

export type RequestsParams = {
  Requests: undefined;
  NewRequest: { handle?: string; asset?: Asset } | undefined;
  Request: { id: string };
  RequestLink: { token: string };
  /** A receipt gives all three. `amount` is a plain decimal. */
  NewSplit: { asset?: Asset; amount?: string; reference?: string } | undefined;
  Split: { id: string };
  Person: { handle: string };
  BlockedPeople: undefined;
};
