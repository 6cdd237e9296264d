import { meApi } from '@florin/contract';
import { useTranslation } from 'react-i18next';
import { useApiMutation } from '@/api/useApiMutation';
import { FormScreen, PasswordField } from '@/components/access/account-fields.component';
import { useAccountForm } from '@/hooks/access/useAccountForm';
import type { ScreenProps } from '@/navigation/routes';
import { notify } from '@/state/notice.state';

export function ChangePasswordScreen({ navigation }: ScreenProps<'ChangePassword'>) {
  const { t } = useTranslation('access');
  const change = useApiMutation(meApi.changePassword, {
    summary: t('changePassword.title'),
    onError: 'inline',
    onSuccess() {
      notify({ message: t('changePassword.changed'), tone: 'success' });
      navigation.goBack();
    },
  });
  const form = useAccountForm({ password: '', newPassword: '' }, body =>
    change.mutateAsync({ body }),
  );
  const { control, setFocus } = form;

  return (
    <FormScreen
      title={t('changePassword.title')}
      subtitle={t('changePassword.subtitle')}
      form={form}
      submitLabel={t('changePassword.submit')}
    >
      <PasswordField
        control={control}
        name="password"
        label={t('changePassword.current')}
        autoFocus
        enterKeyHint="next"
        onSubmitEditing={() => setFocus('newPassword')}
      />
      <PasswordField
        control={control}
        name="newPassword"
        label={t('newPassword')}
        isNew
        onSubmitEditing={form.submit}
      />
    </FormScreen>
  );
}
