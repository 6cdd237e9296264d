import { correctionsApi } from '@florin/contract';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useApi } from '@/api/useApi';
import { useApiMutation } from '@/api/useApiMutation';
import { ProposalForm } from '@/components/books/proposal-form.component';
import { AmountField } from '@/components/shared/amount-field.component';
import { FactRow } from '@/components/shared/fact-row.component';
import { Awaiting } from '@/components/shared/query-state.component';
import { TextField } from '@/components/shared/text-field.component';
import { useAmount } from '@/hooks/useAmount';
import { showDateTime } from '@/locales/dates';
import { showMoney } from '@/locales/numbers';
import type { ScreenProps } from '@/navigation/routes';

const RECEIPT_ID = /^[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}$/i;

export function ReverseCreditScreen({ route, navigation }: ScreenProps<'ReverseCredit'>) {
  const { t } = useTranslation('books');
  const [typed, setTyped] = useState(route.params?.transactionId ?? '');
  const id = typed.replace(/\s/g, '');
  const isId = RECEIPT_ID.test(id);
  const lookUp = useApi(correctionsApi.credit, { params: { id } }, { enabled: isId });
  const credit = isId ? lookUp.data : undefined;
  const refusal = lookUp.error?.isFinal ? lookUp.error : undefined;
  const amount = useAmount(credit?.currency ?? 'GBP');
  const propose = useApiMutation(correctionsApi.proposeReversal, {
    onError: 'inline',
    onSuccess: made => navigation.replace('ReviewCorrection', { id: made.id }),
  });
  const send = (note: string) =>
    propose.mutate({ body: { transactionId: id, amount: amount.decimal, note } });

  return (
    <ProposalForm
      title={t('correction.kind.reverse_credit')}
      subtitle={t('reversal.subtitle')}
      mutation={propose}
      onPropose={credit && (amount.decimal || !amount.text.trim()) ? send : undefined}
    >
      <TextField
        label={t('correction.receipt')}
        hint={credit ? undefined : t('reversal.idHint')}
        autoCapitalize="none"
        autoCorrect={false}
        value={typed}
        error={isId ? refusal?.message : id ? t('reversal.notAnId') : undefined}
        onChangeText={setTyped}
      />
      {isId && !credit && !refusal && <Awaiting query={lookUp} />}
      {credit && (
        <>
          <View>
            <FactRow
              label={t('correction.customer')}
              value={credit.customer.legalName}
              note={`@${credit.customer.handle}`}
            />
            <FactRow
              label={t('reversal.from')}
              value={credit.payer}
              note={showDateTime(credit.createdAt)}
            />
            <FactRow label={t('reversal.left')} value={showMoney(credit.left, credit.currency)} />
            <FactRow
              label={t('reversal.balance')}
              value={showMoney(credit.balance, credit.currency)}
            />
          </View>
          <AmountField
            label={t('reversal.amount')}
            hint={t('reversal.amountHint')}
            amount={amount}
          />
        </>
      )}
    </ProposalForm>
  );
}
