import { createHmac } from 'node:crypto';
import type { Context } from '#lib/context';

/**
 * A fast hash of the PIN, stored on a session once Argon2 has accepted the PIN. It is keyed by the
 * session's token, which the database does not hold, so a stolen database cannot be used to try
 * PINs against it.
 */
export const makePinVerifier = ({ config }: Context, { token }: { token: string }, pin: string) =>
  createHmac('sha256', config.sandbox ? token : token + config.secretKey)
    .update(pin)
    .digest('base64url');
