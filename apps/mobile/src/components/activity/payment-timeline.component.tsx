import type { Receipt } from '@florin/contract';
import { useTranslation } from 'react-i18next';
import { Timeline, type Step } from '@/components/shared/timeline.component';
import { showDateTime } from '@/locales/dates';
import { isInProgress, isVoid } from './transaction-display';

export function PaymentTimeline({
  transaction,
}: {
  transaction: Pick<Receipt, 'status' | 'timeline'>;
}) {
  const { t } = useTranslation('activity');
  const latest = isVoid(transaction)
    ? 'failed'
    : isInProgress(transaction)
      ? 'waiting'
      : 'positive';
  const steps = transaction.timeline.map(({ step, at }, index, all): Step => ({
    title: t(`states.${step}`),
    detail: showDateTime(at),
    state: index === all.length - 1 ? latest : 'done',
  }));
  if (isInProgress(transaction)) steps.push({ title: t('receipt.arrival'), state: 'upcoming' });
  return <Timeline steps={steps} />;
}
