import { randomBytes } from 'node:crypto';
import { digest } from '#lib/secrets/crypto';

export const newRecoveryCode = () =>
  randomBytes(16)
    .toString('hex')
    .toUpperCase()
    .replace(/.{4}(?!$)/g, '$&-');

/** Ignores case and spacing, and reads O as 0 and I or L as 1, as people copy them down. */
export const hashRecoveryCode = (typed: string) =>
  digest(
    typed
      .toUpperCase()
      .replace(/O/g, '0')
      .replace(/[IL]/g, '1')
      .replace(/[^\dA-Z]/g, ''),
  );

/** A new code, and the columns of `credentials` that make it the user's only one. */
export function replaceRecoveryCode() {
  const recoveryCode = newRecoveryCode();
  const columns = { recoveryHash: hashRecoveryCode(recoveryCode), recoveryConfirmed: false };
  return { recoveryCode, columns };
}
