import { authApi } from '@florin/contract';
import { useTranslation } from 'react-i18next';
import { call } from '@/api/call';
import { withDeviceToken } from '@/api/device-token';
import {
  EmailField,
  FormScreen,
  PasswordField,
} from '@/components/access/account-fields.component';
import { Button } from '@/components/shared/button.component';
import { useAccountForm } from '@/hooks/access/useAccountForm';
import type { AccessProps } from '@/navigation/params/access';
import { beginSession } from '@/state/session.state';

export function SignInScreen({ navigation }: AccessProps<'SignIn'>) {
  const { t } = useTranslation('access');
  const form = useAccountForm({ email: '', password: '' }, async body =>
    beginSession(await call(authApi.signIn, await withDeviceToken(body))),
  );
  const { control, setFocus } = form;

  return (
    <FormScreen title={t('signIn.title')} form={form} submitLabel={t('welcome.signIn')}>
      <EmailField
        control={control}
        name="email"
        autoFocus
        onSubmitEditing={() => setFocus('password')}
      />
      <PasswordField control={control} name="password" onSubmitEditing={form.submit} />
      <Button
        compact
        variant="link"
        label={t('signIn.forgot')}
        onPress={() => navigation.navigate('Recover')}
      />
    </FormScreen>
  );
}
