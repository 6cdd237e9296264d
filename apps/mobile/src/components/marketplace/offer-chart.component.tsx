import type { OfferDetail } from '@florin/contract';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { LineChart } from '@/components/shared/line-chart.component';
import { Text } from '@/components/shared/text.component';
import { showTerm } from '@/locales/dates';
import { showMoney } from '@/locales/numbers';

export function OfferChart({ offer: { chart, category } }: { offer: OfferDetail }) {
  const { t } = useTranslation('marketplace');
  const [touchedIndex, setTouchedIndex] = useState<number | null>(null);
  const [first, last] = [chart[0], chart.at(-1)];
  if (!first || !last) return null;
  const touched = touchedIndex === null ? undefined : chart[touchedIndex];
  const what = t(`offer.chart.${category}`);
  const [from, to] = [showMoney(first.value, 'GBP'), showMoney(last.value, 'GBP')];

  return (
    <View className="gap-2 pt-2">
      <View className="min-h-5 flex-row items-center justify-between gap-3">
        <Text variant="label" className="shrink">
          {!touched
            ? what
            : t(touched.month ? 'offer.chartAt' : 'offer.chartStart', {
                what,
                term: showTerm(touched.month),
              })}
        </Text>
        {touched && (
          <Text tabular variant="smallStrong">
            {showMoney(touched.value, 'GBP')}
          </Text>
        )}
      </View>
      <LineChart
        height={120}
        values={chart.map(point => Number(point.value))}
        label={t('offer.chartLabel', { what, from, to })}
        onRead={setTouchedIndex}
      />
      <View className="flex-row justify-between gap-3">
        {[`${t('offer.now')} · ${from}`, `${showTerm(last.month)} · ${to}`].map(end => (
          <Text key={end} tabular variant="caption" tone="muted" className="shrink">
            {end}
          </Text>
        ))}
      </View>
    </View>
  );
}
