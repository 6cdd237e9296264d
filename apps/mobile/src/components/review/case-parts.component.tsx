import type { CaseKind, CheckCase, LogEntry, ScreeningMatch } from '@florin/contract';
import { useNavigation } from '@react-navigation/native';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/shared/button.component';
import { Callout } from '@/components/shared/callout.component';
import { FactRow } from '@/components/shared/fact-row.component';
import { showDate, showDateTime } from '@/locales/dates';

/** Shows how a case was decided, and by whom. */
export function DecisionNotice({ decision }: { decision: LogEntry | null }) {
  const { t } = useTranslation('review');
  if (!decision?.reviewerHandle) return <Callout title={t('decided.automatically')} />;
  const approved = decision.action === 'approved';
  return (
    <Callout
      tone={approved ? 'success' : 'warning'}
      title={t(approved ? 'decided.approved' : 'decided.rejected', {
        reviewerHandle: decision.reviewerHandle,
      })}
      message={[showDateTime(decision.at), decision.note].filter(Boolean).join('\n')}
    />
  );
}

export function ScreeningAlert({ kind, match }: { kind: CaseKind; match: ScreeningMatch | null }) {
  const { t } = useTranslation('review');
  return (
    match && (
      <Callout
        tone="error"
        icon={ShieldAlert}
        title={t(`screening.${kind}`)}
        message={t('screening.detail', match)}
      />
    )
  );
}

export function AccountAge({ of }: { of: Pick<CheckCase, 'accountAgeDays' | 'customerSince'> }) {
  const { t } = useTranslation('review');
  return (
    <FactRow
      label={t('facts.accountAge')}
      value={t('facts.days', { count: of.accountAgeDays })}
      note={t('facts.since', { date: showDate(of.customerSince) })}
    />
  );
}

export function CaseLogButton({ caseId }: { caseId: string }) {
  const { t } = useTranslation('reviewLog');
  const { navigate } = useNavigation();
  return (
    <IconButton
      label={t('ofCase')}
      icon={ScrollText}
      onPress={() => navigate('ReviewLog', { caseId })}
    />
  );
}
