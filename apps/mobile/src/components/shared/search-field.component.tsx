import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useEffect, useState } from 'react';
import { useDebounced } from '@/hooks/useDebounced';
import { IconButton } from './button.component';
import { Icon } from './icon.component';
import { TextField, type TextFieldProps } from './text-field.component';

/** A search box. A phone's keyboard would otherwise "correct" names, handles and codes. */
export const SearchField = (field: TextFieldProps) => (
  <TextField
    hideLabel
    placeholder={field.label}
    leading={<Icon icon={Search} size={18} tone="muted" />}
    autoCapitalize="none"
    autoCorrect={false}
    enterKeyHint="search"
    {...field}
  />
);

interface Props extends Omit<TextFieldProps, 'value' | 'onChangeText'> {
  /** A state's setter. It is given the trimmed text once the typing pauses. */
  onSearch: (search: string) => void;
  /** Adds a button that empties the field. */
  clearLabel?: string;
}

/** A search that the API answers. It holds its own text, so that a key redraws only the field. */
export function DebouncedSearchField({ onSearch, clearLabel, defaultValue = '', ...field }: Props) {
  const [text, setText] = useState(defaultValue);
  const search = useDebounced(text.trim());
  useEffect(() => onSearch(search), [onSearch, search]);
  return (
    <SearchField
      {...field}
      value={text}
      onChangeText={setText}
      trailing={
        !!(clearLabel && text) && (
          <IconButton className="-mr-2" label={clearLabel} icon={X} onPress={() => setText('')} />
        )
      }
    />
  );
}
