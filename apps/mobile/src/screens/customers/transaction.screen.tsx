import { classifyTransaction, customersApi, type CustomerTransaction } from '@florin/contract';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useApi } from '@/api/useApi';
import { PaymentTimeline } from '@/components/activity/payment-timeline.component';
import { hasFee, isMoneyOut } from '@/components/activity/transaction-display';
import { CustomerRow } from '@/components/customers/customer-row.component';
import { Callout } from '@/components/shared/callout.component';
import { CopyRow } from '@/components/shared/copy-row.component';
import { FactRow } from '@/components/shared/fact-row.component';
import { ListRow } from '@/components/shared/list-row.component';
import { QueryState } from '@/components/shared/query-state.component';
import { Screen } from '@/components/shared/screen.component';
import { Section } from '@/components/shared/section.component';
import { showMoney } from '@/locales/numbers';
import type { ScreenProps } from '@/navigation/routes';

export function TransactionScreen({ route }: ScreenProps<'ReviewTransaction'>) {
  const { t } = useTranslation(['customers', 'activity']);
  const query = useApi(customersApi.transaction, { params: { id: route.params.id } });
  const shown = query.data?.transaction;
  const subtitle = shown && [t(`activity:kinds.${classifyTransaction(shown)}`), shown.counterparty];
  return (
    <Screen
      title={
        shown ? showMoney(shown.amount, shown.asset, { signed: true }) : t('transaction.title')
      }
      subtitle={subtitle?.filter(Boolean).join(' · ')}
      onRefresh={query.refetch}
    >
      <QueryState query={query}>
        {({ customer, transaction }) => (
          <>
            <Callout
              title={t(`transaction.where.${locateMoney(transaction)}`, {
                asset: transaction.asset,
              })}
              message={transaction.failureReason ?? undefined}
            />
            <Section title={t('transaction.timeline')}>
              <PaymentTimeline transaction={transaction} />
            </Section>
            <Facts {...transaction} />
            <Section title={t('transaction.customer')}>
              <CustomerRow customer={customer} />
            </Section>
          </>
        )}
      </QueryState>
    </Screen>
  );
}

/** Answers "where is my money?". */
function locateMoney(transaction: CustomerTransaction) {
  const { transferId, outcome, timeline } = transaction;
  if (!isMoneyOut(transaction)) return 'in';
  if (!transferId) return 'out';
  const isWithBank = timeline.some(({ step }) => step === 'sent_to_bank');
  if (outcome === 'completed') return isWithBank ? 'paidByBank' : 'paidInApp';
  if (outcome === 'pending') return isWithBank ? 'pending' : 'unsent';
  return outcome === 'flagged' || outcome === 'returned' ? outcome : 'refunded';
}

function Facts(transaction: CustomerTransaction) {
  const { t } = useTranslation(['customers', 'review', 'activity']);
  const { navigate } = useNavigation();
  const { id, type, transferId, payee, reference, fee, asset, caseId } = transaction;
  return (
    <Section title={t('sections.details')}>
      {!!payee && <FactRow label={t('review:facts.payee')} value={payee} />}
      {!!reference && <FactRow label={t('review:facts.reference')} value={reference} />}
      {hasFee(transaction) && (
        <FactRow label={t('review:facts.fee')} value={showMoney(fee, asset)} />
      )}
      <CopyRow label={t('activity:receipt.id')} value={id} />
      {!!caseId && (
        <ListRow
          title={t('transaction.openCase')}
          onPress={() => navigate('ReviewTransfer', { id: caseId })}
        />
      )}
      {type === 'deposit' && !transferId && (
        <ListRow
          title={t('transaction.reverse')}
          onPress={() => navigate('ReverseCredit', { transactionId: id })}
        />
      )}
    </Section>
  );
}
