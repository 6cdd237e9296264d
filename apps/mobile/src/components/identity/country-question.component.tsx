import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import { EmptyState } from '@/components/shared/empty-state.component';
import { ListRow } from '@/components/shared/list-row.component';
import { SearchField } from '@/components/shared/search-field.component';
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
      <SearchField label={t('country.search')} value={search} onChangeText={setSearch} />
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
