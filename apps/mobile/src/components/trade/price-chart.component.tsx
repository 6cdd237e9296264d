import { PRICE_RANGES, pricesApi, type PriceHistory, type PriceRange } from '@florin/contract';
import type { CryptoAsset } from '@florin/money';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useApi } from '@/api/useApi';
import { ChipChoice } from '@/components/shared/chip.component';
import { LineChart } from '@/components/shared/line-chart.component';
import { QueryState } from '@/components/shared/query-state.component';
import { Section } from '@/components/shared/section.component';
import { Skeleton } from '@/components/shared/skeleton.component';
import { Text } from '@/components/shared/text.component';
import { useService } from '@/hooks/useService';
import { showDateTime } from '@/locales/dates';
import { showChange, showPrice } from '@/locales/rates';
import { useUser } from '@/state/session.state';

const REFRESH_MS = 60_000;

export function PriceChart({ asset }: { asset: CryptoAsset }) {
  const { t } = useTranslation('trade');
  const { homeCurrency: currency } = useUser();
  const { isSandbox } = useService();
  const [range, setRange] = useState<PriceRange>('7d');
  const history = useApi(
    pricesApi.history,
    { query: { asset, range, currency } },
    { keepPrevious: true, refetchInterval: REFRESH_MS },
  );

  return (
    <Section title={t('chart.title')}>
      <QueryState quiet query={history} skeleton={<Skeleton className="h-[222px]" />}>
        {data => <PriceLine history={data} />}
      </QueryState>
      <ChipChoice
        wrap
        label={t('chart.range')}
        options={PRICE_RANGES.map(value => ({ value, label: t(`chart.${value}`) }))}
        value={range}
        onChange={setRange}
      />
      {isSandbox && (
        <Text variant="caption" tone="muted">
          {t('chart.simulated')}
        </Text>
      )}
    </Section>
  );
}

function PriceLine({ history }: { history: PriceHistory }) {
  const { asset, currency, range, points, change } = history;
  const { t } = useTranslation(['trade', 'common']);
  const [touchedIndex, setTouchedIndex] = useState<number | null>(null);
  const [first, last] = [points[0], points.at(-1)];
  if (!first || !last) return <Text tone="muted">{t('chart.empty')}</Text>;

  const touched = touchedIndex === null ? undefined : points[touchedIndex];
  const period = t(`chart.${range}`);
  const moved = Number(change);

  const priceAt = ({ price }: typeof first) => showPrice(price, currency, last.price);

  return (
    <View className="gap-3 pb-2">
      <View>
        <Text tabular variant="strong">
          {priceAt(touched ?? last)}
        </Text>
        <Text
          tabular
          variant="small"
          tone={touched || moved === 0 ? 'muted' : moved > 0 ? 'positive' : 'negative'}
        >
          {touched
            ? showDateTime(touched.at)
            : t('chart.over', { change: showChange(moved), period })}
        </Text>
      </View>
      <LineChart
        values={points.map(({ price }) => Number(price))}
        label={t('chart.label', {
          asset: t(`common:assets.${asset}`),
          first: priceAt(first),
          last: priceAt(last),
          period,
        })}
        onRead={setTouchedIndex}
      />
    </View>
  );
}
