import { formatMoney } from '@florin/money';
import { htmlEscape } from 'escape-goat';
import { pageEnd, pageStart } from '#lib/documents/html';
import { showMoment, type Issuer } from '#lib/documents/wording';
import { shortName } from '#service/auth/users.service';
import type { Payment } from './receipts.repository';

// The same for every link, since chat apps keep a title long after the payment has changed.
const TITLE = 'Check a Florin payment';

const STYLE = `
@media (prefers-color-scheme: dark) {
  :root {
    color-scheme: dark; --ink: #FFF; --ground: #000; --muted: #A09EA8; --chip: #1A1A1C; --rule: #2A2A2E;
    --positive: #45D34B; --positiveTint: #0A230C; --negative: #FF6B6B; --negativeTint: #2E0D0F;
    --warning: #F2B93B; --warningTint: #2A1F06;
  }
}
body { max-width: 430px }
.verdict { margin: 36px 0 24px; --tone: var(--negative); --tint: var(--negativeTint) }
.verdict.completed { --tone: var(--positive); --tint: var(--positiveTint) }
.verdict svg { display: block; margin-bottom: 16px; padding: 14px; border-radius: 50%; color: var(--tone); background: var(--tint) }
h1 { margin-bottom: 8px; font-size: 32px }
.verdict p { color: var(--muted) }
.amount { margin-bottom: 12px; font-size: min(40px, 10vw); font-weight: 700; letter-spacing: -.025em }
s { color: var(--muted) }
dl div { display: flex; justify-content: space-between; align-items: baseline; gap: 16px; padding: 13px 0; border-top: 1px solid var(--rule) }
dt { flex: none }
dd { font-size: 14px; font-weight: 700; text-align: right }
aside { margin-top: 20px; padding: 14px; border-radius: 4px; font-size: 14px; background: var(--chip) }`;

const ICONS = { completed: 'M5 12.5l4.5 4.5L19 7.5', void: 'M6.5 6.5l11 11m0-11l-11 11' };

const verdict = (look: keyof typeof ICONS, heading: string, detail: string) => htmlEscape`\
<section class="verdict ${look}">
<svg width="56" height="56" viewBox="0 0 24 24" aria-hidden="true"><path d="${ICONS[look]}" fill="none" stroke="currentColor" stroke-width="2.5" stroke-linecap="round" stroke-linejoin="round"/></svg>
<h1>${heading}</h1>
<p>${detail}</p>
</section>
`;

const fact = (label: string, value: string, note = '') =>
  htmlEscape`<div><dt>${label}</dt><dd><bdi>${value}</bdi><small>${note}</small></dd></div>\n`;

/** A sender can type any name over their own account, so the account's last digits show too. */
function payeeNote({ recipientId, payee: { accountNumber, iban } }: Payment) {
  if (recipientId) return 'Verified Florin customer';
  return `Account ending ${(accountNumber ?? iban ?? '').slice(-4)}. The sender typed the name`;
}

export function paymentPage(payment: Payment, issuer: Issuer, now: Date) {
  const { senderName, payeeName, completedAt, createdAt, failedAt } = payment;
  const stands = payment.status === 'completed';
  const amount = formatMoney(payment.receivedAmount, payment.receivedAsset);
  return [
    pageStart(TITLE, issuer, STYLE),
    stands
      ? verdict(
          'completed',
          'Payment completed',
          'This comes from Florin’s own records, as they stand now.',
        )
      : verdict(
          'void',
          'Payment returned',
          'The money came back to the sender. This is not proof of payment.',
        ),
    stands
      ? htmlEscape`<p class="amount">${amount}</p>`
      : htmlEscape`<p class="amount"><s>${amount}</s></p>`,
    '\n<dl>\n',
    fact('From', shortName(senderName)),
    fact('To', shortName(payeeName), payeeNote(payment)),
    fact(stands ? 'Paid' : 'Sent', showMoment(completedAt ?? createdAt)),
    failedAt ? fact('Returned', showMoment(failedAt)) : '',
    fact('Checked', showMoment(now)),
    '</dl>\n',
    htmlEscape`<aside>A screenshot of this page proves nothing. Open the link yourself, and check that your browser shows <strong>${new URL(issuer.publicUrl).host}</strong>.</aside>\n`,
    pageEnd(issuer),
  ].join('');
}

export const missingPage = (issuer: Issuer) =>
  pageStart(TITLE, issuer, STYLE) +
  verdict(
    'void',
    'No payment to show',
    'This link is incomplete, or the sender has turned it off. It is not proof of payment: ask them for a new one.',
  ) +
  pageEnd(issuer);
