import type { Context } from '#lib/context';
import type { CardPayments } from './card-payments';
import { sandboxCardPayments } from './sandbox-card-payments';

/** Undefined on a live service, because Florin ships no live card payment partner. */
export const configuredCardPayments = (context: Context): CardPayments | undefined =>
  context.config.sandbox ? sandboxCardPayments(context) : undefined;
