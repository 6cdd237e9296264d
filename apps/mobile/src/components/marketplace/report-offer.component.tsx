import {
  MAX_REPORT_LENGTH,
  REPORT_REASONS,
  marketplaceApi,
  type ReportReason,
} from '@florin/contract';
import Flag from 'lucide-react-native/icons/flag';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useApiMutation } from '@/api/useApiMutation';
import { Button } from '@/components/shared/button.component';
import { Callout } from '@/components/shared/callout.component';
import { ListRow } from '@/components/shared/list-row.component';
import { Sheet } from '@/components/shared/sheet.component';
import { TextField } from '@/components/shared/text-field.component';
import { notify } from '@/state/notice.state';

export function ReportOffer({ id }: { id: string }) {
  const { t } = useTranslation(['marketplace', 'catalogue']);
  const [open, setOpen] = useState(false);
  const [reason, setReason] = useState<ReportReason>();
  const [note, setNote] = useState('');
  const report = useApiMutation(marketplaceApi.report, {
    onError: 'inline',
    onSuccess() {
      setOpen(false);
      setReason(undefined);
      setNote('');
      notify({ message: t('report.sent'), tone: 'success' });
    },
  });

  return (
    <>
      <ListRow icon={Flag} title={t('report.open')} onPress={() => setOpen(true)} />
      <Sheet
        open={open}
        title={t('report.reason')}
        onClose={() => setOpen(false)}
        footer={
          <>
            {report.error && <Callout tone="error" message={report.error.message} />}
            <Button
              label={t('report.send')}
              disabled={!reason}
              busy={report.isPending}
              onPress={() => reason && report.mutate({ params: { id }, body: { reason, note } })}
            />
          </>
        }
      >
        <View role="radiogroup" aria-label={t('report.reason')} className="pb-4">
          {REPORT_REASONS.map(each => (
            <ListRow
              key={each}
              title={t(`catalogue:reports.reasons.${each}`)}
              selected={each === reason}
              onPress={() => setReason(each)}
            />
          ))}
        </View>
        <TextField
          multiline
          label={t('report.note')}
          maxLength={MAX_REPORT_LENGTH}
          value={note}
          onChangeText={setNote}
        />
      </Sheet>
    </>
  );
}
