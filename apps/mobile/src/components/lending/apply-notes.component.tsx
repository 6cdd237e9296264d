import { MAX_OFFER_PENCE, lendingApi, type PartnerProduct } from '@florin/contract';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useApi } from '@/api/useApi';
import { Button } from '@/components/shared/button.component';
import { Text } from '@/components/shared/text.component';
import { useAccess } from '@/hooks/useAccess';
import type { TypedAmount } from '@/hooks/useAmount';
import { changePlan, chooseCategory } from '@/state/market.state';

export function PoolReturn() {
  const { t } = useTranslation('lending');
  const { data } = useApi(lendingApi.poolReturn);
  return data && <Text variant="smallStrong">{t('apply.poolReturn', data)}</Text>;
}

interface Props {
  product: PartnerProduct;
  amount: TypedAmount;
  termMonths: number;
}

/** Opens the Marketplace at the application's figures. It takes only an amount in pounds. */
export function MarketplaceLink({ product, amount, termMonths }: Props) {
  const { t } = useTranslation('lending');
  const navigation = useNavigation();
  if (useAccess()({ access: 'uk' }) !== 'open') return null;
  const isUsable = amount.asset === 'GBP' && amount.minor && amount.minor <= MAX_OFFER_PENCE;
  return (
    <Button
      compact
      variant="link"
      label={t(`apply.compare.${product}`)}
      onPress={() => {
        chooseCategory(product);
        changePlan(product, isUsable ? { amount: amount.decimal, termMonths } : { termMonths });
        navigation.navigate('Tabs', { screen: 'Marketplace' }, { pop: true });
      }}
    />
  );
}
