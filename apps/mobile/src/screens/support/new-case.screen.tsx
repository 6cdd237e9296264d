import {
  BUSINESS_DAYS_TO_ANSWER,
  MAX_NOTE_LENGTH,
  PAYMENT_PROBLEMS,
  receiptsApi,
  supportApi,
  type SupportCaseKind,
} from '@florin/contract';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useApi } from '@/api/useApi';
import { useApiMutation } from '@/api/useApiMutation';
import { isMoneyOut } from '@/components/activity/transaction-display';
import { Button } from '@/components/shared/button.component';
import { Callout } from '@/components/shared/callout.component';
import { ListRow } from '@/components/shared/list-row.component';
import { QueryState } from '@/components/shared/query-state.component';
import { OfflineCallout } from '@/components/shared/query-state.component';
import { Screen } from '@/components/shared/screen.component';
import { Section } from '@/components/shared/section.component';
import { TextField } from '@/components/shared/text-field.component';
import { Text } from '@/components/shared/text.component';
import { CaseRow, TransactionRow } from '@/components/support/case-row.component';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useOnline } from '@/hooks/useOnline';
import type { ScreenProps } from '@/navigation/routes';

export function NewCaseScreen({ route, navigation }: ScreenProps<'NewCase'>) {
  const { t } = useTranslation('help');
  const { topic, transactionId } = route.params;
  const online = useOnline();
  const [kind, setKind] = useState<SupportCaseKind | undefined>(topic);
  const [text, setText] = useState('');
  const [missing, setMissing] = useState(false);
  const allowLeaving = useDiscardGuard(text.trim() !== '');
  const opening = useApiMutation(supportApi.open, {
    onError: 'inline',
    onSuccess({ id }) {
      allowLeaving();
      navigation.replace('Case', { id });
    },
  });

  function send() {
    setMissing(!text.trim());
    if (kind && text.trim()) opening.mutate({ body: { kind, text, transactionId } });
  }

  return (
    <Screen
      title={t(topic ? `start.${topic}` : 'somethingWrong')}
      footer={
        <>
          <OfflineCallout />
          <Button
            label={t('send')}
            disabled={!kind || !online}
            busy={opening.isPending}
            onPress={send}
          />
        </>
      }
    >
      {!topic && transactionId && (
        <ProblemChoice transactionId={transactionId} kind={kind} onChange={setKind} />
      )}
      {kind && (
        <View className="gap-4">
          <Advice kind={kind} />
          <TextField
            multiline
            autoFocus={!topic}
            label={t(topic ? 'yourMessage' : 'tellUs')}
            hint={t(`prompts.${kind}`)}
            maxLength={MAX_NOTE_LENGTH}
            value={text}
            onChangeText={setText}
            readOnly={opening.isPending}
            error={missing && !text.trim() ? t('missing') : opening.error?.message}
          />
          <Text variant="smallStrong">
            {t('answerWithin', { count: BUSINESS_DAYS_TO_ANSWER[kind] })}
          </Text>
        </View>
      )}
    </Screen>
  );
}

interface ChoiceProps {
  transactionId: string;
  kind?: SupportCaseKind;
  onChange: (kind: SupportCaseKind) => void;
}

function ProblemChoice({ transactionId, kind, onChange }: ChoiceProps) {
  const { t } = useTranslation('help');
  const query = useApi(receiptsApi.get, { params: { id: transactionId } });
  const earlier = useApi(supportApi.list, { query: { transactionId } }).data?.items ?? [];
  return (
    <QueryState query={query}>
      {receipt => (
        <View className="pb-5">
          <TransactionRow of={{ ...receipt, currency: receipt.asset }} />
          {earlier.length > 0 && (
            <Section title={t('earlier')}>
              {earlier.map(summary => (
                <CaseRow key={summary.id} summary={summary} />
              ))}
            </Section>
          )}
          <Section title={t('whatHappened')}>
            <View role="radiogroup" aria-label={t('whatHappened')}>
              {([...PAYMENT_PROBLEMS, 'question'] as const)
                .filter(problem => problem !== 'not_arrived' || isMoneyOut(receipt))
                .map(problem => (
                  <ListRow
                    key={problem}
                    title={t(`problems.${problem}`)}
                    selected={problem === kind}
                    onPress={() => onChange(problem)}
                  />
                ))}
            </View>
          </Section>
        </View>
      )}
    </QueryState>
  );
}

function Advice({ kind }: { kind: SupportCaseKind }) {
  const { t } = useTranslation('help');
  const { navigate } = useNavigation();
  if (kind !== 'scam' && kind !== 'not_me') return null;
  const devices = { label: t('advice.devices'), onPress: () => navigate('Devices') };
  return (
    <Callout
      tone="warning"
      message={t(`advice.${kind}`)}
      action={kind === 'not_me' ? devices : undefined}
    />
  );
}
