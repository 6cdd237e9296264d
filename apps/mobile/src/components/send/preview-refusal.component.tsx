import { useTranslation } from 'react-i18next';
import { Callout } from '@/components/shared/callout.component';
import type { Draft } from '@/hooks/send/useDraft';
import { useOtherWallet } from '@/hooks/send/useOtherWallet';
import type { Preview } from '@/hooks/send/usePreview';
import { OtherWalletOffer } from './other-wallet-offer.component';

interface Props {
  draft: Draft;
  preview: Preview;
  onChangeAmount: () => void;
}

/** Why the payment cannot go as it stands, with the best way forward. */
export function PreviewRefusal({ draft, preview: { error, refresh }, onChangeAmount }: Props) {
  const { t } = useTranslation(['send', 'common']);
  const { request, canConvert, amount, recipientCurrency } = draft;
  const knowsWhatArrives = request?.amount !== undefined && amount.asset === recipientCurrency;
  const isShort = error?.code === 'insufficient_funds';
  const other = useOtherWallet(isShort && canConvert && knowsWhatArrives ? request : undefined);
  if (!error) return null;
  if (other)
    return (
      <OtherWalletOffer
        short={draft.currency}
        terms={other}
        onChoose={currency => draft.dispatch({ type: 'otherWalletChosen', currency })}
      />
    );
  return (
    <Callout
      tone="error"
      message={error.message}
      action={
        error.isFinal && error.code !== 'rate_limited'
          ? { label: t('review.changeAmount'), onPress: onChangeAmount }
          : { label: t('common:tryAgain'), onPress: refresh }
      }
    />
  );
}
