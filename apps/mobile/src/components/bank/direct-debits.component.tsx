import { directDebitsApi } from '@florin/contract';
import { useTranslation } from 'react-i18next';
import { useApiPages } from '@/api/useApi';
import { useApiMutation } from '@/api/useApiMutation';
import { Button } from '@/components/shared/button.component';
import { FactRow } from '@/components/shared/fact-row.component';
import { MoneyText } from '@/components/shared/money-text.component';
import { Section } from '@/components/shared/section.component';
import { Sheet } from '@/components/shared/sheet.component';
import { Text } from '@/components/shared/text.component';
import { useOnline } from '@/hooks/useOnline';
import { showDate } from '@/locales/dates';
import { showMoney } from '@/locales/numbers';
import { notify } from '@/state/notice.state';
import { Arrangements } from './arrangements.component';

export function DirectDebits({ bankAccountId }: { bankAccountId: string }) {
  const { t } = useTranslation('bank');
  const online = useOnline();
  const debits = useApiPages(directDebitsApi.list, { query: { bankAccountId } });
  const cancel = useApiMutation(directDebitsApi.cancel, {
    onSuccess: () => notify(t('debits.done')),
  });

  return (
    <Section title={t('debits.title')}>
      <Arrangements
        query={debits}
        empty={t('debits.none')}
        toRow={({ originator, currency, lastCollection: last }) => ({
          title: originator,
          subtitle: last ? t('debits.collected', { date: showDate(last.at) }) : t('debits.never'),
          trailing: last && <MoneyText amount={last.amount} asset={currency} />,
        })}
        describeEnd={() => t('cancelled')}
        renderSheet={({ id, originator, reference, currency, lastCollection: last }, close) => (
          <Sheet
            open
            title={originator}
            onClose={close}
            footer={
              <Button
                variant="danger"
                label={t('debits.cancel')}
                busy={cancel.isPending}
                disabled={!online}
                onPress={() => cancel.mutate({ params: { id } }, { onSettled: close })}
              />
            }
          >
            <FactRow label={t('order.reference')} value={reference} />
            {last && (
              <FactRow
                label={t('debits.last')}
                value={showMoney(last.amount, currency)}
                note={showDate(last.at)}
              />
            )}
            <Text variant="small" tone="muted" className="pt-4">
              {t('debits.cancelBody', { originator })}
            </Text>
          </Sheet>
        )}
      />
    </Section>
  );
}
