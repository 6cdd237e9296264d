import { reviewApi, type LogEntry } from '@florin/contract';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';
import { useApiPages } from '@/api/useApi';
import { EmptyState } from '@/components/shared/empty-state.component';
import { PagedList } from '@/components/shared/paged-list.component';
import { Screen } from '@/components/shared/screen.component';
import { Text } from '@/components/shared/text.component';
import { RailItem, type DotState } from '@/components/shared/timeline.component';
import { showDateTime } from '@/locales/dates';
import type { ScreenProps } from '@/navigation/routes';

const DOTS: Record<LogEntry['action'], DotState> = {
  approved: 'positive',
  rejected: 'failed',
  asked: 'done',
  viewed_document: 'upcoming',
  viewed_selfie: 'upcoming',
  credit_customer: 'positive',
  fund_conversions: 'done',
  dismiss: 'done',
  confirm_paid: 'positive',
  refund: 'failed',
};

const CASE_SCREENS = { kyc: 'ReviewCheck', transfer: 'ReviewTransfer' } as const;

export function LogScreen({ route, navigation }: ScreenProps<'ReviewLog'>) {
  const { t } = useTranslation('review');
  const caseId = route.params?.caseId;
  const log = useApiPages(reviewApi.log, { query: { caseId } });

  function openCase({ caseKind, caseId: id }: LogEntry) {
    if (caseId && navigation.canGoBack()) navigation.goBack();
    else if (caseKind === 'bank_exception')
      navigation.push('BankExceptions', { status: 'resolved' });
    else navigation.push(CASE_SCREENS[caseKind], { id });
  }

  const renderEntry = (entry: LogEntry, index: number, entries: LogEntry[]) => (
    <RailItem state={DOTS[entry.action]} first={index === 0} last={index === entries.length - 1}>
      <Pressable role="button" className="py-3 active:opacity-60" onPress={() => openCase(entry)}>
        <Text variant="strong">{t(`log.actions.${entry.action}`)}</Text>
        <Text variant="small">
          {entry.customerHandle
            ? t(`log.${entry.caseKind}`, { customerHandle: entry.customerHandle })
            : t('log.noCustomer')}
        </Text>
        <Text variant="small" tone="muted">
          {t('log.by', { reviewerHandle: entry.reviewerHandle, when: showDateTime(entry.at) })}
        </Text>
        {!!entry.note && (
          <Text variant="small" className="mt-2 rounded bg-chip p-3">
            {entry.note}
          </Text>
        )}
      </Pressable>
    </RailItem>
  );

  return (
    <Screen
      title={t(caseId ? 'log.ofCase' : 'log.title')}
      subtitle={t('log.subtitle')}
      scroll={false}
    >
      <PagedList
        query={log}
        keyOf={entry => entry.id}
        renderItem={renderEntry}
        empty={<EmptyState icon={ScrollText} {...t('log.empty', { returnObjects: true })} />}
      />
    </Screen>
  );
}
