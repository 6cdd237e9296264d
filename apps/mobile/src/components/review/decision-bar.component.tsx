import {
  FAILURE_REASONS,
  MAX_NOTE_LENGTH,
  type CaseKind,
  type CheckPurpose,
} from '@florin/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/shared/button.component';
import { Callout } from '@/components/shared/callout.component';
import { ChipChoice } from '@/components/shared/chip.component';
import { Sheet } from '@/components/shared/sheet.component';
import { TextField } from '@/components/shared/text-field.component';
import { Text } from '@/components/shared/text.component';
import { Toggle } from '@/components/shared/toggle.component';
import { useDecision, type PayeeRisk, type ReviewAction } from '@/hooks/review/useDecision';
import { useOnline } from '@/hooks/useOnline';

const ACTIONS: Record<CaseKind, ReviewAction[]> = {
  kyc: ['reject', 'approve'],
  transfer: ['ask', 'reject', 'approve'],
};
const ACTION_STYLES = { ask: 'secondary', reject: 'danger', approve: 'primary' } as const;

interface Props {
  kind: CaseKind;
  id: string;
  /** The name of the applicant or the payee. */
  name: string;
  version?: string;
  /** Warnings that the approval sheet repeats, so that the reviewer cannot miss them. */
  cautions?: ReactNode;
  /** Why the identity check was submitted. Payments have no purpose. */
  purpose?: CheckPurpose;
  payee?: PayeeRisk;
}

export function DecisionBar({ kind, id, name, version, cautions, purpose, payee }: Props) {
  const { t } = useTranslation('review');
  const online = useOnline();
  const decision = useDecision(id, version, payee);
  return (
    <View className="flex-row gap-2">
      {ACTIONS[kind].map(act => (
        <Button
          key={act}
          inRow
          variant={ACTION_STYLES[act]}
          label={t(`actions.${act}`)}
          disabled={!online}
          onPress={() => decision.open(act)}
        />
      ))}
      {decision.act && (
        <DecisionSheet
          {...decision}
          act={decision.act}
          kind={kind}
          name={name}
          cautions={cautions}
          purpose={purpose}
          payee={payee}
        />
      )}
    </View>
  );
}

type SheetProps = ReturnType<typeof useDecision> & Omit<Props, 'id'> & { act: ReviewAction };

function DecisionSheet({ kind, name, cautions, purpose, payee, act, ...decision }: SheetProps) {
  const { t } = useTranslation(['review', 'customers']);
  const subject = purpose && purpose !== 'identity' ? purpose : kind;
  const words = act === 'ask' ? ('askSheet' as const) : (`${subject}Sheet.${act}` as const);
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
            busy={decision.busy && !decision.restricts}
            disabled={decision.busy && decision.restricts}
            onPress={() => decision.submit()}
          />
          {payee && act === 'reject' && (
            <Button
              variant="secondary"
              label={t('customers:flagged.rejectAndRestrict')}
              busy={decision.busy && decision.restricts}
              disabled={decision.busy && !decision.restricts}
              onPress={() => decision.submit({ restrict: true })}
            />
          )}
        </>
      }
    >
      <View className="gap-4">
        {act === 'approve' && cautions}
        {act !== 'ask' && <Text tone="muted">{t(`${subject}Sheet.${act}.body`, { name })}</Text>}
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
        {payee && act === 'reject' && (
          <Toggle
            label={t('customers:flagged.fraud')}
            subtitle={t('customers:flagged.fraudDetail')}
            value={!!decision.fraud}
            onChange={decision.setFraud}
          />
        )}
        {payee?.isKnownFraud && act === 'approve' && (
          <Toggle
            label={t('customers:flagged.clearPayee')}
            subtitle={t('customers:flagged.clearPayeeDetail')}
            value={decision.clearPayee}
            onChange={decision.setClearPayee}
          />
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
