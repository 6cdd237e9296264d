import type { TransferCase } from '@florin/contract';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Callout } from '@/components/shared/callout.component';
import { ListRow } from '@/components/shared/list-row.component';
import { MoneyText } from '@/components/shared/money-text.component';
import { Section } from '@/components/shared/section.component';
import { Text } from '@/components/shared/text.component';
import { showWhen } from '@/locales/dates';
import { showMoney } from '@/locales/numbers';
import { Screening } from './case-parts.component';

export function FlagReasons({ transfer }: { transfer: TransferCase }) {
  const { t } = useTranslation('review');
  const { id, rules, currency, dailyTotal, screeningMatch } = transfer;
  return (
    <Section title={t('transfer.why')}>
      <View className="gap-2">
        <Screening kind="transfer" match={screeningMatch} />
        {rules.includes('no_price') && (
          <Callout
            tone="warning"
            title={t('transfer.noPrice', { asset: currency })}
            message={t('transfer.noPriceDetail')}
          />
        )}
        {dailyTotal && <DailyTotal {...dailyTotal} caseId={id} />}
      </View>
    </Section>
  );
}

function DailyTotal({
  gbpValue,
  count,
  largest,
  caseId,
}: NonNullable<TransferCase['dailyTotal']> & { caseId: string }) {
  const { t } = useTranslation('review');
  return (
    <View>
      <Callout
        tone="warning"
        title={t('transfer.dailyTotal', { total: showMoney(gbpValue, 'GBP') })}
        message={t('transfer.madeOf', { count })}
      />
      {count > 1 &&
        largest.map(payment => {
          const when = showWhen(payment.createdAt);
          return (
            <ListRow
              key={payment.id}
              title={payment.payeeName}
              subtitle={payment.id === caseId ? t('transfer.thisOne', { when }) : when}
              trailing={
                <>
                  <MoneyText amount={payment.gbpValue} asset="GBP" />
                  {payment.currency !== 'GBP' && (
                    <MoneyText
                      variant="small"
                      tone="muted"
                      amount={payment.amount}
                      asset={payment.currency}
                    />
                  )}
                </>
              }
            />
          );
        })}
      {count > largest.length && (
        <Text variant="small" tone="muted" className="pt-3">
          {t('transfer.smaller', { count: count - largest.length })}
        </Text>
      )}
    </View>
  );
}
