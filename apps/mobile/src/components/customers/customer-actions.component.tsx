import { MAX_NOTE_LENGTH, type CustomerPage } from '@florin/contract';
import Ban from 'lucide-react-native/icons/ban';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/shared/button.component';
import { Callout } from '@/components/shared/callout.component';
import { Sheet } from '@/components/shared/sheet.component';
import { TextField } from '@/components/shared/text-field.component';
import { Text } from '@/components/shared/text.component';
import type { CustomerAction } from '@/hooks/customers/useCustomerAction';
import { useOnline } from '@/hooks/useOnline';
import { showDateTime } from '@/locales/dates';
import { nameCustomer } from './customer-row.component';

interface Props {
  page: CustomerPage;
  action: CustomerAction;
}

/** The restriction that stands, and any sanctions match that waits. */
export function CustomerAlerts({ page: { restriction, matches }, action }: Props) {
  const { t } = useTranslation(['customers', 'review']);
  const online = useOnline();
  return (
    <View className="gap-2">
      {restriction && (
        <Callout
          tone="warning"
          icon={Ban}
          title={t('restrictedBy', { reviewerHandle: restriction.reviewerHandle ?? '' })}
          message={[showDateTime(restriction.at), restriction.note].filter(Boolean).join('\n')}
        />
      )}
      {matches.map(match => (
        <Callout
          key={match.id}
          tone="error"
          icon={ShieldAlert}
          title={t('match.title')}
          message={`${t('review:screening.detail', match)}\n${t('match.effect')}`}
          action={{
            label: t('clear.action'),
            disabled: !online,
            onPress: () => action.open({ kind: 'clear', id: match.id }),
          }}
        />
      ))}
    </View>
  );
}

export function RestrictionBar({ page: { customer, restriction }, action }: Props) {
  const { t } = useTranslation('customers');
  const kind = restriction ? 'lift' : 'restrict';
  return (
    <>
      <Button
        variant={restriction ? 'secondary' : 'danger'}
        label={t(`${kind}.action`)}
        disabled={!useOnline()}
        onPress={() => action.open({ kind, id: customer.id, version: restriction?.id })}
      />
      <NoteSheet {...action} name={nameCustomer(customer)} />
    </>
  );
}

function NoteSheet({ kind, name, ...action }: CustomerAction & { name: string }) {
  const { t } = useTranslation(['customers', 'review']);
  if (!kind) return null;
  return (
    <Sheet
      open
      title={t(`${kind}.title`)}
      onClose={() => action.open(undefined)}
      footer={
        <>
          {!!action.failure && <Callout tone="error" message={action.failure} />}
          <Button
            variant={kind === 'restrict' ? 'danger' : 'primary'}
            label={t(`${kind}.confirm`)}
            busy={action.busy}
            onPress={action.submit}
          />
        </>
      }
    >
      <View className="gap-4">
        <Text tone="muted">{t(`${kind}.body`, { name })}</Text>
        <TextField
          multiline
          label={t('review:note.label')}
          hint={t('review:note.hint')}
          maxLength={MAX_NOTE_LENGTH}
          value={action.note}
          onChangeText={action.setNote}
          error={action.missing}
        />
      </View>
    </Sheet>
  );
}
