import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/shared/button.component';
import { Callout } from '@/components/shared/callout.component';
import { OfflineCallout } from '@/components/shared/query-state.component';
import { Screen } from '@/components/shared/screen.component';
import { useOnline } from '@/hooks/useOnline';
import { ReasonField } from './reason-field.component';

interface Props {
  title: string;
  subtitle: string;
  mutation: { isPending: boolean; error: { message: string } | null };
  /** Undefined until the fields above the reason are right. */
  onPropose?: (note: string) => void;
  children: ReactNode;
}

/** A screen that proposes a correction: its own fields, then the reason. */
export function ProposalForm({ title, subtitle, mutation, onPropose, children }: Props) {
  const { t } = useTranslation('books');
  const online = useOnline();
  const [note, setNote] = useState('');
  return (
    <Screen
      title={title}
      subtitle={subtitle}
      footer={
        <>
          {mutation.error && <Callout tone="error" message={mutation.error.message} />}
          <OfflineCallout />
          <Button
            label={t('corrections.propose')}
            busy={mutation.isPending}
            disabled={!online || !onPropose || !note.trim()}
            onPress={() => onPropose?.(note)}
          />
        </>
      }
    >
      <View className="gap-4">
        {children}
        <ReasonField value={note} onChangeText={setNote} />
      </View>
    </Screen>
  );
}
