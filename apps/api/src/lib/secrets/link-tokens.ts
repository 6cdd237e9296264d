import { digest } from './crypto';

export const TOKEN_BYTES = 16;

/** Hex, since chat apps cut a closing dash or underscore from a link. A full stop after it is ignored. */
const TOKEN = /^[\da-f]{32}(?!\w)/;

/** The hash under which a public link is stored, if the text begins with a link's token. */
export function hashTypedToken(typed: string) {
  const [token] = TOKEN.exec(typed.toLowerCase()) ?? [];
  return token && digest(token);
}
