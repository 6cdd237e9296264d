import type { Quote } from '@florin/contract';
import { isFiat, type FeeKind } from '@florin/money';
import Timer from 'lucide-react-native/icons/timer';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Callout } from '@/components/shared/callout.component';
import { FactRow } from '@/components/shared/fact-row.component';
import { FigureStrip } from '@/components/shared/figure-strip.component';
import { Icon } from '@/components/shared/icon.component';
import { MoneyAction } from '@/components/shared/money-action.component';
import { RiskWarning } from '@/components/shared/risk-warning.component';
import { Screen } from '@/components/shared/screen.component';
import { Text } from '@/components/shared/text.component';
import { useCountdown } from '@/hooks/useCountdown';
import { useMoneyBlock } from '@/hooks/useMoneyBlock';
import type { MoneyCallState } from '@/hooks/useMoneyCall';
import { showMoney, showNumber } from '@/locales/numbers';
import { showFeeRate } from '@/locales/rates';

interface Props {
  /** The start of the title. The amount that the user receives follows it. */
  lead: string;
  quote: Quote;
  feeKind: FeeKind;
  quoting: MoneyCallState & { mutate(): void };
  payment: MoneyCallState;
  onConfirm: () => void;
  onBack: () => void;
  children?: ReactNode;
}

export function QuoteReview(props: Props) {
  const { lead, quote, feeKind, quoting, payment, onConfirm, onBack, children } = props;
  const { fromAsset, toAsset } = quote;
  const { t } = useTranslation(['trade', 'common']);
  const secondsLeft = useCountdown(quote.secondsLeft, quote.id);
  const refusal = payment.error?.code;
  // A payment that is in flight or unconfirmed may have used the quote, so do not expire it.
  const isCommitted = useMoneyBlock() === 'unconfirmed' || payment.isPending;
  const expired = !isCommitted && (secondsLeft === 0 || refusal === 'quote_expired');
  const proceeds = showMoney(quote.toAmount, toAsset);

  const costs = [
    {
      label: t('quote.fee', { percent: showFeeRate(feeKind) }),
      value: showMoney(quote.fee, fromAsset),
    },
    { label: t('quote.total'), value: showMoney(quote.total, fromAsset) },
  ];

  const action = expired ? (
    <>
      {/* Keep showing a decline or a lost reply after the quote expires. */}
      {payment.error && refusal !== 'quote_expired' && (
        <Callout tone="error" message={payment.error.message} />
      )}
      <Callout tone="warning" message={t('quote.expired')} />
      <MoneyAction call={quoting} label={t('quote.refresh')} onPress={() => quoting.mutate()} />
    </>
  ) : (
    <>
      {!isCommitted && (
        <View role="timer" className="flex-row items-center justify-center gap-1.5 py-1">
          <Icon icon={Timer} size={16} tone="muted" />
          <Text tabular variant="small" tone="muted">
            {t('quote.holds', { count: secondsLeft })}
          </Text>
        </View>
      )}
      <MoneyAction call={payment} label={t('quote.confirm')} onPress={onConfirm} />
    </>
  );

  return (
    <Screen
      onBack={onBack}
      footer={
        <>
          <FigureStrip isRuled figures={costs} isStale={expired} />
          {action}
        </>
      }
      title={`${lead} `}
      accent={proceeds}
    >
      {!isFiat(toAsset) && <RiskWarning kind="crypto" />}
      <FactRow label={t('quote.rate')} value={t('quote.rateValue', formatRate(quote))} />
      <FactRow label={t('common:amount')} value={showMoney(quote.fromAmount, fromAsset)} />
      <FactRow label={t('quote.proceeds')} value={proceeds} />
      {children}
    </Screen>
  );
}

/** A rate from fiat to crypto is inverted, because people expect the price of one coin. */
function formatRate({ fromAsset, toAsset, rate }: Quote) {
  return isFiat(fromAsset) && !isFiat(toAsset)
    ? {
        from: toAsset,
        to: fromAsset,
        rate: showNumber(1 / Number(rate), { maximumSignificantDigits: 7 }),
      }
    : { from: fromAsset, to: toAsset, rate: showNumber(rate) };
}
