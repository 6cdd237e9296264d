import { LOG_TOPICS, reviewApi, type LogEntry } from '@florin/contract';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiPages } from '@/api/useApi';
import { LogRow } from '@/components/review/log-row.component';
import { ChipChoice } from '@/components/shared/chip.component';
import { EmptyState } from '@/components/shared/empty-state.component';
import { PagedList } from '@/components/shared/paged-list.component';
import { Screen } from '@/components/shared/screen.component';
import type { ScreenProps } from '@/navigation/routes';

type Props = ScreenProps<'ReviewLog'>;

const CASE_OPENERS: Partial<
  Record<LogEntry['caseKind'], (navigation: Props['navigation'], id: string) => void>
> = {
  kyc: (navigation, id) => navigation.push('ReviewCheck', { id }),
  transfer: (navigation, id) => navigation.push('ReviewTransfer', { id }),
  report: (navigation, id) => navigation.push('ReviewReport', { id }),
  customer: (navigation, id) => navigation.push('ReviewCustomer', { id }),
  correction: (navigation, id) => navigation.push('ReviewCorrection', { id }),
  bank_exception: (navigation, id) => navigation.push('BankExceptions', { id }),
  reconciliation: navigation => navigation.push('ReviewSignOffs'),
};

export function LogScreen({ route, navigation }: Props) {
  const { t } = useTranslation('reviewLog');
  const caseId = route.params?.caseId;
  const [about, setAbout] = useState<(typeof LOG_TOPICS)[number]>('cases');
  const log = useApiPages(reviewApi.log, { query: caseId ? { caseId } : { about } });

  function renderEntry(entry: LogEntry, index: number, entries: LogEntry[]) {
    const open = CASE_OPENERS[entry.caseKind];
    // One case's log is opened from that case, so going back returns to it.
    const openCase = () =>
      caseId && navigation.canGoBack() ? navigation.goBack() : open?.(navigation, entry.caseId);
    return (
      <LogRow
        entry={entry}
        first={index === 0}
        last={index === entries.length - 1}
        onPress={open && openCase}
      />
    );
  }

  return (
    <Screen title={t(caseId ? 'ofCase' : 'title')} subtitle={t('subtitle')} scroll={false}>
      <PagedList
        query={log}
        header={
          caseId ? undefined : (
            <ChipChoice
              label={t('about')}
              value={about}
              onChange={setAbout}
              options={LOG_TOPICS.map(value => ({ value, label: t(`topics.${value}`) }))}
            />
          )
        }
        keyExtractor={entry => entry.id}
        renderItem={renderEntry}
        empty={<EmptyState icon={ScrollText} {...t(`empty.${about}`, { returnObjects: true })} />}
      />
    </Screen>
  );
}
