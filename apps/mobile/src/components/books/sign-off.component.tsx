import { reconciliationApi, type Reconciliation } from '@florin/contract';
import Download from 'lucide-react-native/icons/download';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { callForBytes } from '@/api/call';
import { useApiMutation } from '@/api/useApiMutation';
import { Button } from '@/components/shared/button.component';
import { Callout } from '@/components/shared/callout.component';
import { Sheet } from '@/components/shared/sheet.component';
import { TextField } from '@/components/shared/text-field.component';
import { Text } from '@/components/shared/text.component';
import { useOnline } from '@/hooks/useOnline';
import { useTask } from '@/hooks/useTask';
import { showDate } from '@/locales/dates';
import { shareFile } from '@/platform/files';
import { notify } from '@/state/notice.state';
import { hasDifference } from './figures';
import { Verdict } from './position.component';

interface Props {
  figures: Reconciliation;
  /** Reads the figures again, after a refusal. */
  onRefused: () => void;
  onClose: () => void;
}

export function SignOffSheet({ figures: { day, items, version }, onRefused, onClose }: Props) {
  const { t } = useTranslation('books');
  const online = useOnline();
  const [note, setNote] = useState('');
  const [refusal, setRefusal] = useState<string>();
  const sign = useApiMutation(reconciliationApi.signOff, {
    onError({ message }) {
      setRefusal(message);
      onRefused();
    },
    onSuccess() {
      notify({ message: t('signOff.done'), tone: 'success' });
      onClose();
    },
  });
  const needsNote = items.some(item => item.stale || hasDifference(item));

  return (
    <Sheet
      open
      title={t('signOff.open', { date: showDate(day) })}
      onClose={onClose}
      footer={
        <>
          {!!refusal && <Callout tone="error" message={refusal} />}
          <Button
            label={t('signOff.confirm')}
            busy={sign.isPending}
            disabled={!online || (needsNote && !note.trim())}
            onPress={() => sign.mutate({ body: { version, note } })}
          />
        </>
      }
    >
      <View className="gap-4">
        <Verdict items={items} />
        <Text tone="muted">{t('signOff.body')}</Text>
        <TextField
          label={t(needsNote ? 'signOff.note' : 'signOff.noteOptional')}
          hint={needsNote ? t('signOff.noteHint') : undefined}
          value={note}
          onChangeText={setNote}
        />
      </View>
    </Sheet>
  );
}

export function ExportButton({ day }: { day: string }) {
  const { t } = useTranslation('books');
  const online = useOnline();
  const exporting = useTask(async () =>
    shareFile({
      name: `florin-reconciliation-${day}.csv`,
      mediaType: 'text/csv',
      content: await callForBytes(reconciliationApi.export, { params: { day } }),
    }),
  );
  return (
    <Button
      variant="secondary"
      icon={Download}
      label={t('signOff.export', { date: showDate(day) })}
      busy={exporting.isPending}
      disabled={!online}
      onPress={() => exporting.mutate()}
    />
  );
}
