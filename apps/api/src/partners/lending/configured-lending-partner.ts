import type { Context } from '#lib/context';
import type { LendingPartner } from './lending-partner';
import { sandboxLendingPartner } from './sandbox-lending-partner';

/** Undefined on a live service, because Florin ships no live lending partner. */
export const configuredLendingPartner = ({ config }: Context): LendingPartner | undefined =>
  config.sandbox ? sandboxLendingPartner : undefined;
