import type { Endpoint } from '@florin/contract';
import { create } from 'zustand';
import { Refusal, toRefusal } from '@/api/refusal';
import { resetWithSession } from './session.state';

export interface ConfirmationRequest {
  /** What is being confirmed: "Send £40.00 to Ada". */
  summary?: string;
  pinOnly: boolean;
  /** Rejects only when the PIN or key was wrong, which leaves the sheet open for another try. */
  submit(confirmation: string): Promise<void>;
  cancel(): void;
  /** The call has left, and nothing on this side can stop it. */
  isSent: boolean;
}

export const useConfirmation = create<{ request: ConfirmationRequest | null }>(() => ({
  request: null,
}));

const cancelOpen = () => useConfirmation.getState().request?.cancel();

/** Takes back a request for the PIN, unless it is too late. */
export function withdrawConfirmation() {
  if (!useConfirmation.getState().request?.isSent) cancelOpen();
}

/** Runs `attempt`, first asking for the PIN or biometrics if the endpoint needs them. */
export function withConfirmation<T>(
  { confirm }: Endpoint,
  attempt: (confirmation?: string) => Promise<T>,
  summary?: string,
): Promise<T> {
  if (!confirm) return attempt();
  cancelOpen();
  return new Promise<T>((resolve, reject) => {
    const close = () =>
      useConfirmation.setState(now => (now.request === request ? { request: null } : now));
    const request: ConfirmationRequest = {
      summary,
      pinOnly: confirm === 'pin',
      isSent: false,
      async submit(confirmation) {
        // A face or finger can be read after the request was taken back.
        if (useConfirmation.getState().request !== request) return;
        request.isSent = true;
        try {
          resolve(await attempt(confirmation));
        } catch (error) {
          request.isSent = false;
          const { code } = toRefusal(error);
          if (code === 'wrong_pin' || code === 'confirmation_required') throw error;
          reject(error);
        }
        close();
      },
      cancel() {
        close();
        reject(new Refusal('cancelled'));
      },
    };
    useConfirmation.setState({ request });
  });
}

resetWithSession(cancelOpen);
