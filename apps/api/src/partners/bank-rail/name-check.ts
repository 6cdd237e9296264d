import type { Context } from '#lib/context';
import type { NameCheck, Payee } from './bank-rail';
import { configuredRail } from './configured-rail';

export const checkPayeeName = async (context: Context, payee: Payee): Promise<NameCheck> =>
  (await configuredRail(context)?.checkName(payee)) ?? { result: 'unavailable' };
