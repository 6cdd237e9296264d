import { describeRecipient, normaliseRecipient } from '@florin/banking';
import {
  correctionsApi,
  settlementApi,
  type BankAction,
  type BankException,
} from '@florin/contract';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useApi } from '@/api/useApi';
import { useApiMutation } from '@/api/useApiMutation';
import {
  BankAccountFields,
  useBankAccount,
} from '@/components/books/bank-account-fields.component';
import { Button } from '@/components/shared/button.component';
import { Callout } from '@/components/shared/callout.component';
import { FactRow } from '@/components/shared/fact-row.component';
import { ListRow } from '@/components/shared/list-row.component';
import { Sheet } from '@/components/shared/sheet.component';
import { TextField } from '@/components/shared/text-field.component';
import { useOnline } from '@/hooks/useOnline';
import { showDateTime } from '@/locales/dates';
import { showMoney } from '@/locales/numbers';
import { notify } from '@/state/notice.state';

interface Props {
  exception: BankException;
  onClose: () => void;
}

export function ExceptionSheet({ exception, onClose }: Props) {
  const { t } = useTranslation(['bank', 'books']);
  const { navigate } = useNavigation();
  const online = useOnline();
  const [action, setAction] = useState<BankAction>();
  const { id, kind, resolution, actions, correctionId, counterpartyAccount } = exception;
  const intended = kind === 'listed_payer' ? exception.customerHandle : null;
  const [handle, setHandle] = useState(intended ?? '');
  const [checkedHandle, setCheckedHandle] = useState(intended);
  const account = useBankAccount(exception.counterparty);
  const [note, setNote] = useState('');
  const resolve = useApiMutation(settlementApi.resolve, {
    onError: 'inline',
    onSuccess: () => finish(t(action === 'reopen' ? 'exceptions.reopened' : 'exceptions.done')),
  });
  const proposeReturn = useApiMutation(correctionsApi.proposeReturn, {
    onError: 'inline',
    onSuccess: () => finish(t('books:corrections.proposed')),
  });
  const isReturn = action === 'return_to_payer';
  const { error, isPending } = isReturn ? proposeReturn : resolve;
  const needsAccount =
    isReturn &&
    normaliseRecipient({ ...counterpartyAccount, name: exception.counterparty }).isErr();
  const needsHandle = action === 'credit_customer';
  const isChecked = needsHandle && handle === checkedHandle;
  const lookUp = useApi(
    settlementApi.customerToCredit,
    { query: { handle } },
    { enabled: isChecked },
  );
  const customer = isChecked ? lookUp.data : undefined;
  const amount = showMoney(exception.amount, exception.currency);
  const isStatement = kind === 'unbalanced_statement' || kind === 'statement_gap';
  // Only money in suspense is left there. For other kinds the action reads as "checked".
  const nameAction = (choice: BankAction) =>
    choice === 'dismiss' && (isStatement || kind === 'late_rejection') ? 'checked' : choice;
  const facts = [
    [t(isStatement ? 'exceptions.difference' : 'order.amount'), amount],
    [t(isStatement ? 'exceptions.account' : 'exceptions.party'), exception.counterparty],
    [t('exceptions.account'), counterpartyAccount && describeRecipient(counterpartyAccount)],
    [t('exceptions.customer'), exception.customerHandle && `@${exception.customerHandle}`],
    [t(isStatement ? 'exceptions.statement' : 'order.reference'), exception.reference],
    [t('exceptions.endToEndId'), exception.endToEndId],
    [t('exceptions.raised'), showDateTime(exception.createdAt)],
    [
      t('exceptions.outcome'),
      resolution && t(`exceptions.action.${nameAction(resolution.action)}`),
    ],
    [t('exceptions.decidedBy'), resolution && (resolution.by ?? t('exceptions.byBank'))],
    [t('exceptions.note'), resolution?.note],
  ] as const;

  function finish(message: string) {
    notify({ message, tone: 'success' });
    onClose();
  }

  function decide() {
    const params = { id };
    if (isReturn) proposeReturn.mutate({ params, body: { note, to: account.to } });
    else if (action) resolve.mutate({ params, body: { action, note, handle: customer?.handle } });
  }

  function openReturn(correction: string) {
    onClose();
    navigate('ReviewCorrection', { id: correction });
  }

  function findCustomer() {
    if (isChecked) void lookUp.refetch();
    else if (handle.trim()) setCheckedHandle(handle);
  }

  return (
    <Sheet
      open
      title={t(`exceptions.kind.${kind}`)}
      onClose={onClose}
      footer={
        actions.length > 0 && (
          <>
            {customer && (
              <Callout
                title={customer.legalName}
                message={t('exceptions.willCredit', { amount, handle: customer.handle })}
              />
            )}
            {error && <Callout tone="error" message={error.message} />}
            <Button
              label={
                needsHandle
                  ? t('exceptions.credit', { amount })
                  : t(
                      `exceptions.${isReturn ? 'proposeReturn' : resolution ? 'reopen' : 'resolve'}`,
                    )
              }
              busy={isPending}
              disabled={
                !online ||
                !action ||
                !note.trim() ||
                (needsHandle && !customer) ||
                (needsAccount && !account.to)
              }
              onPress={decide}
            />
          </>
        )
      }
    >
      <Callout message={exception.why} />
      {facts.map(
        ([label, value]) => !!value && <FactRow key={label} label={label} value={value} />,
      )}
      {!!correctionId && (
        <ListRow
          title={t('exceptions.seeReturn')}
          subtitle={resolution ? undefined : t('exceptions.returnWaiting')}
          onPress={() => openReturn(correctionId)}
        />
      )}
      {actions.length > 0 && (
        <View className="gap-4">
          <View role="radiogroup" aria-label={t('exceptions.outcome')}>
            {actions.map(choice => (
              <ListRow
                key={choice}
                title={t(`exceptions.action.${nameAction(choice)}`)}
                subtitle={t(`exceptions.effect.${nameAction(choice)}`)}
                selected={choice === action}
                onPress={() => setAction(choice)}
              />
            ))}
          </View>
          {needsAccount && <BankAccountFields account={account} />}
          {needsHandle && (
            <>
              <TextField
                label={t('exceptions.handle')}
                autoCapitalize="none"
                autoCorrect={false}
                value={handle}
                error={isChecked ? lookUp.error?.message : undefined}
                onChangeText={setHandle}
                onSubmitEditing={findCustomer}
              />
              {!customer && (
                <Button
                  variant="secondary"
                  label={t('exceptions.findCustomer')}
                  busy={lookUp.isFetching}
                  disabled={!online || !handle.trim()}
                  onPress={findCustomer}
                />
              )}
            </>
          )}
          <TextField
            label={t('exceptions.note')}
            hint={t('exceptions.noteHint')}
            value={note}
            onChangeText={setNote}
          />
        </View>
      )}
    </Sheet>
  );
}
