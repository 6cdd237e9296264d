import { formatMoney } from '@florin/money';
import { htmlEscape } from 'escape-goat';
import { pageEnd, pageStart } from '#lib/documents/html';
import { PUBLIC_STYLE, renderFact, renderVerdict } from '#lib/documents/public-page';
import { formatDateTime, type Issuer } from '#lib/documents/wording';
import { shortName } from '#service/auth/users.service';
import type { Payment } from './receipts.repository';

// The same for every link, since chat apps keep a title long after the payment has changed.
const TITLE = 'Check a Florin payment';

/** A sender can type any name over their own account, so the account's last digits show too. */
function payeeNote({ recipientId, showsDetails, payee: { handle, accountNumber, iban } }: Payment) {
  if (recipientId) return `Verified Florin customer${showsDetails && handle ? ` @${handle}` : ''}`;
  return `Account ending ${(accountNumber ?? iban ?? '').slice(-4)}. The sender typed the name`;
}

export function renderPaymentPage(payment: Payment, issuer: Issuer, now: Date) {
  const { senderName, payeeName, showsDetails, reference, completedAt, createdAt, failedAt } =
    payment;
  const stands = payment.status === 'completed';
  const amount = formatMoney(payment.receivedAmount, payment.receivedAsset);
  return [
    pageStart(TITLE, issuer, PUBLIC_STYLE),
    stands
      ? renderVerdict(
          'completed',
          'Payment completed',
          'This comes from Florin’s own records, as they stand now.',
        )
      : renderVerdict(
          'void',
          'Payment returned',
          'The money came back to the sender. This is not proof of payment.',
        ),
    stands
      ? htmlEscape`<p class="amount">${amount}</p>`
      : htmlEscape`<p class="amount"><s>${amount}</s></p>`,
    '\n<dl>\n',
    renderFact('From', showsDetails ? senderName : shortName(senderName)),
    // A Florin payee's name is stored short. Anyone can pay them, and must not learn it that way.
    renderFact('To', payeeName, payeeNote(payment)),
    showsDetails && reference ? renderFact('Reference', reference) : '',
    renderFact(stands ? 'Paid' : 'Sent', formatDateTime(completedAt ?? createdAt)),
    failedAt ? renderFact('Returned', formatDateTime(failedAt)) : '',
    renderFact('Checked', formatDateTime(now)),
    '</dl>\n',
    htmlEscape`<aside>A screenshot of this page proves nothing. Open the link yourself, and check that your browser shows <strong>${new URL(issuer.publicUrl).host}</strong>.</aside>\n`,
    pageEnd(issuer),
  ].join('');
}

export const renderMissingPage = (issuer: Issuer) =>
  pageStart(TITLE, issuer, PUBLIC_STYLE) +
  renderVerdict(
    'void',
    'No payment to show',
    'This link is incomplete, or the sender has turned it off. It is not proof of payment: ask them for a new one.',
  ) +
  pageEnd(issuer);
