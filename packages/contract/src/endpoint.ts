import type { Static, TSchema } from '@sinclair/typebox';

/** Parts of the product that need a partner. Without it they are hidden and refused. */
export const FEATURES = ['crypto', 'exchange', 'card', 'lending', 'directDebits'] as const;
export type Feature = (typeof FEATURES)[number];

/** Who may call. `uk` is a verified resident of GB; `sandboxKey` is whoever holds that key. */
export type Access = 'public' | 'signedIn' | 'verified' | 'uk' | 'reviewer' | 'sandboxKey';

/** The kinds of slow work. Each has its own queue, so that one kind cannot delay another. */
export type WorkKind = 'upload' | 'import' | 'export' | 'search' | 'hash' | 'plan';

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
  /** A preview, check or quote. Asking twice does no harm, so it takes no `Idempotency-Key`. */
  repeatable?: true;
  /** The reply holds a secret, so it is never stored to be given again. */
  secretReply?: true;
  /** Carries a `Confirmation`: the PIN, or a device key unless this says `pin`. */
  confirm?: true | 'pin';
  /**
   * Its kind of slow work. Unless given, a form is an `upload` and any other file an `import`.
   * `search` applies to a call that has a `q`, and `hash` to a password or PIN outside a money call.
   */
  work?: WorkKind;
  /** Open to a session that has not passed the PIN, and so to anyone who has the password. */
  beforePin?: true;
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

/** A signed-in change that moves no money. It may carry an `Idempotency-Key`. */
export const takesWriteKey = ({ method, access, money, repeatable, produces }: Endpoint) =>
  method !== 'GET' &&
  access !== 'public' &&
  access !== 'sandboxKey' &&
  !money &&
  !repeatable &&
  !produces;

type Part = 'params' | 'query' | 'body' | 'response';

export type EndpointPart<E extends Endpoint, P extends Part> = E[P] extends TSchema
  ? Static<E[P]>
  : undefined;

export type EndpointResponse<E extends Endpoint> = EndpointPart<E, 'response'>;
