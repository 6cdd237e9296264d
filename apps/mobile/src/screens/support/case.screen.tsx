import { MAX_NOTE_LENGTH, supportApi, type SupportCase } from '@florin/contract';
import { useNavigation } from '@react-navigation/native';
import Clock from 'lucide-react-native/icons/clock';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useApi } from '@/api/useApi';
import { NothingHere } from '@/components/frame/gate.component';
import { Button } from '@/components/shared/button.component';
import { Callout } from '@/components/shared/callout.component';
import { Conversation } from '@/components/shared/conversation.component';
import { CopyRow } from '@/components/shared/copy-row.component';
import { QueryState } from '@/components/shared/query-state.component';
import { Screen } from '@/components/shared/screen.component';
import { Section } from '@/components/shared/section.component';
import { TextField } from '@/components/shared/text-field.component';
import { TransactionRow } from '@/components/support/case-row.component';
import { useMessage } from '@/hooks/useMessage';
import { useOnline } from '@/hooks/useOnline';
import { showDate } from '@/locales/dates';
import type { ScreenProps } from '@/navigation/routes';

export function CaseScreen({ route }: ScreenProps<'Case'>) {
  // A notification may open another case in this screen, and a draft must not follow it there.
  return <CasePage key={route.params.id} id={route.params.id} />;
}

function CasePage({ id }: { id: string }) {
  const { t } = useTranslation('help');
  const { navigate } = useNavigation();
  const online = useOnline();
  const query = useApi(supportApi.get, { params: { id } });
  const { data } = query;
  const message = useMessage(supportApi.write, id);
  if (query.error?.code === 'not_found') return <NothingHere />;

  // What was being typed when the case closed stays, so that it can be copied.
  const showsField = data?.status === 'open' || message.isWritten;
  return (
    <Screen
      title={t(data ? `kinds.${data.kind}` : 'case')}
      subtitle={data && t('opened', { when: showDate(data.createdAt) })}
      onRefresh={query.refetch}
      footer={
        data?.status === 'open' && (
          <Button
            label={t('sendMessage')}
            disabled={!message.isWritten || !online}
            busy={message.isSending}
            onPress={message.send}
          />
        )
      }
    >
      <QueryState query={query}>
        {({ transaction, messages, ...supportCase }) => (
          <>
            <Progress {...supportCase} transaction={transaction} />
            {transaction && (
              <TransactionRow
                of={transaction}
                onPress={() => navigate('Receipt', { transactionId: transaction.id })}
              />
            )}
            <Section title={t('conversation')}>
              <View className="gap-4 pb-4 pt-1">
                <Conversation messages={messages} />
                {showsField && (
                  <TextField
                    multiline
                    label={t('yourMessage')}
                    maxLength={MAX_NOTE_LENGTH}
                    value={message.text}
                    onChangeText={message.setText}
                    readOnly={message.isSending}
                    error={message.error}
                  />
                )}
              </View>
            </Section>
            <CopyRow label={t('caseId')} value={id} />
          </>
        )}
      </QueryState>
    </Screen>
  );
}

function Progress({
  kind,
  status,
  transaction,
  dueAt,
  overdue,
  decidedAt,
}: Omit<SupportCase, 'messages'>) {
  const { t } = useTranslation('help');
  const { navigate } = useNavigation();
  if (!decidedAt) {
    const title = overdue ? t('late') : t('dueBy', { when: showDate(dueAt) });
    return <Callout icon={Clock} title={title} message={t('dueHint')} />;
  }
  const complain = () =>
    navigate('NewCase', { topic: 'complaint', transactionId: transaction?.id });
  return (
    <Callout
      tone={status === 'declined' ? 'warning' : 'success'}
      title={t('decided', { status: t(`statuses.${status}`), when: showDate(decidedAt) })}
      {...(status === 'declined' &&
        kind !== 'complaint' && {
          message: t('disagree'),
          action: { label: t('start.complaint'), onPress: complain },
        })}
    />
  );
}
