import type { TransferPreview } from '@florin/contract';
import { toMinor } from '@florin/money';
import { View } from 'react-native';
import { FactRow } from '@/components/shared/fact-row.component';
import { FigureStrip } from '@/components/shared/figure-strip.component';
import { Text } from '@/components/shared/text.component';
import type { Preview } from '@/hooks/send/usePreview';
import { i18n } from '@/locales';
import { showMoney, showNumber } from '@/locales/numbers';

const t = i18n.getFixedT(null, 'send');

const listFigures = ({
  fee,
  total,
  currency,
  recipientGets,
  recipientCurrency,
}: TransferPreview) => [
  {
    label: t('terms.fee'),
    value: toMinor(fee, currency) ? showMoney(fee, currency) : t('terms.free'),
  },
  { label: t('terms.total'), value: showMoney(total, currency), isMain: true },
  { label: t('terms.gets'), value: showMoney(recipientGets, recipientCurrency) },
];

function describeRate({ terms, secondsLeft, isExpired, isCommitted }: Preview) {
  if (!terms?.rate) return undefined;
  const held = isExpired ? t('terms.expired') : t('terms.held', { count: secondsLeft });
  return {
    value: t('terms.rateValue', {
      from: terms.currency,
      to: terms.recipientCurrency,
      rate: showNumber(terms.rate),
    }),
    note: !terms.quote ? i18n.t('bank:when.rate') : isCommitted ? t('terms.noMarkup') : held,
  };
}

const isStale = ({ isSettled, isExpired }: Preview) => !isSettled || isExpired;

/** The fee, the total and what arrives, side by side. */
export const PriceFigures = ({ preview, isRuled }: { preview: Preview; isRuled?: boolean }) => (
  <FigureStrip
    isRuled={isRuled}
    figures={preview.terms ? listFigures(preview.terms) : []}
    isStale={isStale(preview)}
  />
);

/** The price and the rate under the amount. A minimum height keeps the keypad from moving. */
export function PriceStrip({ preview }: { preview: Preview }) {
  const rate = describeRate(preview);
  return (
    <View aria-busy={!preview.isSettled} className="min-h-12 w-full justify-center gap-1">
      <PriceFigures preview={preview} />
      {rate && (
        <Text tabular variant="caption" tone="muted" className="text-center">
          {rate.value} · {rate.note}
        </Text>
      )}
    </View>
  );
}

export function RateRow({ preview }: { preview: Preview }) {
  const rate = describeRate(preview);
  return (
    rate && <FactRow label={t('terms.rate')} tone={isStale(preview) ? 'muted' : 'ink'} {...rate} />
  );
}
