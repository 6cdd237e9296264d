import { hash, verify } from '@node-rs/argon2';
import { perContext, type Context } from '#lib/context';
import { deriveKey } from '#lib/secrets/crypto';

/**
 * A key from outside the database, so that a stolen copy is not enough to try all million PINs. The
 * sandbox uses none.
 */
const pepper = perContext(({ config }) =>
  config.sandbox ? {} : { secret: deriveKey(config.secretKey, 'pepper') },
);

// Keyboards differ in how they compose accents.
export const slowHash = (context: Context, secret: string) =>
  hash(secret.normalize('NFKC'), pepper(context));

export const matchesSlowHash = (context: Context, hashed: string, secret: string) =>
  verify(hashed, secret.normalize('NFKC'), pepper(context));
