import type { TransferPreview } from '@florin/contract';
import { toMinor } from '@florin/money';
import { View } from 'react-native';
import { FactRow } from '@/components/shared/fact-row.component';
import { Text } from '@/components/shared/text.component';
import type { Preview } from '@/hooks/send/usePreview';
import { i18n } from '@/locales';
import { showMoney, showNumber } from '@/locales/numbers';

const t = i18n.getFixedT(null, 'send');

const figuresOf = ({ fee, total, currency, recipientGets, recipientCurrency }: TransferPreview) => [
  {
    label: t('terms.fee'),
    value: toMinor(fee, currency) ? showMoney(fee, currency) : t('terms.free'),
  },
  { label: t('terms.total'), value: showMoney(total, currency) },
  { label: t('terms.gets'), value: showMoney(recipientGets, recipientCurrency) },
];

const rateOf = ({ terms, secondsLeft, isExpired }: Preview) =>
  terms?.rate && {
    value: t('terms.rateValue', {
      from: terms.currency,
      to: terms.recipientCurrency,
      rate: showNumber(terms.rate),
    }),
    note: isExpired ? t('terms.expired') : t('terms.held', { count: secondsLeft }),
  };

/** The fee, the total and what arrives, side by side under the amount. Its height never jumps. */
export function TermsStrip({ preview }: { preview: Preview }) {
  const { terms, isSettled } = preview;
  const rate = rateOf(preview);
  return (
    <View className="min-h-12 w-full justify-center gap-1">
      <View
        aria-live="polite"
        aria-busy={!isSettled}
        className="flex-row flex-wrap justify-around gap-x-4"
      >
        {terms &&
          figuresOf(terms).map(({ label, value }) => (
            <View key={label} className="items-center">
              <Text variant="label">{label}</Text>
              <Text tabular variant="smallStrong" tone={isSettled ? 'ink' : 'muted'}>
                {value}
              </Text>
            </View>
          ))}
      </View>
      {!!rate && (
        <Text tabular variant="caption" tone="muted" className="text-center">
          {rate.value} · {rate.note}
        </Text>
      )}
    </View>
  );
}

export function TermsRows({ preview }: { preview: Preview }) {
  const { terms, isSettled, isExpired } = preview;
  const rate = rateOf(preview);
  const tone = isSettled && !isExpired ? 'ink' : 'muted';
  return (
    <>
      {!!rate && <FactRow label={t('terms.rate')} tone={tone} {...rate} />}
      {terms && figuresOf(terms).map(row => <FactRow key={row.label} tone={tone} {...row} />)}
    </>
  );
}
