import { create } from 'zustand';
import { resetWithSession } from './session.state';

export interface ConfirmationRequest {
  /** What is being confirmed: "Send £40.00 to Ada". */
  summary?: string;
  pinOnly: boolean;
  /** Rejects only when the PIN or key was wrong, which leaves the sheet open for another try. */
  submit(confirmation: string): Promise<void>;
  cancel(): void;
  /** The call has been sent, so it can no longer be stopped. */
  isSent: boolean;
}

export const useConfirmation = create<{ request: ConfirmationRequest | null }>(() => ({
  request: null,
}));

export const cancelConfirmation = () => useConfirmation.getState().request?.cancel();

/** Closes the PIN sheet, unless its call has already been sent. */
export function withdrawConfirmation() {
  if (!useConfirmation.getState().request?.isSent) cancelConfirmation();
}

resetWithSession(cancelConfirmation);
