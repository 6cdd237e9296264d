import { marketplaceApi, type MarketOffer } from '@florin/contract';
import Bookmark from 'lucide-react-native/icons/bookmark';
import BookmarkCheck from 'lucide-react-native/icons/bookmark-check';
import { useTranslation } from 'react-i18next';
import { useApiMutation } from '@/api/useApiMutation';
import { IconButton } from '@/components/shared/button.component';
import { useOnline } from '@/hooks/useOnline';
import { notify } from '@/state/notice.state';

const { list, get, saved, opened, save, unsave } = marketplaceApi;
const refreshes = [list, get, saved, opened];

export function SaveButton({ offer, className }: { offer: MarketOffer; className?: string }) {
  const { t } = useTranslation('marketplace');
  const saving = useApiMutation(save, { refreshes, onSuccess: () => notify(t('saving.saved')) });
  const unsaving = useApiMutation(unsave, { refreshes });
  return (
    <IconButton
      className={className}
      label={t(offer.saved ? 'saving.unsave' : 'saving.save', { title: offer.title })}
      icon={offer.saved ? BookmarkCheck : Bookmark}
      active={offer.saved}
      disabled={!useOnline()}
      onPress={() => (offer.saved ? unsaving : saving).mutate({ params: { id: offer.id } })}
    />
  );
}
