import { marketplaceApi, type MarketOffer } from '@florin/contract';
import Bookmark from 'lucide-react-native/icons/bookmark';
import BookmarkCheck from 'lucide-react-native/icons/bookmark-check';
import { useTranslation } from 'react-i18next';
import { useApiMutation } from '@/api/useApiMutation';
import { IconButton } from '@/components/shared/button.component';
import { useOnline } from '@/hooks/useOnline';
import { notify } from '@/state/notice.state';

const { save, unsave } = marketplaceApi;

export function SaveButton({ offer, className }: { offer: MarketOffer; className?: string }) {
  const { t } = useTranslation('marketplace');
  const saving = useApiMutation(save, { onSuccess: () => notify(t('saving.saved')) });
  const unsaving = useApiMutation(unsave);
  const params = { id: offer.id };
  return (
    <IconButton
      className={className}
      label={t(offer.saved ? 'saving.unsave' : 'saving.save', { title: offer.title })}
      icon={offer.saved ? BookmarkCheck : Bookmark}
      active={offer.saved}
      disabled={!useOnline()}
      onPress={() =>
        offer.saved
          ? unsaving.mutate({ params })
          : saving.mutate({ params, query: offer.pricedFor ?? {} })
      }
    />
  );
}
