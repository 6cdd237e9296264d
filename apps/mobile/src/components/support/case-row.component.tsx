import { KIND_NAMES, type SupportCaseSummary } from '@florin/contract';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Badge, type BadgeTone } from '@/components/shared/badge.component';
import { ListRow } from '@/components/shared/list-row.component';
import { Text } from '@/components/shared/text.component';
import { showDate } from '@/locales/dates';
import { showMoney } from '@/locales/numbers';

const STATUS_TONES = {
  open: 'warning',
  newMessage: 'link',
  answered: 'muted',
  declined: 'negative',
  reimbursed: 'positive',
} satisfies Record<string, BadgeTone>;

export function CaseStatus({ status }: { status: keyof typeof STATUS_TONES }) {
  const { t } = useTranslation('help');
  return <Badge tone={STATUS_TONES[status]} label={t(`statuses.${status}`)} />;
}

type CaseTransaction = NonNullable<SupportCaseSummary['transaction']>;

export const nameTransaction = ({ counterparty, type }: CaseTransaction) =>
  counterparty || KIND_NAMES[type];

export function CaseRow({ summary }: { summary: SupportCaseSummary }) {
  const { t } = useTranslation('help');
  const { navigate } = useNavigation();
  const { id, kind, status, lastWord, transaction, createdAt } = summary;
  return (
    <ListRow
      title={t(`kinds.${kind}`)}
      subtitle={[transaction && nameTransaction(transaction), showDate(createdAt)]
        .filter(Boolean)
        .join(' · ')}
      trailing={
        <CaseStatus status={status === 'open' && lastWord === 'reviewer' ? 'newMessage' : status} />
      }
      onPress={() => navigate('Case', { id })}
    />
  );
}

/** The transaction that a case is about. */
export function TransactionRow({ of, onPress }: { of: CaseTransaction; onPress?: () => void }) {
  return (
    <ListRow
      title={nameTransaction(of)}
      subtitle={[showDate(of.createdAt), of.reference].filter(Boolean).join(' · ')}
      trailing={
        <Text variant="strong" tabular>
          {showMoney(of.amount, of.currency, { signed: true })}
        </Text>
      }
      onPress={onPress}
    />
  );
}
