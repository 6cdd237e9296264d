import { getFieldSchema, getFieldType, type OfferField } from '@florin/contract';
import { useTranslation } from 'react-i18next';
import { View, type TextInputProps } from 'react-native';
import { ChipField } from '@/components/shared/chip-field.component';
import { Select } from '@/components/shared/select.component';
import { TextField } from '@/components/shared/text-field.component';
import { Text } from '@/components/shared/text.component';
import { Toggle } from '@/components/shared/toggle.component';
import { showChoice } from './offer-fields';

interface Props {
  field: OfferField;
  value: string;
  onChange: (value: string) => void;
  /** Replaces the choices in the field's schema, for example with the partners' names. */
  choices?: readonly string[];
  error?: string;
}

const KEYBOARDS: Partial<Record<OfferField | ReturnType<typeof getFieldType>, TextInputProps>> = {
  pounds: { inputMode: 'decimal' },
  rate: { inputMode: 'decimal' },
  whole: { inputMode: 'numeric' },
  day: { keyboardType: 'numbers-and-punctuation' },
  code: { autoCapitalize: 'characters', autoCorrect: false },
  url: { inputMode: 'url', autoCapitalize: 'none', autoCorrect: false },
  summary: { multiline: true },
};

/** The input for one field of an offer. The API parses its text like a spreadsheet cell. */
export function CellInput({ field, value, onChange, choices, error }: Props) {
  const { t } = useTranslation('catalogue');
  const label = t(`fields.${field}`);
  const type = getFieldType(field);
  const schema: { title?: string; enum?: readonly string[] } = getFieldSchema(field);
  const options = choices ?? schema.enum;

  if (!options && type !== 'yesOrNo') {
    return (
      <TextField
        {...(KEYBOARDS[field] ?? KEYBOARDS[type])}
        label={label}
        value={value}
        onChangeText={onChange}
        error={error}
        placeholder={type === 'day' ? t('editor.datePlaceholder') : undefined}
        leading={type === 'pounds' && <Text tone="muted">{t('editor.poundsMark')}</Text>}
        trailing={type === 'rate' && <Text tone="muted">{t('editor.rateMark')}</Text>}
      />
    );
  }

  return (
    <View className="gap-1">
      {!options ? (
        <Toggle label={label} value={value === 'yes'} onChange={on => onChange(on ? 'yes' : '')} />
      ) : type === 'choice' ? (
        <ChipField
          wrap
          label={label}
          value={value}
          onChange={onChange}
          options={options.map(choice => ({ value: choice, label: showChoice(choice) }))}
        />
      ) : (
        <Select
          label={label}
          placeholder={t('choose')}
          value={value}
          onChange={onChange}
          options={options.map(name => ({ value: name, label: name }))}
        />
      )}
      {!!error && (
        <Text role="alert" variant="small" tone="negative">
          {error}
        </Text>
      )}
    </View>
  );
}
