import type { LoanApplication } from '@florin/contract';
import { useTranslation } from 'react-i18next';
import { Badge, type BadgeTone } from '@/components/shared/badge.component';
import { Callout } from '@/components/shared/callout.component';

/** The status, made finer where an active one needs attention. */
export function standingOf({ product, status, atRisk, overdue }: LoanApplication) {
  if (atRisk) return 'atRisk';
  if (overdue) return product === 'crypto_backed' ? 'overdue' : 'waiting';
  return status;
}

const TONES: Record<ReturnType<typeof standingOf>, BadgeTone> = {
  submitted: 'warning',
  approved: 'positive',
  rejected: 'negative',
  active: 'link',
  repaid: 'positive',
  liquidated: 'negative',
  atRisk: 'negative',
  overdue: 'negative',
  waiting: 'warning',
};

const ADVICE = {
  submitted: 'info',
  approved: 'success',
  atRisk: 'error',
  overdue: 'error',
  waiting: 'warning',
} as const;

export function LoanBadge({ loan }: { loan: LoanApplication }) {
  const { t } = useTranslation('lending');
  const standing = standingOf(loan);
  return <Badge label={t(`statuses.${standing}`)} tone={TONES[standing]} />;
}

/** What the status means for the customer, where the badge alone does not say. */
export function LoanAdvice({ loan }: { loan: LoanApplication }) {
  const { t } = useTranslation('lending');
  const standing = standingOf(loan);
  if (standing === 'active' || standing === 'repaid') return null;
  if (standing === 'rejected' || standing === 'liquidated') {
    return loan.reason && <Callout tone="warning" className="mb-2" message={loan.reason} />;
  }
  return <Callout tone={ADVICE[standing]} className="mb-2" message={t(`loan.${standing}`)} />;
}
