import { hash, verify } from '@node-rs/argon2';
import { perContext, type Context } from '#lib/context';
import { deriveKey } from '#lib/secrets';

/** A stolen database must not be enough to try a million PINs. Play money needs no such key. */
const pepper = perContext(({ config }) =>
  config.sandbox ? {} : { secret: deriveKey(config.secretKey, 'pepper') },
);

// Keyboards differ in how they compose accents.
export const slowHash = (context: Context, secret: string) =>
  hash(secret.normalize('NFKC'), pepper(context));

export const matchesSlowHash = (context: Context, hashed: string, secret: string) =>
  verify(hashed, secret.normalize('NFKC'), pepper(context));
