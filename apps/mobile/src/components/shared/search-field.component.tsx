import Search from 'lucide-react-native/icons/search';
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
