import { authApi } from '@florin/contract';
import { useTranslation } from 'react-i18next';
import { call } from '@/api/call';
import { withDeviceToken } from '@/api/device-token';
import {
  EmailField,
  FormScreen,
  PasswordField,
  RecoveryCodeField,
} from '@/components/access/account-fields.component';
import { useAccountForm } from '@/hooks/access/useAccountForm';
import { beginSession } from '@/state/session.state';

export function RecoverScreen() {
  const { t } = useTranslation('access');
  const form = useAccountForm({ email: '', recoveryCode: '', password: '' }, async body =>
    beginSession(await call(authApi.recover, await withDeviceToken(body))),
  );
  const { control, setFocus } = form;

  return (
    <FormScreen
      title={t('recover.title')}
      subtitle={t('recover.subtitle')}
      form={form}
      submitLabel={t('recover.submit')}
    >
      <EmailField
        control={control}
        name="email"
        autoFocus
        onSubmitEditing={() => setFocus('recoveryCode')}
      />
      <RecoveryCodeField
        control={control}
        name="recoveryCode"
        onSubmitEditing={() => setFocus('password')}
      />
      <PasswordField
        control={control}
        name="password"
        label={t('newPassword')}
        isNew
        onSubmitEditing={form.submit}
      />
    </FormScreen>
  );
}
