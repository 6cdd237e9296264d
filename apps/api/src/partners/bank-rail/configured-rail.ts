import { normaliseBankDetails } from '@florin/banking';
import { isFiat, type FiatAsset } from '@florin/money';
import { Type } from '@sinclair/typebox';
import { readSettings } from '#lib/settings/config';
import { perContext } from '#lib/context';
import type { BankRail } from './bank-rail';
import { fileRail } from './file-rail';
import type { Debtor } from './pain-001';
import { findCountry, readPostalAddress } from './postal-address';
import { sandboxRail } from './sandbox-rail';

const SETTINGS = {
  BANK_OUTBOX_DIR: Type.String(),
  BANK_BIC: Type.String({ pattern: '^[A-Z0-9]{4}[A-Z]{2}[A-Z0-9]{2}([A-Z0-9]{3})?$' }),
  BANK_IBANS: Type.String(),
  OPERATOR_TOWN: Type.Optional(Type.String({ maxLength: 35 })),
  OPERATOR_COUNTRY: Type.Optional(Type.String({ pattern: '^[A-Z]{2}$' })),
};

/** Undefined on a live service whose operator has named no bank. */
export const configuredRail = perContext(({ config }): BankRail | undefined => {
  if (config.sandbox) return sandboxRail;
  if (!config.env.BANK_OUTBOX_DIR && !config.env.BANK_IBANS) return undefined;
  const settings = readSettings(SETTINGS, config.env);
  const text = config.operator.address;
  const country = settings.OPERATOR_COUNTRY ?? findCountry(text) ?? settings.BANK_BIC.slice(4, 6);
  const address = readPostalAddress({ text, country });
  return fileRail(settings.BANK_OUTBOX_DIR, {
    name: config.operator.name,
    address: { ...address, town: settings.OPERATOR_TOWN ?? address.town },
    bic: settings.BANK_BIC,
    ibans: readIbans(settings.BANK_IBANS),
  });
});

function readIbans(setting: string): Debtor['ibans'] {
  const pairs = setting.split(',').map((pair): [FiatAsset, string] => {
    const [currency = '', iban = ''] = pair.split('=').map(part => part.trim());
    const details = normaliseBankDetails({ iban }).unwrapOr(undefined);
    if (isFiat(currency) && details && 'iban' in details) return [currency, details.iban];
    throw new Error(`Check the settings: "${pair}" in BANK_IBANS is not CURRENCY=IBAN.`);
  });
  return Object.fromEntries(pairs);
}
