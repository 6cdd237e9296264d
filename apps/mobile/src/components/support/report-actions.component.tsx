import { MAX_NOTE_LENGTH, type ReportCase } from '@florin/contract';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AmountField } from '@/components/shared/amount-field.component';
import { Button } from '@/components/shared/button.component';
import { Callout } from '@/components/shared/callout.component';
import { Sheet } from '@/components/shared/sheet.component';
import { TextField } from '@/components/shared/text-field.component';
import { Text } from '@/components/shared/text.component';
import { useReportAction, type ReportAction } from '@/hooks/review/useReportAction';
import { useOnline } from '@/hooks/useOnline';

function listActions({ transaction, reimbursements }: ReportCase): ReportAction[] {
  if (reimbursements.some(({ status }) => status === 'proposed')) return ['write'];
  const isPaidOut = transaction?.type === 'p2p_out' || transaction?.type === 'card_spend';
  return ['write', 'decline', 'answer', ...(isPaidOut ? (['reimburse'] as const) : [])];
}

export function ReportActions({ report }: { report: ReportCase }) {
  const { t } = useTranslation(['desk', 'review']);
  const online = useOnline();
  const { action, ...form } = useReportAction(report);
  const actions = listActions(report);
  const isFinal = action === 'answer' || action === 'decline';
  return (
    <View className="flex-row flex-wrap gap-2">
      {actions.map(each => (
        <Button
          key={each}
          inRow
          className="min-w-32"
          variant={
            each === 'decline' ? 'danger' : each === actions.at(-1) ? 'primary' : 'secondary'
          }
          label={t(`report.actions.${each}`)}
          disabled={!online}
          onPress={() => form.open(each)}
        />
      ))}
      {action && (
        <Sheet
          open
          title={t(`report.${action}.title`)}
          onClose={() => form.open(undefined)}
          footer={
            <>
              {!!form.failure && <Callout tone="error" message={form.failure} />}
              <Button
                variant={action === 'decline' ? 'danger' : 'primary'}
                label={t(`report.${action}.confirm`)}
                disabled={form.isBlocked}
                busy={form.busy}
                onPress={form.submit}
              />
            </>
          }
        >
          <View className="gap-4">
            <Text tone="muted">{t(`report.${action}.body`)}</Text>
            {action === 'reimburse' && (
              <AmountField
                amount={form.amount}
                label={t('report.amount')}
                hint={t('report.amountHint')}
              />
            )}
            <TextField
              multiline
              label={t(`report.${action}.label`)}
              hint={t(action === 'reimburse' ? 'review:note.hint' : 'report.publicHint')}
              maxLength={MAX_NOTE_LENGTH}
              value={form.text}
              onChangeText={form.setText}
              error={form.missing ? t('report.missing') : undefined}
            />
            {isFinal && report.kind === 'complaint' && <Callout message={t('report.ombudsman')} />}
          </View>
        </Sheet>
      )}
    </View>
  );
}
