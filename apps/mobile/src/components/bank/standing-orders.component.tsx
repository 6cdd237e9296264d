import { standingOrdersApi } from '@florin/contract';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { useApiPages } from '@/api/useApi';
import { useApiMutation } from '@/api/useApiMutation';
import { IconButton } from '@/components/shared/button.component';
import { Callout } from '@/components/shared/callout.component';
import { MoneyText } from '@/components/shared/money-text.component';
import { Section } from '@/components/shared/section.component';
import { useMoneyBlock } from '@/hooks/useMoneyBlock';
import { showDate } from '@/locales/dates';
import { notify } from '@/state/notice.state';
import { Arrangements } from './arrangements.component';
import { OrderFacts } from './order-facts.component';

interface Props {
  bankAccountId: string;
  onAdd: () => void;
}

export function StandingOrders({ bankAccountId, onAdd }: Props) {
  const { t } = useTranslation('bank');
  const blocked = useMoneyBlock() !== null;
  const orders = useApiPages(standingOrdersApi.list, { query: { bankAccountId } });
  const cancel = useApiMutation(standingOrdersApi.cancel, {
    refreshes: [standingOrdersApi.list],
    onSuccess: () => notify(t('orders.done')),
  });

  return (
    <Section
      title={t('orders.title')}
      action={
        <IconButton
          className="-mr-3"
          label={t('orders.add')}
          icon={Plus}
          disabled={blocked}
          onPress={onAdd}
        />
      }
    >
      <Arrangements
        query={orders}
        empty={t('orders.none')}
        rowOf={order => ({
          title: order.payee,
          subtitle: order.lastProblem
            ? t('orders.missed')
            : t('orders.next', {
                frequency: t(`frequency.${order.frequency}`),
                date: showDate(order.nextDate),
              }),
          trailing: <MoneyText amount={order.amount} asset={order.currency} />,
        })}
        factsOf={order => (
          <>
            {!!order.lastProblem && (
              <Callout tone="warning" title={t('orders.missed')} message={order.lastProblem} />
            )}
            <OrderFacts order={order} />
          </>
        )}
        cancelling={{
          label: t('orders.cancel'),
          busy: cancel.isPending,
          effectOf: ({ payee }) => t('orders.cancelBody', { payee }),
          run: ({ id }, options) => cancel.mutate({ params: { id } }, options),
        }}
      />
    </Section>
  );
}
