import type { Context } from '#lib/context';
import type { CardIssuer } from './card-issuer';
import { sandboxCardIssuer } from './sandbox-card-issuer';

/** Undefined on a live service, because Florin ships no live card issuer. */
export const configuredCardIssuer = ({ config }: Context): CardIssuer | undefined =>
  config.sandbox ? sandboxCardIssuer : undefined;
