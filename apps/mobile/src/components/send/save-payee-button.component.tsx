import { describeRecipient } from '@florin/banking';
import { payeesApi, type Payee } from '@florin/contract';
import Bookmark from 'lucide-react-native/icons/bookmark';
import BookmarkCheck from 'lucide-react-native/icons/bookmark-check';
import { useTranslation } from 'react-i18next';
import { useApiMutation } from '@/api/useApiMutation';
import { IconButton } from '@/components/shared/button.component';
import { usePayees } from '@/hooks/send/usePayees';

export function SavePayeeButton({ to, name }: Pick<Payee, 'to' | 'name'>) {
  const { t } = useTranslation('send');
  const save = useApiMutation(payeesApi.save);
  const remove = useApiMutation(payeesApi.remove);
  const account = describeRecipient(to);
  const id = usePayees().data?.items.find(
    payee => describeRecipient(payee.to) === account,
  )?.savedId;
  return (
    <IconButton
      label={t(id ? 'payees.remove' : 'payees.save', { name })}
      icon={id ? BookmarkCheck : Bookmark}
      active={!!id}
      disabled={save.isPending || remove.isPending}
      onPress={() => (id ? remove.mutate({ params: { id } }) : save.mutate({ body: { to } }))}
    />
  );
}
