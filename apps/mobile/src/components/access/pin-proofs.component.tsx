import { authApi, meApi } from '@florin/contract';
import KeyRound from 'lucide-react-native/icons/key-round';
import ScanFace from 'lucide-react-native/icons/scan-face';
import { useTranslation } from 'react-i18next';
import { call } from '@/api/call';
import { toRefusal } from '@/api/refusal';
import { Button } from '@/components/shared/button.component';
import { ListRow } from '@/components/shared/list-row.component';
import { PinEntry } from '@/components/shared/pin-entry.component';
import { Screen } from '@/components/shared/screen.component';
import { useAccountForm } from '@/hooks/access/useAccountForm';
import type { PinProof } from '@/hooks/access/useSavePin';
import { useSignOut } from '@/hooks/access/useSignOut';
import { usePinCheck } from '@/hooks/usePinCheck';
import { useUser } from '@/state/session.state';
import { FormScreen, PasswordField, RecoveryCodeField } from './account-fields.component';

interface Step {
  /** Called once the API has accepted what was typed. */
  onProved: (proof: PinProof) => void;
  onBack?: () => void;
}

export function CurrentPin({ onProved, onForgotten }: Step & { onForgotten: () => void }) {
  const { t } = useTranslation('access');
  const check = usePinCheck(
    async (confirmation, currentPin) => {
      await call(authApi.unlock, {}, { confirmation });
      onProved({ currentPin });
    },
    { pinOnly: true },
  );
  return (
    <Screen
      title={t('pin.current')}
      footer={<Button variant="link" label={t('pin.forgot')} onPress={onForgotten} />}
    >
      <PinEntry {...check} />
    </Screen>
  );
}

export function Password({
  onProved,
  onNewDevice,
  onBack,
}: Step & { onNewDevice: (password: string) => void }) {
  const { t } = useTranslation(['access', 'common']);
  const { hasPin } = useUser();
  const recover = useSignOut('recovering');
  const form = useAccountForm({ password: '' }, async body => {
    try {
      await call(meApi.checkPinReset, { body });
      onProved(body);
    } catch (error) {
      if (toRefusal(error).code !== 'confirmation_required') throw error;
      onNewDevice(body.password);
    }
  });
  return (
    <FormScreen
      title={t('pin.byPassword')}
      subtitle={t(hasPin ? 'pin.byPasswordHint' : 'pin.firstByPasswordHint')}
      onBack={onBack}
      form={form}
      submitLabel={t('common:continue')}
    >
      <PasswordField
        control={form.control}
        name="password"
        autoFocus
        onSubmitEditing={form.submit}
      />
      <Button compact variant="link" label={t('signIn.forgot')} onPress={recover} />
    </FormScreen>
  );
}

export function SecondProofChoice({
  onChoose,
  onBack,
}: Pick<Step, 'onBack'> & { onChoose: (proof: 'recoveryCode' | 'selfie') => void }) {
  const { t } = useTranslation('access');
  // Only an approved identity check has a selfie to compare with.
  const hasSelfie = useUser().kycStatus === 'passed';
  return (
    <Screen title={t('newDevice.title')} subtitle={t('newDevice.subtitle')} onBack={onBack}>
      <ListRow
        icon={KeyRound}
        title={t('newDevice.code')}
        subtitle={t('newDevice.codeHint')}
        onPress={() => onChoose('recoveryCode')}
      />
      <ListRow
        icon={ScanFace}
        title={t('newDevice.selfie')}
        subtitle={t(hasSelfie ? 'newDevice.selfieHint' : 'newDevice.noSelfie')}
        disabled={!hasSelfie}
        onPress={() => onChoose('selfie')}
      />
    </Screen>
  );
}

export function RecoveryCode({ password, onProved, onBack }: Step & { password: string }) {
  const { t } = useTranslation(['access', 'common']);
  const form = useAccountForm({ recoveryCode: '' }, async ({ recoveryCode }) => {
    const body = { password, recoveryCode };
    await call(meApi.checkPinReset, { body });
    onProved(body);
  });
  return (
    <FormScreen
      title={t('newDevice.enterCode')}
      subtitle={t('newDevice.enterCodeHint')}
      onBack={onBack}
      form={form}
      submitLabel={t('common:continue')}
    >
      <RecoveryCodeField
        control={form.control}
        name="recoveryCode"
        autoFocus
        enterKeyHint="go"
        onSubmitEditing={form.submit}
      />
    </FormScreen>
  );
}
