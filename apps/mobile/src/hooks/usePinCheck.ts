import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { toRefusal } from '@/api/refusal';
import { haptics } from '@/platform/haptics';
import { useDeviceKey } from './useDeviceKey';

/** The props of a `PinEntry` that proves who the user is. It offers biometrics first, if on. */
export function usePinCheck(
  submit: (confirmation: string, pin?: string) => Promise<void>,
  { pinOnly = false, prompt }: { pinOnly?: boolean; prompt?: string } = {},
) {
  const { t } = useTranslation();
  const releaseKey = useDeviceKey();
  const [error, setError] = useState<string>();
  const [busy, setBusy] = useState(false);
  const underWay = useRef(false);

  async function attempt(confirm: () => Promise<string | undefined>, pin?: string) {
    if (underWay.current) return;
    underWay.current = true;
    setBusy(true);
    try {
      const confirmation = await confirm();
      if (confirmation) await submit(confirmation, pin);
      setError(undefined);
    } catch (failure) {
      const { problem, message } = toRefusal(failure);
      const count = problem?.attemptsLeft;
      haptics.failure();
      setError(pin && count !== undefined ? t('pin.wrong', { count }) : message);
    }
    underWay.current = false;
    setBusy(false);
  }

  const onBiometrics =
    releaseKey && !pinOnly ? () => void attempt(() => releaseKey(prompt)) : undefined;
  const offerFirst = useRef(onBiometrics);
  useEffect(() => offerFirst.current?.(), []);

  return {
    error,
    busy,
    onBiometrics,
    onComplete: (pin: string) => attempt(async () => `pin ${pin}`, pin),
  };
}
