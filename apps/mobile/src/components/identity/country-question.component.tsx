import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import { Button } from '@/components/shared/button.component';
import { EmptyState } from '@/components/shared/empty-state.component';
import { ListRow } from '@/components/shared/list-row.component';
import { SearchField } from '@/components/shared/search-field.component';
import { findCountries, showCountry } from '@/locales/countries';
import { Question, type StepPosition } from './question.component';

interface Props {
  position: StepPosition;
  value: string;
  onChange: (code: string) => void;
}

export function CountryQuestion({ position, value, onChange }: Props) {
  const { t } = useTranslation('identity');
  const [search, setSearch] = useState('');
  const choose = (code: string) => {
    onChange(code);
    position.onNext();
  };

  return (
    <Question
      position={position}
      title={t('country.title')}
      scroll={false}
      footer={
        !!value &&
        !search && (
          <Button
            label={t('country.keep', { country: showCountry(value) })}
            onPress={position.onNext}
          />
        )
      }
    >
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
