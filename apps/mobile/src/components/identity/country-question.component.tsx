import Search from 'lucide-react-native/icons/search';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import { EmptyState } from '@/components/shared/empty-state.component';
import { Icon } from '@/components/shared/icon.component';
import { ListRow } from '@/components/shared/list-row.component';
import { TextField } from '@/components/shared/text-field.component';
import { findCountries } from '@/locales/countries';
import { Question, type Place } from './question.component';

interface Props {
  place: Place;
  value: string;
  onChange: (code: string) => void;
}

export function CountryQuestion({ place, value, onChange }: Props) {
  const { t } = useTranslation('identity');
  const [search, setSearch] = useState('');
  const choose = (code: string) => {
    onChange(code);
    place.onNext();
  };

  return (
    <Question place={place} title={t('country.title')} scroll={false}>
      <TextField
        hideLabel
        label={t('country.search')}
        placeholder={t('country.search')}
        leading={<Icon icon={Search} tone="muted" />}
        autoCorrect={false}
        value={search}
        onChangeText={setSearch}
      />
      <FlatList
        data={findCountries(search)}
        keyExtractor={country => country.code}
        keyboardShouldPersistTaps="handled"
        initialNumToRender={12}
        renderItem={({ item }) => (
          <ListRow
            title={item.name}
            selected={item.code === value}
            onPress={() => choose(item.code)}
          />
        )}
        ListEmptyComponent={<EmptyState title={t('country.none')} />}
      />
    </Question>
  );
}
