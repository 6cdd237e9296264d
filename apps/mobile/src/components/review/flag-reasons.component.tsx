import type { TransferCase } from '@florin/contract';
import { StackActions, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Callout } from '@/components/shared/callout.component';
import { ListRow } from '@/components/shared/list-row.component';
import { MoneyText } from '@/components/shared/money-text.component';
import { Section } from '@/components/shared/section.component';
import { Text } from '@/components/shared/text.component';
import { showWhen } from '@/locales/dates';
import { showMoney } from '@/locales/numbers';

const PARTY_RULES = ['sender_match', 'sender_restricted', 'fraud_payee'] as const;

export function FlagReasons({ transfer }: { transfer: TransferCase }) {
  const { t } = useTranslation(['review', 'customers']);
  const { dispatch } = useNavigation();
  const { id, rules, currency, dailyTotal, fraudCaseId } = transfer;
  // A sanctions match is already shown at the top of the screen.
  if (rules.every(rule => rule === 'sanctions')) return null;
  return (
    <Section title={t('transfer.why')}>
      <View className="gap-2">
        {rules.includes('no_price') && (
          <Callout
            tone="warning"
            title={t('transfer.noPrice', { asset: currency })}
            message={t('transfer.noPriceDetail')}
          />
        )}
        {PARTY_RULES.filter(rule => rules.includes(rule)).map(rule => (
          <Callout key={rule} tone="warning" title={t(`customers:flagged.rules.${rule}`)} />
        ))}
        {!!fraudCaseId && fraudCaseId !== id && (
          <ListRow
            title={t('customers:flagged.fraudCase')}
            onPress={() => dispatch(StackActions.push('ReviewTransfer', { id: fraudCaseId }))}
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
          {t('transfer.others', { count: count - largest.length })}
        </Text>
      )}
    </View>
  );
}
