import {
  RAIL_LIMITS,
  findForeignBank,
  normaliseRecipient,
  selectDefaultRail,
} from '@florin/banking';
import type { To, ToFields } from '@florin/contract';
import { formatMoney } from '@florin/money';
import { ok } from 'neverthrow';
import type { Context } from '#lib/context';
import { refuse, type Outcome } from '#lib/refusal';
import { configuredRail } from '#partners/bank-rail/configured-rail';
import { findIssuedAccounts } from '#service/bank-accounts/bank-accounts.service';
import type { Money } from '#service/ledger/legs';
import { screenName } from '#service/sanctions/sanctions.service';

const wrongAccount = (detail: string) => refuse('invalid_recipient', detail, { field: 'to' });

/**
 * Checks that the bank can pay this money to this account, and that neither its holder nor `payer`
 * is on the sanctions list. Call it outside any transaction.
 */
export async function checkDestination(
  context: Context,
  to: ToFields,
  { asset, amount }: Money,
  payer = '',
): Promise<Outcome<To>> {
  const read = normaliseRecipient(to);
  if (read.isErr()) return wrongAccount(read.error.message);
  const account = read.value;
  if ('handle' in account) return wrongAccount('Give bank details, not a handle.');
  if (!configuredRail(context)?.carries(asset))
    return refuse('feature_unavailable', `This service cannot send ${asset} to a bank.`);
  // A GB IBAN may be a payer's or the operator's account in another currency.
  const only = 'sortCode' in account ? 'GBP' : (findForeignBank(account)?.currency ?? asset);
  if (asset !== only) return wrongAccount(`That account takes only ${only}.`);
  const { largestPayment } = RAIL_LIMITS[selectDefaultRail(account, asset)];
  if (largestPayment && amount > largestPayment)
    return wrongAccount(`One payment there can be up to ${formatMoney(largestPayment, asset)}.`);
  const [issued] = await findIssuedAccounts(context.db, [account]);
  if (issued) return wrongAccount("That is a Florin customer's account.");
  for (const name of [account.name, payer].filter(Boolean)) {
    if (await screenName(context, name))
      return refuse('wrong_state', `${name} matches the sanctions list, so cannot be paid.`);
  }
  return ok(account);
}
