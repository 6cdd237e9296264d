import { isAcceptablePin } from '@florin/contract';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { toRefusal } from '@/api/refusal';
import { PinEntry } from '@/components/shared/pin-entry.component';
import { Screen, type ScreenLayout } from '@/components/shared/screen.component';

interface Props extends Pick<ScreenLayout, 'onBack' | 'footer'> {
  /** If saving fails, the error is shown and the PIN can be entered again. */
  save: (pin: string) => Promise<void>;
}

/** Asks for a new PIN twice. */
export function NewPin({ save, onBack, footer }: Props) {
  const { t } = useTranslation('access');
  const [first, setFirst] = useState<string>();
  const [error, setError] = useState<string>();

  async function take(pin: string) {
    if (first === undefined) {
      const acceptable = isAcceptablePin(pin);
      setError(acceptable ? undefined : t('pin.weak'));
      if (acceptable) setFirst(pin);
    } else if (pin === first) {
      setError(undefined);
      await save(pin).catch(failure => setError(toRefusal(failure).message));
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
      footer={footer}
    >
      <PinEntry error={error} onComplete={take} />
    </Screen>
  );
}
