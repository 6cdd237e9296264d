import { OUTCOME_NAMES, type Receipt, type TimelineStep } from '@florin/contract';
import { abs, formatMoney, toMinor, type Asset } from '@florin/money';
import QRCode from 'qrcode';
import { COLORS } from '#lib/documents/look';
import { LABEL, Pdf } from '#lib/documents/pdf';
import { formatKind, formatDateTime, type Issuer } from '#lib/documents/wording';

const QR_SIZE = 84;

const NAMES: Record<Receipt['outcome'] | TimelineStep['step'], string> = {
  ...OUTCOME_NAMES,
  created: 'Created',
  in_review: 'In review',
  approved: 'Approved',
  sent_to_bank: 'Sent to the bank',
};

const show = (amount: string, asset: Asset) => formatMoney(abs(toMinor(amount, asset)), asset);

/** `url` is the payment's checkable link, if it has one. */
export function renderReceiptPdf(receipt: Receipt, issuer: Issuer, url?: string) {
  const { status, outcome, amount, asset, failureReason, timeline } = receipt;
  const isProof = status === 'completed';
  const pdf = new Pdf(isProof ? 'Receipt' : 'Not proof of payment', issuer);
  pdf.row([
    [
      {
        text: isProof ? formatKind(receipt) : 'Payment not completed',
        size: 12,
        bold: true,
        color: 'muted',
      },
      { text: show(amount, asset), size: 30, bold: true, color: isProof ? 'ink' : 'muted' },
    ],
  ]);
  pdf.y += 8;
  if (isProof) pdf.callout('positive', NAMES.completed);
  else {
    const isOpen = status === 'pending' || status === 'flagged';
    const detail = failureReason ?? 'The money has not reached the payee, and may never do so.';
    pdf.callout(
      isOpen ? 'warning' : 'negative',
      `${NAMES[outcome]}. Not proof of payment.`,
      detail,
    );
  }
  pdf.y += 8;
  for (const [label, value, note] of listFacts(receipt)) {
    if (!value) continue;
    const right = { x: 120, align: 'right' } as const;
    pdf.row(
      [
        { ...LABEL, text: label.toUpperCase(), size: 8.5 },
        [
          { ...right, text: value, size: 10, bold: true },
          { ...right, text: note ?? '', size: 9, color: 'muted' },
        ],
      ],
      { padding: 5, ruled: true },
    );
  }
  writeTimeline(pdf, timeline, isProof);
  if (url) writeLink(pdf, url);
  return pdf.finish();
}

function listFacts(
  receipt: Receipt,
): [label: string, value?: string | null, note?: string | null][] {
  const { from, to, asset, conversion, fee, total } = receipt;
  const hasFee = toMinor(fee, asset) > 0n;
  return [
    ['From', from.name, from.detail],
    ['To', to.name, to.detail],
    ['Why', receipt.refundReason],
    ['Amount', show(receipt.amount, asset)],
    ['Fee', show(fee, asset)],
    ['Total', hasFee ? show(total, asset) : null],
    [
      'Converted',
      conversion &&
        `${show(conversion.from.amount, conversion.from.asset)} to ${show(conversion.to.amount, conversion.to.asset)}`,
    ],
    [
      'Rate',
      conversion
        ? `1 ${conversion.from.asset} = ${conversion.rate} ${conversion.to.asset}`
        : receipt.rate,
    ],
    ['Reference', receipt.reference],
    ['Date', formatDateTime(receipt.createdAt)],
    ['Receipt ID', receipt.id],
  ];
}

function writeTimeline(pdf: Pdf, timeline: TimelineStep[], isProof: boolean) {
  pdf.y += 14;
  pdf.row([{ text: 'Timeline', size: 12, bold: true }], { padding: 2 });
  for (const [index, { step, at }] of timeline.entries()) {
    const isLast = index === timeline.length - 1;
    pdf.drawing(18, doc => {
      if (!isLast) doc.rect(2.75, 9, 0.5, 18).fill(COLORS.rule);
      doc.circle(3, 9, 3).fill(isLast && !isProof ? COLORS.negative : COLORS.accent);
    });
    pdf.row(
      [
        { text: NAMES[step], x: 16, size: 10, bold: true },
        { text: formatDateTime(at), size: 10, color: 'muted', align: 'right' },
      ],
      { padding: 2 },
    );
  }
}

function writeLink(pdf: Pdf, url: string) {
  const { modules } = QRCode.create(url);
  pdf.y += 20;
  pdf.drawing(QR_SIZE, doc => {
    doc.scale(QR_SIZE / modules.size);
    modules.data.forEach((dark, index) => {
      if (dark) doc.rect(index % modules.size, Math.floor(index / modules.size), 1, 1);
    });
    doc.fill(COLORS.ink);
  });
  const beside = { x: QR_SIZE + 18, size: 9.5 };
  pdf.row(
    [
      [
        { ...beside, text: 'Check this payment', size: 12, bold: true },
        {
          ...beside,
          text: 'A PDF can be forged. Scan the code or open the link to see the payment as it stands now.',
        },
        { ...beside, text: url, size: 8.5, color: 'muted' },
      ],
    ],
    { padding: 12 },
  );
  pdf.y += 12;
}
