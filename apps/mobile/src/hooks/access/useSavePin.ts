import { authApi, meApi } from '@florin/contract';
import { useQueryClient } from '@tanstack/react-query';
import { useRef } from 'react';
import { call } from '@/api/call';
import { toRefusal } from '@/api/refusal';
import { buildQueryKey } from '@/api/useApi';
import { biometrics } from '@/platform/biometrics';
import { offlinePin } from '@/platform/offline-pin';
import { showRecoveryCode, updateUser } from '@/state/session.state';

/** How the user has shown that the account is theirs. A first PIN needs none of these. */
export interface PinProof {
  currentPin?: string;
  password?: string;
  recoveryCode?: string;
}

const buildConfirmation = (pin?: string) => ({ confirmation: pin && `pin ${pin}` });

const isCurrentPin = (pin: string) =>
  call(authApi.unlock, {}, buildConfirmation(pin)).then(
    () => true,
    error => {
      const { code } = toRefusal(error);
      if (code === 'wrong_pin' || code === 'confirmation_required') return false;
      throw error;
    },
  );

/** A reset spends the recovery code. If no new one can be had just now, Home reminds the user. */
const replaceSpentCode = (pin: string, password: string) =>
  call(meApi.renewRecoveryCode, { body: { password } }, buildConfirmation(pin)).then(
    ({ recoveryCode }) => showRecoveryCode(recoveryCode),
    () => updateUser({ recoveryCodeConfirmed: false }),
  );

/** Returns a function that saves a new PIN, and is safe to call again after a lost reply. */
export function useSavePin() {
  const client = useQueryClient();
  const sent = useRef<{ unconfirmedPin?: string; savedPin?: string }>({});

  async function send(pin: string, { currentPin, ...secrets }: PinProof) {
    // If the last try was saved, the old PIN would be refused. A password works in both cases.
    const { unconfirmedPin } = sent.current;
    if (unconfirmedPin && !secrets.password && (await isCurrentPin(unconfirmedPin)))
      sent.current = { savedPin: unconfirmedPin };
    const { savedPin } = sent.current;
    if (savedPin === pin) return;
    try {
      await call(
        meApi.setPin,
        { body: { pin, ...secrets } },
        buildConfirmation(savedPin ?? currentPin),
      );
    } catch (error) {
      if (!toRefusal(error).isFinal) sent.current.unconfirmedPin = pin;
      throw error;
    }
  }

  return async (pin: string, proof: PinProof) => {
    await send(pin, proof);
    if (proof.recoveryCode && proof.password) await replaceSpentCode(pin, proof.password);
    // The API revokes the device key when the PIN changes.
    await Promise.allSettled([
      offlinePin.keep(pin),
      biometrics.forget(),
      client.cancelQueries({ queryKey: buildQueryKey(meApi.get) }),
    ]);
    updateUser({ hasPin: true, biometricEnabled: false });
  };
}
