import { standingOrdersApi } from '@florin/contract';
import type { Asset } from '@florin/money';
import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { useApiPages } from '@/api/useApi';
import { IconButton } from '@/components/shared/button.component';
import { Section } from '@/components/shared/section.component';
import { useMoneyBlock } from '@/hooks/useMoneyBlock';
import { Arrangements } from './arrangements.component';
import { buildOrderRow } from './order-row';
import { OrderSheet } from './order-sheet.component';

export function StandingOrders({ currency }: { currency: Asset }) {
  const { t } = useTranslation('bank');
  const { navigate } = useNavigation();
  const blocked = useMoneyBlock() !== null;
  const orders = useApiPages(standingOrdersApi.list, { query: { currency } });

  return (
    <Section
      title={t('orders.title')}
      action={
        <IconButton
          className="-mr-3"
          label={t('orders.add')}
          icon={Plus}
          disabled={blocked}
          onPress={() => navigate('NewStandingOrder', { asset: currency })}
        />
      }
    >
      <Arrangements
        query={orders}
        empty={t('orders.none')}
        toRow={buildOrderRow}
        describeEnd={({ status, lastProblem }) =>
          t(
            status === 'cancelled'
              ? 'cancelled'
              : lastProblem
                ? 'orders.unpaid'
                : 'orders.finished',
          )
        }
        renderSheet={(order, close) => <OrderSheet order={order} onClose={close} />}
      />
    </Section>
  );
}
