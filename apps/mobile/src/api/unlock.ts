import { authApi } from '@florin/contract';
import { onlineManager } from '@tanstack/react-query';
import { offlinePin } from '@/platform/offline-pin';
import { setLocked } from '@/state/session.state';
import { call } from './call';
import { withDeviceToken } from './device-token';
import { Refusal, toRefusal } from './refusal';
import { signOut } from './sign-out';

const UNLOCK_TIMEOUT_MS = 6000;

async function checkOnDevice(pin: string) {
  const verdict = await offlinePin.check(pin);
  if (verdict === 'right') return;
  if (verdict === 'unknown') throw new Refusal('no_answer');
  if (verdict.attemptsLeft === 0) await signOut('wrongPins');
  throw new Refusal({
    type: 'about:blank',
    title: '',
    status: 403,
    code: 'wrong_pin',
    detail: '',
    ...verdict,
  });
}

/** The API checks the PIN. If it cannot be reached, the device does, to open the offline view. */
export async function unlock(confirmation: string, pin?: string) {
  const answered =
    onlineManager.isOnline() &&
    (await call(authApi.unlock, await withDeviceToken({}), {
      confirmation,
      timeoutMs: UNLOCK_TIMEOUT_MS,
    }).then(
      () => true,
      error => {
        const refusal = toRefusal(error);
        if (refusal.isFinal || refusal.code === 'cancelled') throw refusal;
        return false;
      },
    ));

  // With no PIN the confirmation is the device key, which only a face or finger released.
  if (pin) await (answered ? offlinePin.keep(pin) : checkOnDevice(pin));
  setLocked(false);
}
