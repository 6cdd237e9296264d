import { Keyboard } from 'react-native';
import { create } from 'zustand';
import { resetWithSession } from './session.state';

interface Question {
  title: string;
  body?: string;
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
  /** May be asked on the lock screen. */
  overLock?: boolean;
}

export const useQuestion = create<{ open: (Question & { answer(yes: boolean): void }) | null }>(
  () => ({ open: null }),
);

const dismiss = () => useQuestion.getState().open?.answer(false);

/** Asks before something that is hard to undo. `Alert` does nothing on the web. */
export const ask = (question: Question) =>
  new Promise<boolean>(resolve => {
    dismiss();
    Keyboard.dismiss();
    const answer = (yes: boolean) => {
      useQuestion.setState({ open: null });
      resolve(yes);
    };
    useQuestion.setState({ open: { ...question, answer } });
  });

resetWithSession(dismiss);
