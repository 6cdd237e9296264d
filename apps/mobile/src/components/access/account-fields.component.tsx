import { Email, MIN_PASSWORD_LENGTH } from '@florin/contract';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useState, type ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, IconButton } from '@/components/shared/button.component';
import { Callout } from '@/components/shared/callout.component';
import { FormField, type FormFieldProps } from '@/components/shared/form-field.component';
import { Screen, type ScreenLayout } from '@/components/shared/screen.component';

type Props<Values extends FieldValues> = Omit<FormFieldProps<Values>, 'label'> & { label?: string };

export const NO_AUTOCORRECT = {
  autoCapitalize: 'none',
  autoCorrect: false,
  spellCheck: false,
} as const;

/** Checks typed text against a pattern from the API's schema, before the API does. */
export const matchesPattern = ({ pattern = '' }: { pattern?: string }, text: string) =>
  new RegExp(pattern).test(text);

export function EmailField<Values extends FieldValues>(field: Props<Values>) {
  const { t } = useTranslation('access');
  return (
    <FormField
      {...NO_AUTOCORRECT}
      label={t('email')}
      inputMode="email"
      autoComplete="email"
      textContentType="username"
      enterKeyHint="next"
      rules={{ validate: text => matchesPattern(Email, text) || t('emailInvalid') }}
      {...field}
    />
  );
}

export function PasswordField<Values extends FieldValues>({
  isNew,
  ...field
}: Props<Values> & { isNew?: boolean }) {
  const { t } = useTranslation('access');
  const [shown, setShown] = useState(false);
  const count = MIN_PASSWORD_LENGTH;
  return (
    <FormField
      {...NO_AUTOCORRECT}
      label={t('password')}
      hint={isNew ? t('passwordHint', { count }) : undefined}
      secureTextEntry={!shown}
      autoComplete={isNew ? 'new-password' : 'current-password'}
      enterKeyHint="go"
      rules={
        isNew
          ? { validate: text => text.length >= count || t('passwordShort', { count }) }
          : { required: t('passwordMissing') }
      }
      trailing={
        <IconButton
          label={t(shown ? 'hidePassword' : 'showPassword')}
          icon={shown ? EyeOff : Eye}
          className="-mr-2"
          onPress={() => setShown(!shown)}
        />
      }
      {...field}
    />
  );
}

export function RecoveryCodeField<Values extends FieldValues>(field: Props<Values>) {
  const { t } = useTranslation('access');
  return (
    <FormField
      {...NO_AUTOCORRECT}
      label={t('recover.code')}
      autoComplete="off"
      enterKeyHint="next"
      rules={{ required: t('recover.codeMissing') }}
      {...field}
    />
  );
}

interface FormScreenProps extends Pick<ScreenLayout, 'title' | 'subtitle' | 'onBack'> {
  form: { busy: boolean; refusal?: string; submit(): void };
  submitLabel: string;
  children: ReactNode;
}

export function FormScreen({ form, submitLabel, children, ...screen }: FormScreenProps) {
  return (
    <Screen
      {...screen}
      footer={
        <>
          {!!form.refusal && <Callout tone="error" message={form.refusal} />}
          <Button label={submitLabel} busy={form.busy} onPress={form.submit} />
        </>
      }
    >
      <View className="gap-5">{children}</View>
    </Screen>
  );
}
