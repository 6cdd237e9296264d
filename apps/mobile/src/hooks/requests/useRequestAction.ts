import { requestsApi } from '@florin/contract';
import { useTranslation } from 'react-i18next';
import { useApiMutation } from '@/api/useApiMutation';
import { useOnline } from '@/hooks/useOnline';
import { ask } from '@/state/question.state';

/** The props of a button that closes a request, once the user has agreed to. */
export function useRequestAction(action: 'decline' | 'cancel' | 'settle', id: string) {
  const { t } = useTranslation('requests');
  const mutation = useApiMutation(requestsApi[action]);
  const question = { ...t(action, { returnObjects: true }), destructive: action !== 'settle' };
  const confirm = async () => {
    if (await ask(question)) mutation.mutate({ params: { id } });
  };
  return {
    label: question.confirmLabel,
    busy: mutation.isPending,
    disabled: !useOnline(),
    onPress: () => void confirm(),
  };
}
