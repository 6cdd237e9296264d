import type { QueuedReport, QueuedTransfer } from '@florin/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge } from '@/components/shared/badge.component';
import { Text } from '@/components/shared/text.component';
import { CaseStatus } from '@/components/support/case-row.component';
import { showWhen } from '@/locales/dates';

type Props = Pick<QueuedTransfer, 'dueAt' | 'overdue'> &
  Partial<Pick<QueuedTransfer, 'rules' | 'lastWord' | 'cancelRequested'>> & {
    screened?: boolean;
    children?: ReactNode;
  };

/** A waiting case's warning badges and its due time. */
export function CaseBadges({
  dueAt,
  overdue,
  rules,
  screened,
  lastWord,
  cancelRequested,
  children,
}: Props) {
  const { t } = useTranslation('review');
  return (
    <View className="flex-row flex-wrap items-center gap-x-2 gap-y-1">
      {overdue && <Badge tone="negative" label={t('marks.overdue')} />}
      {(screened || rules?.some(rule => rule === 'sanctions' || rule === 'sender_match')) && (
        <Badge tone="negative" label={t('marks.sanctions')} />
      )}
      {children}
      {rules?.includes('fraud_payee') && <Badge tone="negative" label={t('marks.fraudPayee')} />}
      {cancelRequested && <Badge tone="warning" label={t('marks.cancel')} />}
      {lastWord && (
        <Badge tone={lastWord === 'customer' ? 'link' : 'muted'} label={t(`marks.${lastWord}`)} />
      )}
      <Text variant="caption" tone={overdue ? 'negative' : 'muted'}>
        {t('due', { when: showWhen(dueAt) })}
      </Text>
    </View>
  );
}

export function ReportBadges({ status, dueAt, overdue, lastWord, payeeReports }: QueuedReport) {
  const { t } = useTranslation('desk');
  if (status !== 'open') return <CaseStatus status={status} />;
  return (
    <CaseBadges dueAt={dueAt} overdue={overdue}>
      {payeeReports > 1 && (
        <Badge tone="warning" label={t('report.payeeReports', { count: payeeReports })} />
      )}
      {lastWord === 'reviewer' && <Badge label={t('report.replied')} />}
    </CaseBadges>
  );
}
