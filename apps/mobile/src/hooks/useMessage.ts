import type { supportApi, transfersApi } from '@florin/contract';
import { useState } from 'react';
import { useApiMutation } from '@/api/useApiMutation';
import { useDiscardGuard } from './useDiscardGuard';

/** What a customer is writing to the desk about one payment or case. Leaving it unsent asks first. */
export function useMessage(
  endpoint: typeof transfersApi.answer | typeof supportApi.write,
  id: string | undefined,
) {
  const [text, setText] = useState('');
  const sending = useApiMutation(endpoint, { onError: 'inline', onSuccess: () => setText('') });
  const isWritten = id !== undefined && text.trim() !== '';
  useDiscardGuard(isWritten && !sending.isPending);

  return {
    text,
    setText,
    isWritten,
    isSending: sending.isPending,
    error: sending.error?.message,
    send: () => id && sending.mutate({ params: { id }, body: { text } }),
  };
}

export type MessageDraft = ReturnType<typeof useMessage>;
