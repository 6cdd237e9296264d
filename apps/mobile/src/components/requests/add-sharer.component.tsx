import { normaliseHandle } from '@florin/banking';
import { payeesApi } from '@florin/contract';
import AtSign from 'lucide-react-native/icons/at-sign';
import Link from 'lucide-react-native/icons/link';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useApiMutation } from '@/api/useApiMutation';
import { ListRow } from '@/components/shared/list-row.component';
import { TextField } from '@/components/shared/text-field.component';
import type { Sharer, Shares } from '@/hooks/requests/useShares';
import { KnownPeople } from './known-people.component';

/** "ben" could be a handle or a name, so the user chooses, and no stranger is asked by mistake. */
export function AddSharer({ shares }: { shares: Shares }) {
  const { t } = useTranslation('requests');
  const [text, setText] = useState('');
  const check = useApiMutation(payeesApi.check, { onError: 'inline' });
  const handles = shares.people.map(person => person.handle);
  const handle = normaliseHandle(text).unwrapOr(undefined);
  const name = /^\s*[@＠]/.test(text) ? '' : text.trim();
  const isRepeat = handle !== undefined && handles.includes(handle);

  function add(person: Sharer) {
    shares.add(person);
    setText('');
    check.reset();
  }
  const addByHandle = () =>
    check.mutate(
      { body: { to: { handle: handle ?? text } } },
      { onSuccess: payee => add({ handle, name: payee.name }) },
    );

  return (
    <View className="gap-2">
      <TextField
        label={t('shares.add')}
        hint={isRepeat ? t('shares.already', { handle }) : t('shares.addHint')}
        autoComplete="off"
        autoCorrect={false}
        value={text}
        error={check.error?.message}
        onChangeText={typed => {
          check.reset();
          setText(typed);
        }}
        onSubmitEditing={() => {
          if (!name && text) addByHandle();
          else if (name && !handle) add({ name });
        }}
      />
      <View>
        {!!handle && !isRepeat && (
          <ListRow
            icon={AtSign}
            title={t('shares.addHandle', { handle })}
            disabled={check.isPending}
            onPress={addByHandle}
          />
        )}
        {!!name && (
          <ListRow
            icon={Link}
            title={t('shares.addName', { name })}
            onPress={() => add({ name })}
          />
        )}
        {!text && <KnownPeople except={handles} onPick={add} />}
      </View>
    </View>
  );
}
