import { FAILURE_REASONS, MAX_NOTE_LENGTH, type CaseKind } from '@florin/contract';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/shared/button.component';
import { Callout } from '@/components/shared/callout.component';
import { ChipChoice } from '@/components/shared/chip.component';
import { Sheet } from '@/components/shared/sheet.component';
import { TextField } from '@/components/shared/text-field.component';
import { Text } from '@/components/shared/text.component';
import { useDecision, type Act } from '@/hooks/review/useDecision';
import { useOnline } from '@/hooks/useOnline';

const ACTS: Record<CaseKind, Act[]> = {
  kyc: ['reject', 'approve'],
  transfer: ['ask', 'reject', 'approve'],
};
const LOOKS = { ask: 'secondary', reject: 'danger', approve: 'primary' } as const;

interface Props {
  kind: CaseKind;
  id: string;
  /** The applicant, or the payee. */
  name: string;
}

export function DecisionBar({ kind, id, name }: Props) {
  const { t } = useTranslation('review');
  const online = useOnline();
  const decision = useDecision(id);
  return (
    <View className="flex-row flex-wrap gap-2">
      {ACTS[kind].map(act => (
        <Button
          key={act}
          className="grow"
          variant={LOOKS[act]}
          label={t(`actions.${act}`)}
          disabled={!online}
          onPress={() => decision.open(act)}
        />
      ))}
      {decision.act && <DecisionSheet {...decision} act={decision.act} kind={kind} name={name} />}
    </View>
  );
}

type SheetProps = ReturnType<typeof useDecision> & Omit<Props, 'id'> & { act: Act };

function DecisionSheet({ kind, name, act, ...decision }: SheetProps) {
  const { t } = useTranslation('review');
  const words = act === 'ask' ? ('askSheet' as const) : (`${kind}Sheet.${act}` as const);
  const labels = { ask: 'askSheet.label', reject: 'note.label', approve: 'note.optional' } as const;
  return (
    <Sheet
      open
      title={t(`${words}.title`)}
      onClose={() => decision.open(undefined)}
      footer={
        <>
          {!!decision.failure && <Callout tone="error" message={decision.failure} />}
          <Button
            variant={act === 'reject' ? 'danger' : 'primary'}
            label={t(`${words}.confirm`)}
            busy={decision.busy}
            onPress={decision.submit}
          />
        </>
      }
    >
      <View className="gap-4">
        {act !== 'ask' && <Text tone="muted">{t(`${kind}Sheet.${act}.body`, { name })}</Text>}
        {kind === 'kyc' && act === 'reject' && (
          <View className="gap-1">
            <Text variant="label">{t('reason')}</Text>
            <ChipChoice
              wrap
              label={t('reason')}
              value={decision.reason}
              onChange={decision.setReason}
              options={FAILURE_REASONS.map(value => ({ value, label: t(`reasons.${value}`) }))}
            />
          </View>
        )}
        <TextField
          multiline
          label={t(labels[act])}
          hint={t(act === 'ask' ? 'askSheet.hint' : 'note.hint')}
          maxLength={MAX_NOTE_LENGTH}
          value={decision.text}
          onChangeText={decision.setText}
          error={decision.missing}
        />
      </View>
    </Sheet>
  );
}
