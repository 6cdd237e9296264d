import { describeRecipient } from '@florin/banking';
import { correctionsApi, type Correction } from '@florin/contract';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useApi } from '@/api/useApi';
import { useApiMutation } from '@/api/useApiMutation';
import { describeStatus, nameParty } from '@/components/books/correction-text';
import { Badge } from '@/components/shared/badge.component';
import { Button } from '@/components/shared/button.component';
import { Callout } from '@/components/shared/callout.component';
import { FactRow } from '@/components/shared/fact-row.component';
import { QueryState } from '@/components/shared/query-state.component';
import { Screen } from '@/components/shared/screen.component';
import { TextField } from '@/components/shared/text-field.component';
import { useOnline } from '@/hooks/useOnline';
import { showDateTime } from '@/locales/dates';
import { showMoney } from '@/locales/numbers';
import type { ScreenProps } from '@/navigation/routes';
import { notify } from '@/state/notice.state';
import { ask } from '@/state/question.state';
import { useUser } from '@/state/session.state';

export function CorrectionScreen({ route }: ScreenProps<'ReviewCorrection'>) {
  const { t } = useTranslation('books');
  const online = useOnline();
  const { handle } = useUser();
  const [note, setNote] = useState('');
  const params = { id: route.params.id };
  const query = useApi(correctionsApi.get, { params }, { staleTime: 0 });
  const options = {
    // Another reviewer may have decided it meanwhile.
    onError({ message }: { message: string }) {
      notify({ message, tone: 'error' });
      void query.refetch();
    },
  };
  const approve = useApiMutation(correctionsApi.approve, options);
  const reject = useApiMutation(correctionsApi.reject, options);
  const correction = query.data;
  const isOwn = correction?.proposedBy === handle;
  const disabled = !online || approve.isPending || reject.isPending;
  const effect =
    correction &&
    t(`correction.effect.${correction.kind}`, {
      amount: showMoney(correction.amount, correction.currency),
      party: nameParty(correction),
    });

  async function confirmApproval() {
    const isSure = await ask({
      title: t('correction.sure'),
      body: t('correction.final', { effect: effect ?? '' }),
      confirmLabel: t('correction.confirm'),
    });
    if (isSure) approve.mutate({ params, body: { note } });
  }

  const footer = correction?.status === 'proposed' && (
    <>
      {!isOwn && (
        <Button
          label={t('correction.approve')}
          busy={approve.isPending}
          disabled={disabled}
          onPress={() => void confirmApproval()}
        />
      )}
      <Button
        variant="secondary"
        label={t(isOwn ? 'correction.withdraw' : 'correction.reject')}
        busy={reject.isPending}
        disabled={disabled}
        onPress={() => reject.mutate({ params, body: { note } })}
      />
    </>
  );

  return (
    <Screen
      title={t(correction ? `correction.kind.${correction.kind}` : 'correction.title')}
      subtitle={correction?.status === 'proposed' ? effect : undefined}
      footer={footer}
      onRefresh={query.refetch}
    >
      <QueryState query={query}>
        {shown => (
          <>
            <CorrectionFacts correction={shown} />
            {shown.status === 'proposed' && (
              <View className="gap-4 pt-4">
                {isOwn && <Callout message={t('correction.yours')} />}
                <TextField label={t('correction.note')} value={note} onChangeText={setNote} />
              </View>
            )}
          </>
        )}
      </QueryState>
    </Screen>
  );
}

function CorrectionFacts({ correction }: { correction: Correction }) {
  const { t } = useTranslation('books');
  const { amount, currency, customer, to, subjectId, decision } = correction;
  return (
    <>
      <FactRow label={t('correction.state')} value={<Badge {...describeStatus(correction)} />} />
      <FactRow label={t('correction.amount')} value={showMoney(amount, currency)} />
      {to && <FactRow label={t('correction.to')} value={to.name} note={describeRecipient(to)} />}
      {customer && (
        <FactRow
          label={t('correction.customer')}
          value={customer.legalName}
          note={describeRecipient(customer)}
        />
      )}
      {!to && subjectId !== null && <FactRow label={t('correction.receipt')} value={subjectId} />}
      <FactRow
        label={t('correction.proposedBy')}
        value={`@${correction.proposedBy}`}
        note={showDateTime(correction.proposedAt)}
      />
      <FactRow label={t('corrections.reason')} value={correction.note} />
      {decision && (
        <FactRow
          label={t('correction.decidedBy')}
          value={`@${decision.by}`}
          note={showDateTime(decision.at)}
        />
      )}
      {!!decision?.note && <FactRow label={t('signOff.note')} value={decision.note} />}
    </>
  );
}
