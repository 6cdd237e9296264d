import { useMutation } from '@tanstack/react-query';
import { toRefusal } from '@/api/refusal';
import { notify } from '@/state/notice.state';

/** Runs work such as a download from a button: `isPending` meanwhile, and a notice if it fails. */
export const useTask = <Input = void, Result = unknown>(task: (input: Input) => Promise<Result>) =>
  useMutation({
    mutationFn: task,
    onError(error) {
      const { code, message } = toRefusal(error);
      if (code !== 'cancelled') notify({ message, tone: 'error' });
    },
  });
