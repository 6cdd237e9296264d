import { pricesApi, type HeldPrice } from '@florin/contract';
import { PRICE_DECIMALS } from '@florin/money';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useApiMutation } from '@/api/useApiMutation';
import { AssetIcon } from '@/components/shared/asset-icon.component';
import { Badge } from '@/components/shared/badge.component';
import { Button } from '@/components/shared/button.component';
import { FactRow } from '@/components/shared/fact-row.component';
import { Text } from '@/components/shared/text.component';
import { useOnline } from '@/hooks/useOnline';
import { showWhen } from '@/locales/dates';
import { showNumber } from '@/locales/numbers';
import { showChange } from '@/locales/rates';
import { notify } from '@/state/notice.state';
import { ask } from '@/state/question.state';

/** Shows every decimal, because a mistyped price may be wrong in any digit. */
const showExactPrice = (gbp: string) =>
  showNumber(gbp, { style: 'currency', currency: 'GBP', maximumFractionDigits: PRICE_DECIMALS });

export function HeldPriceCard({ held }: { held: HeldPrice }) {
  const { t } = useTranslation('review');
  const online = useOnline();
  const { asset, gbp, previous, change, fedByHandle, at } = held;
  const price = showExactPrice(gbp);
  const verdict = { params: { asset }, body: { gbp } };
  const confirm = useApiMutation(pricesApi.confirm, {
    onSuccess: () => notify({ message: t('prices.confirmed', { asset }), tone: 'success' }),
  });
  const discard = useApiMutation(pricesApi.discard, {
    onSuccess: () => notify(t('prices.discarded', { asset })),
  });
  const disabled = !online || confirm.isPending || discard.isPending;

  async function confirmIfSure() {
    const isSure = await ask({
      title: t('prices.sure.title', { asset, price }),
      body: t('prices.sure.body'),
      confirmLabel: t('prices.sure.confirm'),
      destructive: true,
    });
    if (isSure) confirm.mutate(verdict);
  }

  return (
    <View className="pb-8">
      <View className="flex-row flex-wrap items-center gap-3 pb-1">
        <AssetIcon asset={asset} />
        <Text role="heading" variant="heading" className="grow">
          {asset}
        </Text>
        <View>
          <Badge tone="warning" label={change ? showChange(Number(change)) : t('prices.first')} />
        </View>
      </View>
      <FactRow label={t('prices.held')} value={price} tone="warning" />
      {previous && <FactRow label={t('prices.previous')} value={showExactPrice(previous)} />}
      <FactRow
        label={t('prices.fedBy')}
        value={fedByHandle ? t('handle', { handle: fedByHandle }) : t('prices.command')}
        note={showWhen(at)}
      />
      <View className="flex-row gap-2 pt-3">
        <Button
          variant="secondary"
          inRow
          label={t('prices.discard', { asset })}
          disabled={disabled}
          busy={discard.isPending}
          onPress={() => discard.mutate(verdict)}
        />
        <Button
          variant="secondary"
          inRow
          label={t('prices.confirm', { asset })}
          disabled={disabled}
          busy={confirm.isPending}
          onPress={() => void confirmIfSure()}
        />
      </View>
    </View>
  );
}
