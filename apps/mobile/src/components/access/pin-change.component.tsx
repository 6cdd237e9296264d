import { authApi, isAcceptablePin, meApi } from '@florin/contract';
import { useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { call } from '@/api/call';
import { toRefusal } from '@/api/refusal';
import { keyOf } from '@/api/useApi';
import { Button } from '@/components/shared/button.component';
import { PinEntry } from '@/components/shared/pin-entry.component';
import { Screen } from '@/components/shared/screen.component';
import { useAccountForm } from '@/hooks/access/useAccountForm';
import { usePinCheck } from '@/hooks/usePinCheck';
import { biometrics } from '@/platform/biometrics';
import { offlinePin } from '@/platform/offline-pin';
import { updateUser } from '@/state/session.state';
import { FormScreen, PasswordField } from './account-fields.component';

interface Proof {
  confirmation?: string;
  password?: string;
}

interface Props {
  /** How the user shows that the account is theirs. A first PIN needs nothing. */
  by: 'nothing' | 'pin' | 'password';
  onDone: () => void;
  onBack?: () => void;
}

/** Sets the PIN: the proof if one is needed, then the new PIN twice. */
export function PinChange({ by, onDone, onBack }: Props) {
  const client = useQueryClient();
  const [asking, setAsking] = useState(by);
  const [proof, setProof] = useState<Proof>({});
  const [refusal, setRefusal] = useState<string>();

  const proceed = (given: Proof) => {
    setProof(given);
    setAsking('nothing');
  };

  async function save(pin: string) {
    const { confirmation, password } = proof;
    try {
      await call(meApi.setPin, { body: { pin, password } }, { confirmation });
    } catch (error) {
      const { code, message } = toRefusal(error);
      if (code !== 'wrong_password' && code !== 'confirmation_required') return message;
      setRefusal(password ? message : undefined);
      setAsking('password');
      return undefined;
    }
    // A new PIN ends the device key.
    await Promise.allSettled([
      offlinePin.keep(pin),
      biometrics.forget(),
      client.cancelQueries({ queryKey: keyOf(meApi.get) }),
    ]);
    updateUser({ hasPin: true, biometricEnabled: false });
    onDone();
    return undefined;
  }

  if (asking === 'pin')
    return <CurrentPin onGiven={proceed} onForgotten={() => setAsking('password')} />;
  if (asking === 'password')
    return <Password refusal={refusal} onGiven={proceed} onBack={onBack} />;
  return <NewPin save={save} onBack={onBack} />;
}

function CurrentPin({
  onGiven,
  onForgotten,
}: {
  onGiven: (proof: Proof) => void;
  onForgotten: () => void;
}) {
  const { t } = useTranslation('access');
  const check = usePinCheck(
    async confirmation => {
      await call(authApi.unlock, {}, { confirmation });
      onGiven({ confirmation });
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

function Password({
  refusal,
  onGiven,
  onBack,
}: {
  refusal?: string;
  onGiven: (proof: Proof) => void;
  onBack?: () => void;
}) {
  const { t } = useTranslation(['access', 'common']);
  const form = useAccountForm({ password: '' }, async proof => onGiven(proof));
  return (
    <FormScreen
      title={t('pin.byPassword')}
      subtitle={t('pin.byPasswordHint')}
      onBack={onBack}
      form={form}
      submitLabel={t('common:continue')}
    >
      <PasswordField
        control={form.control}
        name="password"
        autoFocus
        error={refusal}
        onSubmitEditing={form.submit}
      />
    </FormScreen>
  );
}

/** `save` gives a message if the PIN could not be saved. */
function NewPin({
  save,
  onBack,
}: {
  save: (pin: string) => Promise<string | undefined>;
  onBack?: () => void;
}) {
  const { t } = useTranslation('access');
  const [first, setFirst] = useState<string>();
  const [error, setError] = useState<string>();

  async function take(pin: string) {
    if (first === undefined) {
      const acceptable = isAcceptablePin(pin);
      setError(acceptable ? undefined : t('pin.weak'));
      if (acceptable) setFirst(pin);
    } else if (pin === first) {
      setError(await save(pin));
    } else {
      setFirst(undefined);
      setError(t('pin.mismatch'));
    }
  }

  return (
    <Screen
      title={t(first ? 'pin.repeat' : 'pin.choose')}
      subtitle={t(first ? 'pin.repeatHint' : 'pin.chooseHint')}
      onBack={first ? () => setFirst(undefined) : onBack}
    >
      <PinEntry error={error} onComplete={take} />
    </Screen>
  );
}
