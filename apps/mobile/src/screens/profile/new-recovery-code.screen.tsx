import { meApi } from '@florin/contract';
import { useTranslation } from 'react-i18next';
import { useApiMutation } from '@/api/useApiMutation';
import { FormScreen, PasswordField } from '@/components/access/account-fields.component';
import { useAccountForm } from '@/hooks/access/useAccountForm';
import type { ScreenProps } from '@/navigation/routes';
import { RecoveryCodeScreen } from '../access/recovery-code.screen';

export function NewRecoveryCodeScreen({ navigation }: ScreenProps<'NewRecoveryCode'>) {
  const { t } = useTranslation('access');
  const renew = useApiMutation(meApi.renewRecoveryCode, {
    summary: t('newCode.submit'),
    onError: 'inline',
  });
  const form = useAccountForm({ password: '' }, body => renew.mutateAsync({ body }));

  if (renew.data)
    return <RecoveryCodeScreen code={renew.data.recoveryCode} onSaved={navigation.goBack} />;
  return (
    <FormScreen
      title={t('newCode.title')}
      subtitle={t('newCode.subtitle')}
      form={form}
      submitLabel={t('newCode.submit')}
    >
      <PasswordField
        control={form.control}
        name="password"
        autoFocus
        onSubmitEditing={form.submit}
      />
    </FormScreen>
  );
}
