import type { TransferPreview } from '@florin/contract';
import type { Asset } from '@florin/money';
import { useTranslation } from 'react-i18next';
import { Callout } from '@/components/shared/callout.component';
import { showMoney } from '@/locales/numbers';

interface Props {
  /** The wallet that cannot cover the payment. */
  short: Asset;
  /** The same payment from a wallet that can. */
  terms: TransferPreview;
  onChoose: (currency: Asset) => void;
}

export function OtherWalletOffer({ short, terms, onChoose }: Props) {
  const { t } = useTranslation('send');
  const { currency, total, recipientGets, recipientCurrency } = terms;
  return (
    <Callout
      tone="warning"
      title={t('review.short', { currency: short })}
      message={t('review.otherWallet', {
        currency,
        total: showMoney(total, currency),
        gets: showMoney(recipientGets, recipientCurrency),
      })}
      action={{ label: t('review.payFrom', { currency }), onPress: () => onChoose(currency) }}
    />
  );
}
