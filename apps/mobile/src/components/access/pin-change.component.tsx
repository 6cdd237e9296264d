import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { toRefusal } from '@/api/refusal';
import { Button } from '@/components/shared/button.component';
import { useSavePin, type PinProof } from '@/hooks/access/useSavePin';
import { useSignOut } from '@/hooks/access/useSignOut';
import { NewPin } from './new-pin.component';
import { CurrentPin, Password, RecoveryCode, SecondProofChoice } from './pin-proofs.component';
import { SelfieReset } from './selfie-reset.component';

type Step =
  | { asks: 'currentPin' | 'password' }
  | { asks: 'secondProof' | 'recoveryCode' | 'selfie'; password: string }
  | { asks: 'newPin'; proof: PinProof };

const FIRST_STEPS = {
  nothing: { asks: 'newPin', proof: {} },
  pin: { asks: 'currentPin' },
  password: { asks: 'password' },
} as const;

interface Props {
  /** How the user shows that the account is theirs. A first PIN needs nothing. */
  by: keyof typeof FIRST_STEPS;
  onDone: () => void;
  /** Called when the user leaves with the PIN unchanged, or sends a selfie for review. */
  onLeave?: () => void;
}

/** Sets the PIN: asks for proof of ownership if it is needed, then for the new PIN twice. */
export function PinChange({ by, onDone, onLeave }: Props) {
  const { t } = useTranslation('access');
  const savePin = useSavePin();
  const signOut = useSignOut();
  const firstStep = FIRST_STEPS[by];
  const [step, setStep] = useState<Step>(firstStep);

  const onProved = (proof: PinProof) => setStep({ asks: 'newPin', proof });
  const askPassword = () => setStep({ asks: 'password' });
  const askSecondProof = (password: string) => setStep({ asks: 'secondProof', password });
  const startAgain = () => setStep(firstStep);

  async function save(pin: string, proof: PinProof) {
    try {
      await savePin(pin, proof);
    } catch (error) {
      // The proof has expired, or another device has changed the PIN or password. Ask again.
      const { code } = toRefusal(error);
      if (code === 'wrong_pin') return setStep({ asks: 'currentPin' });
      if (code === 'wrong_password' || code === 'confirmation_required') return askPassword();
      throw error;
    }
    onDone();
  }

  switch (step.asks) {
    case 'currentPin':
      return <CurrentPin onProved={onProved} onForgotten={askPassword} />;
    case 'password':
      return (
        <Password
          onProved={onProved}
          onNewDevice={askSecondProof}
          onBack={by === 'password' ? onLeave : startAgain}
        />
      );
    case 'secondProof':
      return (
        <SecondProofChoice onChoose={asks => setStep({ ...step, asks })} onBack={askPassword} />
      );
    case 'recoveryCode':
      return (
        <RecoveryCode
          password={step.password}
          onProved={onProved}
          onBack={() => askSecondProof(step.password)}
        />
      );
    case 'selfie':
      return (
        <SelfieReset
          password={step.password}
          onSent={onLeave ?? startAgain}
          onBack={() => askSecondProof(step.password)}
        />
      );
    case 'newPin':
      return (
        <NewPin
          save={pin => save(pin, step.proof)}
          onBack={onLeave}
          footer={
            by === 'nothing' && (
              <Button variant="link" label={t('signOut.label')} onPress={signOut} />
            )
          }
        />
      );
  }
}
