import { useTranslation } from 'react-i18next';
import { Button } from '@/components/shared/button.component';
import { Callout } from '@/components/shared/callout.component';
import { CopyRow } from '@/components/shared/copy-row.component';
import { Screen } from '@/components/shared/screen.component';
import { markRecoveryCodeSaved } from '@/state/session.state';

export function RecoveryCodeScreen({ code, onSaved }: { code: string; onSaved?: () => void }) {
  const { t } = useTranslation('access');
  const confirm = () => {
    markRecoveryCodeSaved(code);
    onSaved?.();
  };
  return (
    <Screen
      title={t('recoveryCode.title')}
      subtitle={t('recoveryCode.subtitle')}
      footer={<Button label={t('recoveryCode.saved')} onPress={confirm} />}
    >
      <CopyRow label={t('recover.code')} value={code} />
      <Callout tone="warning" className="mt-5" message={t('recoveryCode.warning')} />
    </Screen>
  );
}
