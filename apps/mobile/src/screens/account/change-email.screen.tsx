import { ownAccountApi } from '@florin/contract';
import { useTranslation } from 'react-i18next';
import { useApiMutation } from '@/api/useApiMutation';
import {
  EmailField,
  FormScreen,
  PasswordField,
} from '@/components/access/account-fields.component';
import { useAccountForm } from '@/hooks/access/useAccountForm';
import type { ScreenProps } from '@/navigation/routes';
import { notify } from '@/state/notice.state';
import { updateUser, useUser } from '@/state/session.state';

export function ChangeEmailScreen({ navigation }: ScreenProps<'ChangeEmail'>) {
  const { t } = useTranslation('profile');
  const { email } = useUser();
  const change = useApiMutation(ownAccountApi.changeEmail, {
    summary: t('email.title'),
    onError: 'inline',
    onSuccess(user) {
      updateUser(user);
      notify({ message: t('email.changed', { email: user.email }), tone: 'success' });
      navigation.goBack();
    },
  });
  const form = useAccountForm({ email: '', password: '' }, body => change.mutateAsync({ body }));

  return (
    <FormScreen
      title={t('email.title')}
      subtitle={t('email.subtitle', { email })}
      form={form}
      submitLabel={t('email.submit')}
    >
      <EmailField
        control={form.control}
        name="email"
        label={t('email.label')}
        autoFocus
        onSubmitEditing={() => form.setFocus('password')}
      />
      <PasswordField control={form.control} name="password" onSubmitEditing={form.submit} />
    </FormScreen>
  );
}
