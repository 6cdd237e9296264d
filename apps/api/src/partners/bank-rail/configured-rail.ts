import { normaliseBankDetails } from '@florin/banking';
import { isFiat } from '@florin/money';
import { Type } from '@sinclair/typebox';
import { readSettings } from '#lib/config';
import { perContext } from '#lib/context';
import type { BankRail } from './bank-rail';
import { fileRail } from './file-rail';
import type { Debtor } from './pain-001';
import { sandboxRail } from './sandbox-rail';

const SETTINGS = {
  BANK_OUTBOX_DIR: Type.String(),
  BANK_BIC: Type.String({ pattern: '^[A-Z0-9]{4}[A-Z]{2}[A-Z0-9]{2}([A-Z0-9]{3})?$' }),
  BANK_IBANS: Type.String(),
};

/** Undefined on a live service whose operator has named no bank. */
export const configuredRail = perContext(({ config }): BankRail | undefined => {
  if (config.sandbox) return sandboxRail;
  if (!config.env.BANK_OUTBOX_DIR && !config.env.BANK_IBANS) return undefined;
  const settings = readSettings(SETTINGS, config.env);
  return fileRail(settings.BANK_OUTBOX_DIR, {
    name: config.operator.name,
    bic: settings.BANK_BIC,
    ibans: readIbans(settings.BANK_IBANS),
  });
});

function readIbans(setting: string): Debtor['ibans'] {
  const pairs = setting.split(',').map(pair => {
    const [currency = '', iban = ''] = pair.split('=').map(part => part.trim());
    const details = normaliseBankDetails({ iban }).unwrapOr(undefined);
    if (isFiat(currency) && details && 'iban' in details) return [currency, details.iban];
    throw new Error(`Check the settings: "${pair}" in BANK_IBANS is not CURRENCY=IBAN.`);
  });
  return Object.fromEntries(pairs);
}
