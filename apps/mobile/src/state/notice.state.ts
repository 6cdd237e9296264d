import { create } from 'zustand';
import { resetWithSession } from './session.state';

interface Notice {
  message: string;
  title?: string;
  tone?: 'info' | 'success' | 'error';
  onPress?: () => void;
}

/** `height` is the room that the notice takes at the top of the screen. */
export const useNotice = create<{ notice: Notice | null; height: number }>(() => ({
  notice: null,
  height: 0,
}));

/** Shows a message at the top of the screen for a few seconds. */
export const notify = (notice: Notice | string) =>
  useNotice.setState({ notice: typeof notice === 'string' ? { message: notice } : notice });

export const dismissNotice = () => useNotice.setState({ notice: null });

resetWithSession(dismissNotice);
