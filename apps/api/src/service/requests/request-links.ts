import type { Context } from '#lib/context';
import { deriveKey, digest } from '#lib/secrets/crypto';
import { TOKEN_BYTES, hashTypedToken } from '#lib/secrets/link-tokens';
import { findLinkedRequest } from './requests.repository';

/** It is derived from the service's key, so a copy of the database opens no link. */
const deriveToken = ({ config }: Context, requestId: string) =>
  deriveKey(config.secretKey, `request link ${requestId}`).toString('hex', 0, TOKEN_BYTES);

export const hashLinkToken = (context: Context, requestId: string) =>
  digest(deriveToken(context, requestId));

export const buildLink = (context: Context, requestId: string) =>
  `${context.config.publicUrl}/ask/${deriveToken(context, requestId)}`;

/** The address at which the app opens a link's request. */
export const buildAppLink = (context: Context, requestId: string) =>
  `${context.config.publicUrl}/app/ask/${deriveToken(context, requestId)}`;

export async function findRequestByToken({ db }: Context, typed: string, viewerId?: string) {
  const tokenHash = hashTypedToken(typed);
  return tokenHash ? findLinkedRequest(db, tokenHash, viewerId ?? null) : undefined;
}
