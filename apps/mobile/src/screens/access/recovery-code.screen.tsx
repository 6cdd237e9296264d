import { useTranslation } from 'react-i18next';
import { Button } from '@/components/shared/button.component';
import { Callout } from '@/components/shared/callout.component';
import { CopyRow } from '@/components/shared/copy-row.component';
import { Screen } from '@/components/shared/screen.component';
import { forgetRecoveryCode } from '@/state/session.state';

export function RecoveryCodeScreen({ code }: { code: string }) {
  const { t } = useTranslation('access');
  return (
    <Screen
      title={t('recoveryCode.title')}
      subtitle={t('recoveryCode.subtitle')}
      footer={<Button label={t('recoveryCode.saved')} onPress={forgetRecoveryCode} />}
    >
      <CopyRow label={t('recover.code')} value={code} />
      <Callout tone="warning" className="mt-5" message={t('recoveryCode.warning')} />
    </Screen>
  );
}
