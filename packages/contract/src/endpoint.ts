import type { Static, TSchema } from '@sinclair/typebox';

/** Parts of the product that need a partner. Without it they are hidden and refused. */
export const FEATURES = ['crypto', 'exchange', 'card', 'lending', 'directDebits'] as const;
export type Feature = (typeof FEATURES)[number];

/** Who may call. `uk` is a verified resident of GB; `sandboxKey` is whoever holds that key. */
export type Access = 'public' | 'signedIn' | 'verified' | 'uk' | 'reviewer' | 'sandboxKey';

/** One route, as the API serves it, the app calls it and the reference describes it. */
export interface Endpoint {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  path: string;
  summary: string;
  /** `signedIn` unless given. */
  access?: Access;
  feature?: Feature;
  /** A money call, which carries an `Idempotency-Key`. */
  money?: true;
  /** Carries a `Confirmation`: the PIN, or a device key unless this says `pin`. */
  confirm?: true | 'pin';
  params?: TSchema;
  query?: TSchema;
  body?: TSchema;
  /** The JSON reply. With neither this nor `produces`, the reply is 204. */
  response?: TSchema;
  /** The media type of a body that is not JSON. */
  consumes?: string;
  /** The media types of a reply that is not JSON. */
  produces?: readonly string[];
}

export const endpoint = <const E extends Endpoint>(definition: E) => definition;

type Part = 'params' | 'query' | 'body' | 'response';

export type PartOf<E extends Endpoint, P extends Part> = E[P] extends TSchema
  ? Static<E[P]>
  : undefined;

export type ResponseOf<E extends Endpoint> = PartOf<E, 'response'>;
