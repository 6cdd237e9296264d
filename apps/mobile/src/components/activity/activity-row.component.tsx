import { kindOf, type Transaction } from '@florin/contract';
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
import { STATUS_TONES, hasFee, isMoneyOut, isUnderWay, isVoid } from './transaction-look';

interface Props {
  transaction: Transaction;
  /** The time under a day's heading, and otherwise the day. */
  when: string;
  first: boolean;
  last: boolean;
}

const WITH_HANDLE = /^(.+) \((@\w+)\)$/;

function dotOf(transaction: Transaction): DotState {
  if (isUnderWay(transaction)) return 'waiting';
  if (isVoid(transaction)) return 'failed';
  return isMoneyOut(transaction) ? 'plain' : 'positive';
}

export const ActivityRow = memo(function ActivityRow({ transaction, when, first, last }: Props) {
  const { t } = useTranslation('activity');
  const { dispatch } = useNavigation();
  const { id, asset, amount, counterparty, reference, status } = transaction;
  const kind = kindOf(transaction);
  const kindName = t(`kinds.${kind}`);
  const title = counterparty ?? kindName;
  const [, name = title, handle] = (transaction.transferId && WITH_HANDLE.exec(title)) || [];
  const isPayment = kind === 'p2p_out' || kind === 'p2p_in';
  const what = [counterparty && !(isPayment && reference) && kindName, reference];
  const detail = [when, ...what].filter(Boolean).join(' · ');
  const fee = hasFee(transaction) && t('plusFee', { fee: showMoney(transaction.fee, asset) });
  const state = status !== 'completed' && t(`states.${status}`);
  const spoken = [title, showMoney(amount, asset, { signed: true }), state, fee, detail];
  const params: ActivityParams['Receipt'] = { transactionId: id };

  return (
    <Pressable
      role="button"
      aria-label={spoken.filter(Boolean).join(', ')}
      // Pushed, so that Back from a related receipt returns to the first.
      onPress={() => dispatch(StackActions.push('Receipt', params))}
      className="active:opacity-60"
    >
      <RailItem state={dotOf(transaction)} first={first} last={last}>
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
            {state ? (
              <Badge label={state} tone={STATUS_TONES[status]} />
            ) : (
              fee && (
                <Text tabular variant="small" tone="muted">
                  {fee}
                </Text>
              )
            )}
          </View>
        </View>
      </RailItem>
    </Pressable>
  );
});

/** A few transactions on one rail, each with its day. */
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
