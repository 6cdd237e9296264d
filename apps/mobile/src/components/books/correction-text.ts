import type { Correction } from '@florin/contract';
import type { BadgeTone } from '@/components/shared/badge.component';
import { i18n } from '@/locales';

const TONES = {
  proposed: 'warning',
  approved: 'positive',
  rejected: 'negative',
  pending: 'link',
  paid: 'positive',
  refused: 'negative',
} as const satisfies Record<string, BadgeTone>;

/** An approved payout is not finished until the bank has made it. */
export function describeStatus({ status, payoutStatus }: Correction) {
  const state = payoutStatus ?? status;
  return { label: i18n.t(`correction.status.${state}`, { ns: 'books' }), tone: TONES[state] };
}

/** Who gets the money, or loses it. */
export const nameParty = ({ to, customer }: Correction) =>
  to?.name ?? customer?.legalName ?? i18n.t('correction.operator', { ns: 'books' });
