import { directDebitsApi } from '@florin/contract';
import { useTranslation } from 'react-i18next';
import { useApiPages } from '@/api/useApi';
import { useApiMutation } from '@/api/useApiMutation';
import { FactRow } from '@/components/shared/fact-row.component';
import { MoneyText } from '@/components/shared/money-text.component';
import { Section } from '@/components/shared/section.component';
import { showDate } from '@/locales/dates';
import { showMoney } from '@/locales/numbers';
import { notify } from '@/state/notice.state';
import { Arrangements } from './arrangements.component';

export function DirectDebits({ bankAccountId }: { bankAccountId: string }) {
  const { t } = useTranslation('bank');
  const debits = useApiPages(directDebitsApi.list, { query: { bankAccountId } });
  const cancel = useApiMutation(directDebitsApi.cancel, {
    refreshes: [directDebitsApi.list],
    onSuccess: () => notify(t('debits.done')),
  });

  return (
    <Section title={t('debits.title')}>
      <Arrangements
        query={debits}
        empty={t('debits.none')}
        rowOf={({ originator, currency, lastCollection: last }) => ({
          title: originator,
          subtitle: last ? t('debits.collected', { date: showDate(last.at) }) : t('debits.never'),
          trailing: last && <MoneyText amount={last.amount} asset={currency} />,
        })}
        factsOf={({ reference, currency, lastCollection: last }) => (
          <>
            <FactRow label={t('order.reference')} value={reference} />
            {last && (
              <FactRow
                label={t('debits.last')}
                value={showMoney(last.amount, currency)}
                note={showDate(last.at)}
              />
            )}
          </>
        )}
        cancelling={{
          label: t('debits.cancel'),
          busy: cancel.isPending,
          effectOf: ({ originator }) => t('debits.cancelBody', { originator }),
          run: ({ id }, options) => cancel.mutate({ params: { id } }, options),
        }}
      />
    </Section>
  );
}
