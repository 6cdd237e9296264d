import type { Feature } from '@florin/contract';
import { FEES, feeFor, minimumFee, getMinorUnitsPerWhole, type FeeKind } from '@florin/money';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AmountField } from '@/components/shared/amount-field.component';
import { ListRow } from '@/components/shared/list-row.component';
import { Screen } from '@/components/shared/screen.component';
import { Text } from '@/components/shared/text.component';
import { useAmount } from '@/hooks/useAmount';
import { useService } from '@/hooks/useService';
import { showMoney } from '@/locales/numbers';
import { showFeeRate } from '@/locales/rates';
import { useUser } from '@/state/session.state';

const KINDS = Object.keys(FEES) as FeeKind[];
const NEEDS: Partial<Record<FeeKind, Feature>> = { exchange: 'exchange', cardPurchase: 'crypto' };

export function FeesScreen() {
  const { t } = useTranslation('send');
  const { has } = useService();
  const { homeCurrency } = useUser();
  const amount = useAmount(homeCurrency, 250n * getMinorUnitsPerWhole(homeCurrency));
  const show = (minor: bigint) => showMoney(minor, homeCurrency);

  function row(kind: FeeKind) {
    const isFree = FEES[kind].basisPoints === 0n;
    const minimum = minimumFee(kind, homeCurrency);
    const { minor } = amount;
    const fee = minor && feeFor(kind, minor, homeCurrency);
    return (
      <ListRow
        key={kind}
        title={t(`fees.kinds.${kind}`)}
        subtitle={minimum ? t('fees.minimum', { amount: show(minimum) }) : undefined}
        trailing={
          <>
            <Text tabular variant="heading" tone={isFree ? 'positive' : 'ink'}>
              {isFree ? t('terms.free') : showFeeRate(kind)}
            </Text>
            {!!fee && (
              <Text tabular variant="caption" tone="muted" className="text-right">
                {t('fees.example', { fee: show(fee), amount: show(minor) })}
              </Text>
            )}
          </>
        }
      />
    );
  }

  return (
    <Screen title={t('fees.title')} subtitle={t('fees.subtitle')}>
      <AmountField label={t('fees.tryIt')} amount={amount} className="pb-2" />
      {KINDS.filter(kind => !NEEDS[kind] || has(NEEDS[kind])).map(row)}
      <View className="gap-3 pt-5">
        {(['onTop', 'abroad', 'refunded'] as const).map(note => (
          <Text key={note} variant="small" tone="muted">
            {t(`fees.${note}`)}
          </Text>
        ))}
      </View>
    </Screen>
  );
}
