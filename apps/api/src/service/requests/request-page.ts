import { formatMoney } from '@florin/money';
import { htmlEscape } from 'escape-goat';
import type { Context } from '#lib/context';
import { renderFact, renderVerdict } from '#lib/documents/public-page';
import { shortName } from '#service/auth/users.service';
import { renderPayingPage, renderWaysToPay } from './paying-page';
import { buildAppLink, findRequestByToken } from './request-links';
import { listOtherAmounts } from './request-view';
import type { StoredRequest } from './requests.repository';

// The same for every link, since chat apps keep a title long after the request has changed.
const TITLE = 'A request for money on Florin';

/** The page that a request's link opens, for anyone who has the link. */
export async function renderRequestPage(context: Context, token: string) {
  const request = await findRequestByToken(context, token);
  const content =
    request && (request.status === 'open' ? renderOpen(context, request) : renderClosed(request));
  return renderPayingPage(context, TITLE, content);
}

const renderFacts = ({ askerLegalName, askerHandle, reference }: StoredRequest) =>
  [
    '<dl>\n',
    renderFact(
      'From',
      `${shortName(askerLegalName)} (@${askerHandle})`,
      'Verified Florin customer',
    ),
    reference && renderFact('For', reference, 'In their own words'),
    '</dl>\n',
  ].join('');

const renderClosed = (request: StoredRequest) =>
  request.status === 'paid'
    ? renderVerdict('completed', 'Request paid', 'There is nothing more to pay.') +
      htmlEscape`<p class="amount">${formatMoney(request.amount, request.asset)}</p>\n` +
      renderFacts(request)
    : renderVerdict('void', 'Request cancelled', 'There is nothing to pay.');

function renderOpen(context: Context, request: StoredRequest) {
  const { id, asset, askerLegalName, bankReference } = request;
  const amount = formatMoney(request.amount, asset);

  const arrived = listOtherAmounts(request).map(other => formatMoney(other.amount, other.asset));
  return [
    htmlEscape`<h1 class="asking"><bdi>${shortName(askerLegalName)}</bdi> asks for ${amount}</h1>\n`,
    renderFacts(request),
    arrived.length > 0
      ? htmlEscape`<aside>They have received ${arrived.join(' and ')} with this reference. That is not the amount asked for, so the request is still open. Talk to them before you pay again.</aside>\n`
      : '',
    renderWaysToPay(context, { asset, amount, bankReference, appLink: buildAppLink(context, id) }),
  ].join('');
}
