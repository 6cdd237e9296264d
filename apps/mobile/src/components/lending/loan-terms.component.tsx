import { LOAN_TERMS, type CryptoAsset } from '@florin/money';
import { useTranslation } from 'react-i18next';
import { FactRow } from '@/components/shared/fact-row.component';
import { showNumber } from '@/locales/numbers';
import { showPrice } from '@/locales/rates';

interface Props {
  asset: CryptoAsset;
  ltv: string | null;
  liquidationPrice: string;
  price: string | null;
}

/** The figures of an open loan, or of one about to be taken. */
export function LoanTerms({ asset, ltv, liquidationPrice, price }: Props) {
  const { t } = useTranslation('lending');
  const { interest, warning, liquidation } = LOAN_TERMS;
  return (
    <>
      {ltv && (
        <FactRow
          label={t('facts.ltv')}
          value={showNumber(ltv, { style: 'percent', maximumFractionDigits: 2 })}
          note={t('facts.ltvNote', { warning: Number(warning), liquidation: Number(liquidation) })}
        />
      )}
      <FactRow
        label={t('facts.rate')}
        value={t('facts.rateValue', { interest: Number(interest) })}
        note={t('facts.rateNote')}
      />
      <FactRow
        label={t('facts.liquidationPrice')}
        value={showPrice(liquidationPrice, 'GBP')}
        note={price ? t('facts.priceNote', { asset, price: showPrice(price, 'GBP') }) : undefined}
      />
    </>
  );
}
