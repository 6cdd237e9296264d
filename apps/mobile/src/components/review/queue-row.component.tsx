import type { QueuedCheck, QueuedReport, QueuedSender, QueuedTransfer } from '@florin/contract';
import { useTranslation } from 'react-i18next';
import { nameTransaction } from '@/components/support/case-row.component';
import { useOpenOnDesk } from '@/hooks/review/useOpenOnDesk';
import { showCountry } from '@/locales/countries';
import { showMoney } from '@/locales/numbers';
import { useDesk } from '@/state/desk.state';
import { CaseBadges, ReportBadges } from './case-badges.component';
import { WaitingRow } from './waiting-row.component';

export type QueueItem = QueuedCheck | QueuedTransfer | QueuedSender | QueuedReport;

export const getQueueItemKey = (item: QueueItem) => ('id' in item ? item.id : item.userId);

export const renderQueueItem = (item: QueueItem) => <QueueRow item={item} />;

export function QueueRow({ item }: { item: QueueItem }) {
  const { t } = useTranslation(['review', 'identity', 'help']);
  const open = useOpenOnDesk();
  const handle = t('handle', { handle: item.handle });

  if ('payeeReports' in item) {
    const { kind, transaction } = item;
    return (
      <Row
        item={item}
        detail={`${t(`help:kinds.${kind}`)} · ${transaction ? nameTransaction(transaction) : handle}`}
        figure={
          transaction
            ? showMoney(transaction.amount.replace('-', ''), transaction.currency)
            : undefined
        }
        onPress={() => open('ReviewReport', { id: item.id })}
      />
    );
  }
  if ('payments' in item) {
    return (
      <Row
        item={item}
        detail={`${handle} · ${t('payments', { count: item.payments })}`}
        figure={showMoney(item.gbpValue, 'GBP')}
        onPress={() => open('ReviewSender', { userId: item.userId })}
      />
    );
  }
  if ('payeeName' in item) {
    return (
      <Row
        item={item}
        detail={t('toPayee', { name: item.payeeName })}
        figure={showMoney(item.amount, item.currency)}
        onPress={() => open('ReviewTransfer', { id: item.id })}
      />
    );
  }
  return (
    <Row
      item={item}
      detail={`${handle} · ${item.purpose === 'identity' ? showCountry(item.country) : t(`identity:review.${item.purpose}`)}`}
      onPress={() => open('ReviewCheck', { id: item.id })}
    />
  );
}

interface RowProps {
  item: QueueItem;
  detail: string;
  figure?: string;
  onPress: () => void;
}

function Row({ item, ...row }: RowProps) {
  const name = item.legalName ?? `@${item.handle}`;
  const isOpen = useDesk(desk => desk.isOpen && desk.caseId === getQueueItemKey(item));
  const badges = 'payeeReports' in item ? <ReportBadges {...item} /> : <CaseBadges {...item} />;
  return <WaitingRow {...row} name={name} isOpen={isOpen} badges={badges} />;
}
