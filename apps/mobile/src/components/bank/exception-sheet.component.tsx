import { settlementApi, type BankAction, type BankException } from '@florin/contract';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useApiMutation } from '@/api/useApiMutation';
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
  const { t } = useTranslation('bank');
  const online = useOnline();
  const [action, setAction] = useState<BankAction>();
  const [handle, setHandle] = useState('');
  const [note, setNote] = useState('');
  const resolve = useApiMutation(settlementApi.resolve, {
    onError: 'inline',
    onSuccess() {
      notify({ message: t('exceptions.done'), tone: 'success' });
      onClose();
    },
  });
  const { id, resolution } = exception;
  const needsHandle = action === 'credit_customer';
  const facts = [
    [t('order.amount'), showMoney(exception.amount, exception.currency)],
    [t('exceptions.party'), exception.counterparty],
    [t('order.reference'), exception.reference],
    [t('exceptions.endToEndId'), exception.endToEndId],
    [t('exceptions.raised'), showDateTime(exception.createdAt)],
    [t('exceptions.outcome'), resolution && t(`exceptions.action.${resolution.action}`)],
    [t('exceptions.decidedBy'), resolution && (resolution.by ?? t('exceptions.byBank'))],
    [t('exceptions.note'), resolution?.note],
  ] as const;

  return (
    <Sheet
      open
      title={t(`exceptions.kind.${exception.kind}`)}
      onClose={onClose}
      footer={
        !resolution && (
          <>
            {resolve.error && <Callout tone="error" message={resolve.error.message} />}
            <Button
              label={t('exceptions.resolve')}
              busy={resolve.isPending}
              disabled={!online || !action || !note.trim() || (needsHandle && !handle.trim())}
              onPress={() =>
                action &&
                resolve.mutate({
                  params: { id },
                  body: { action, note, ...(needsHandle && { handle }) },
                })
              }
            />
          </>
        )
      }
    >
      <Callout message={exception.why} />
      {facts.map(
        ([label, value]) => !!value && <FactRow key={label} label={label} value={value} />,
      )}
      {!resolution && (
        <View className="gap-4">
          <View role="radiogroup" aria-label={t('exceptions.outcome')}>
            {exception.actions.map(choice => (
              <ListRow
                key={choice}
                title={t(`exceptions.action.${choice}`)}
                subtitle={t(`exceptions.effect.${choice}`)}
                selected={choice === action}
                onPress={() => setAction(choice)}
              />
            ))}
          </View>
          {needsHandle && (
            <TextField
              label={t('exceptions.handle')}
              autoCapitalize="none"
              autoCorrect={false}
              value={handle}
              onChangeText={setHandle}
            />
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
