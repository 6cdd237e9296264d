import type { LoanApplication } from '@florin/contract';
import { useTranslation } from 'react-i18next';
import { Badge, type BadgeTone } from '@/components/shared/badge.component';
import { Callout } from '@/components/shared/callout.component';

/** The loan's status, or a more specific one if the loan is at risk or overdue. */
export function getDisplayStatus({ product, status, atRisk, overdue }: LoanApplication) {
  if (atRisk) return 'atRisk';
  if (overdue) return product === 'crypto_backed' ? 'overdue' : 'waiting';
  return status;
}

const TONES: Record<ReturnType<typeof getDisplayStatus>, BadgeTone> = {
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
  const status = getDisplayStatus(loan);
  return <Badge label={t(`statuses.${status}`)} tone={TONES[status]} />;
}

/** What the status means for the customer, where the badge alone does not say. */
export function LoanAdvice({ loan }: { loan: LoanApplication }) {
  const { t } = useTranslation('lending');
  const status = getDisplayStatus(loan);
  if (status === 'active' || status === 'repaid') return null;
  if (status === 'rejected' || status === 'liquidated') {
    return loan.reason && <Callout tone="warning" className="mb-2" message={loan.reason} />;
  }
  return <Callout tone={ADVICE[status]} className="mb-2" message={t(`loan.${status}`)} />;
}
