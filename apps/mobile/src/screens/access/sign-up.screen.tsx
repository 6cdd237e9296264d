import { Handle, authApi } from '@florin/contract';
import { useTranslation } from 'react-i18next';
import { call } from '@/api/call';
import { withDeviceToken } from '@/api/device-token';
import {
  EmailField,
  FormScreen,
  PasswordField,
  NO_AUTOCORRECT,
  matchesPattern,
} from '@/components/access/account-fields.component';
import { LegalLinks } from '@/components/profile/legal-links.component';
import { FormField } from '@/components/shared/form-field.component';
import { Text } from '@/components/shared/text.component';
import { useAccountForm } from '@/hooks/access/useAccountForm';
import { beginSession } from '@/state/session.state';

const stripAtSign = (handle: string) => handle.trim().replace(/^@/, '');

export function SignUpScreen() {
  const { t } = useTranslation('access');
  const form = useAccountForm({ email: '', handle: '', password: '' }, async values => {
    const body = { ...values, handle: stripAtSign(values.handle) };
    await beginSession(await call(authApi.signUp, await withDeviceToken(body)), { isNew: true });
  });
  const { control, setFocus } = form;

  return (
    <FormScreen title={t('signUp.title')} form={form} submitLabel={t('welcome.signUp')}>
      <EmailField
        control={control}
        name="email"
        autoFocus
        onSubmitEditing={() => setFocus('handle')}
      />
      <FormField
        {...NO_AUTOCORRECT}
        control={control}
        name="handle"
        label={t('signUp.handle')}
        hint={t('signUp.handleHint')}
        leading={
          <Text aria-hidden tone="muted">
            @
          </Text>
        }
        autoComplete="off"
        enterKeyHint="next"
        rules={{
          validate: text => matchesPattern(Handle, stripAtSign(text)) || t('signUp.handleInvalid'),
        }}
        onSubmitEditing={() => setFocus('password')}
      />
      <PasswordField control={control} name="password" isNew onSubmitEditing={form.submit} />
      <LegalLinks atSignUp />
    </FormScreen>
  );
}
