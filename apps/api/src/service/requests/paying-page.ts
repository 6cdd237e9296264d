import { formatIban, formatSortCode } from '@florin/banking';
import type { Asset } from '@florin/money';
import { htmlEscape } from 'escape-goat';
import type { Context } from '#lib/context';
import { pageEnd, pageStart } from '#lib/documents/html';
import { PUBLIC_STYLE, renderFact, renderVerdict } from '#lib/documents/public-page';
import { describeIssuer } from '#lib/documents/wording';
import { listPayInAccounts } from '#service/bank-accounts/bank-accounts.service';

// What the public pages of a request and of a handle share. They run no script.

const STYLE = `${PUBLIC_STYLE}
.asking { margin: 36px 0 16px }
h2 { margin: 28px 0 4px; font-size: 20px }
h2 + p { margin-bottom: 12px; color: var(--muted); font-size: 14px }
.bank bdi { -webkit-user-select: all; user-select: all }
.button { display: block; margin-top: 12px; padding: 15px; border-radius: 4px; font-weight: 700; text-align: center; text-decoration: none; color: var(--ground); background: var(--ink) }
.button:active { opacity: .7 }`;

/** Without any content, it is the page for a link that leads nowhere. */
export function renderPayingPage({ config }: Context, title: string, content?: string) {
  const issuer = describeIssuer(config);
  const shown =
    content ??
    renderVerdict('void', 'No request to show', 'This link is incomplete. Ask for a new one.');
  return {
    status: content ? 200 : 404,
    body: pageStart(title, issuer, STYLE) + shown + pageEnd(issuer),
  };
}

interface WaysToPay {
  asset: Asset;
  /** Undefined if the payer chooses it. */
  amount?: string;
  bankReference: string | null;
  appLink: string;
}

export const renderWaysToPay = (context: Context, ways: WaysToPay) =>
  renderBankDetails(context, ways) +
  htmlEscape`<h2>On Florin?</h2>\n<a class="button" href="${ways.appLink}">Pay with Florin</a>\n` +
  htmlEscape`<aside>Anyone can ask for money. Pay only if you know this person and expected this. Check that your browser shows <strong>${new URL(context.config.publicUrl).host}</strong>.</aside>\n`;

function renderBankDetails(context: Context, { asset, amount, bankReference }: WaysToPay) {
  const account = listPayInAccounts(context).find(({ currency }) => currency === asset);
  if (!account || !bankReference) return '';
  const { name, sortCode, accountNumber, iban } = account;
  const advice = amount
    ? 'Send the exact amount with this reference, and the request is marked paid when it arrives.'
    : `Send ${asset} with this reference, which is how it reaches them.`;
  return [
    '<h2>Pay from your bank</h2>\n',
    htmlEscape`<p>You need no Florin account. ${advice}</p>\n`,
    '<dl class="bank">\n',
    amount && renderFact('Amount', amount),
    renderFact('Reference', bankReference),
    renderFact('Account name', name, 'A business account'),
    sortCode && renderFact('Sort code', formatSortCode(sortCode)),
    accountNumber && renderFact('Account number', accountNumber),
    renderFact('IBAN', formatIban(iban)),
    '</dl>\n',
  ].join('');
}
