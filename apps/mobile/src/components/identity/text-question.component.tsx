import { KycDetails } from '@florin/contract';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/shared/button.component';
import { TextField, type TextFieldProps } from '@/components/shared/text-field.component';
import { readTypedDate } from '@/locales/dates';
import { Question, type StepPosition } from './question.component';

const EARLIEST_BIRTH = '1900-01-01';
const { legalName, address } = KycDetails.properties;

const isGiven = (text: string) => text.trim() !== '';

function isBirthDate(text: string) {
  const date = readTypedDate(text);
  return date !== undefined && date >= EARLIEST_BIRTH && new Date(date) < new Date();
}

const QUESTIONS = {
  legalName: {
    accepts: isGiven,
    field: {
      autoComplete: 'name',
      autoCapitalize: 'words',
      autoCorrect: false,
      maxLength: legalName.maxLength,
    },
  },
  dob: {
    accepts: isBirthDate,
    field: { autoComplete: 'birthdate-full', keyboardType: 'numbers-and-punctuation' },
  },
  address: {
    accepts: isGiven,
    field: { autoComplete: 'street-address', multiline: true, maxLength: address.maxLength },
  },
} satisfies Record<string, { accepts(text: string): boolean; field: Partial<TextFieldProps> }>;

interface Props {
  name: keyof typeof QUESTIONS;
  position: StepPosition;
  value: string;
  onChange: (text: string) => void;
}

export function TextQuestion({ name, position, value, onChange }: Props) {
  const { t } = useTranslation(['identity', 'common']);
  const [tried, setTried] = useState(false);
  const { accepts, field } = QUESTIONS[name];
  const next = () => (accepts(value) ? position.onNext() : setTried(true));

  return (
    <Question
      position={position}
      title={t(`${name}.title`)}
      footer={<Button label={t('common:continue')} onPress={next} />}
    >
      <TextField
        {...field}
        autoFocus
        label={t(`${name}.label`)}
        hint={t(`${name}.hint`)}
        error={tried && !accepts(value) ? t(`${name}.invalid`) : undefined}
        value={value}
        onChangeText={onChange}
        onSubmitEditing={name === 'address' ? undefined : next}
      />
    </Question>
  );
}
