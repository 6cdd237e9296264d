import { buildPaymentLink } from '@florin/banking';
import { isAsset } from '@florin/money';
import { htmlEscape } from 'escape-goat';
import type { Context } from '#lib/context';
import { renderFact } from '#lib/documents/public-page';
import { findUser, shortName } from '#service/auth/users.service';
import { findReferences, matchReferences } from '#service/bank-accounts/personal-references';
import { renderPayingPage, renderWaysToPay } from './paying-page';

const TITLE = 'Pay someone on Florin';

/**
 * The page that a customer's own link opens. It needs their personal reference as well as their
 * handle, so nobody can find a customer's name or bank details by guessing handles.
 */
export async function renderHandlePage(
  context: Context,
  typed: string,
  { to, currency: asked = '' }: { to?: string; currency?: string },
) {
  const [bankReference] = findReferences(typed);
  const [[userId] = []] = await matchReferences(context.db, [bankReference ?? '']);
  const user = userId ? await findUser(context.db, userId) : undefined;
  if (!bankReference || !user?.legalName || user.handle !== to)
    return renderPayingPage(context, TITLE);

  const { handle, homeCurrency } = user;
  const name = shortName(user.legalName);
  const currency = isAsset(asked) ? asked : undefined;
  const appLink = buildPaymentLink(context.config.publicUrl, { handle, currency });
  const content = [
    htmlEscape`<h1 class="asking">Pay <bdi>${name}</bdi></h1>\n`,
    `<dl>\n${renderFact('To', `${name} (@${handle})`, 'Verified Florin customer')}</dl>\n`,
    renderWaysToPay(context, { asset: currency ?? homeCurrency, bankReference, appLink }),
  ];
  return renderPayingPage(context, TITLE, content.join(''));
}
