import { classifyTransaction, type Transaction } from '@florin/contract';
import { StackActions, useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { Badge } from '@/components/shared/badge.component';
import { MoneyText } from '@/components/shared/money-text.component';
import { Text } from '@/components/shared/text.component';
import { RailItem, type DotState } from '@/components/shared/timeline.component';
import { showDay } from '@/locales/dates';
import { showMoney } from '@/locales/numbers';
import type { ActivityParams } from '@/navigation/params/activity';
import { guardPress } from '@/state/double-tap.state';
import { STATUS_TONES, hasFee, isMoneyOut, isInProgress, isVoid } from './transaction-display';

interface Props {
  transaction: Transaction;
  /** The time of day if the list has day headings, and otherwise the date. */
  when: string;
  first: boolean;
  last: boolean;
}

const WITH_HANDLE = /^(.+) \((@\w+)\)$/;

function chooseDot(transaction: Transaction): DotState {
  if (isInProgress(transaction)) return 'waiting';
  if (isVoid(transaction)) return 'failed';
  return isMoneyOut(transaction) ? 'plain' : 'positive';
}

export const ActivityRow = memo(function ActivityRow({ transaction, when, first, last }: Props) {
  const { t } = useTranslation('activity');
  const { dispatch } = useNavigation();
  // An offline copy that an earlier release stored has no `outcome`.
  const { id, asset, amount, counterparty, reference, status, outcome = status } = transaction;
  const kind = classifyTransaction(transaction);
  const kindName = t(`kinds.${kind}`);
  // A refund's counterparty is the original payee, but Florin sends it, so the title says "Refund".
  const isRefund = kind === 'refund';
  const title = (!isRefund && counterparty) || kindName;
  const [, name = title, handle] = (transaction.transferId && WITH_HANDLE.exec(title)) || [];
  const isPayment = kind === 'p2p_out' || kind === 'p2p_in';
  const what = isRefund
    ? [counterparty && t('refundFor', { name: counterparty })]
    : [counterparty && !(isPayment && reference) && kindName, reference];
  const detail = [when, ...what].filter(Boolean).join(' · ');
  const fee = hasFee(transaction) && t('plusFee', { fee: showMoney(transaction.fee, asset) });
  const state = transaction.answerOwed
    ? t('answerOwed')
    : status !== 'completed' && t(`states.${outcome}`);
  const labelParts = [title, showMoney(amount, asset, { signed: true }), state, fee, detail];
  const params: ActivityParams['Receipt'] = { transactionId: id };

  return (
    <Pressable
      role="button"
      aria-label={labelParts.filter(Boolean).join(', ')}
      // Push a new screen, so that Back from a related receipt returns to this one.
      onPress={guardPress(() => dispatch(StackActions.push('Receipt', params)))}
      className="active:opacity-60"
    >
      <RailItem state={chooseDot(transaction)} first={first} last={last}>
        <View className="flex-row flex-wrap gap-x-3 py-3">
          <View className="min-w-[45%] flex-1 gap-0.5">
            <Text variant="strong" numberOfLines={1}>
              {name}
              {!!handle && <Text variant="small" tone="muted">{` ${handle}`}</Text>}
            </Text>
            <Text variant="small" tone="muted" numberOfLines={1}>
              {detail}
            </Text>
          </View>
          <View className="ml-auto items-end gap-0.5">
            <MoneyText signed amount={amount} asset={asset} tone={state ? 'muted' : undefined} />
            {!!fee && (
              <Text tabular variant="small" tone="muted">
                {fee}
              </Text>
            )}
            {!!state && <Badge label={state} tone={STATUS_TONES[status]} />}
          </View>
        </View>
      </RailItem>
    </Pressable>
  );
});

/** A short timeline of transactions, each with its date. */
export const ActivityRows = ({ transactions }: { transactions: readonly Transaction[] }) =>
  transactions.map((transaction, index) => (
    <ActivityRow
      key={transaction.id}
      transaction={transaction}
      when={showDay(transaction.createdAt)}
      first={index === 0}
      last={index === transactions.length - 1}
    />
  ));
