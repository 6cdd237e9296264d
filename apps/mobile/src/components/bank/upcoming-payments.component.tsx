import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/shared/button.component';
import { Icon } from '@/components/shared/icon.component';
import { ListRow } from '@/components/shared/list-row.component';
import { Text } from '@/components/shared/text.component';
import { useUpcoming } from '@/hooks/bank/useUpcoming';
import { buildOrderRow } from './order-row';
import { OrderSheet } from './order-sheet.component';

const SHOWN_AT_FIRST = 3;

/** The payments that are yet to go, soonest first. With none, it shows nothing. */
export function UpcomingPayments() {
  const { t } = useTranslation('bank', { keyPrefix: 'upcoming' });
  const orders = useUpcoming().data?.items ?? [];
  const [showsAll, setShowsAll] = useState(false);
  const [chosenId, setChosenId] = useState<string>();
  const chosen = orders.find(({ id }) => id === chosenId);
  if (orders.length === 0) return null;

  return (
    <View>
      <Text role="heading" aria-level={2} variant="label" className="pt-4">
        {t('title')}
      </Text>
      {(showsAll ? orders : orders.slice(0, SHOWN_AT_FIRST)).map(order => (
        <ListRow
          {...buildOrderRow(order)}
          key={order.id}
          leading={
            order.shortfall || order.isRetrying ? (
              <Icon icon={TriangleAlert} tone="warning" />
            ) : (
              <Icon icon={CalendarClock} tone="muted" />
            )
          }
          onPress={() => setChosenId(order.id)}
        />
      ))}
      {orders.length > SHOWN_AT_FIRST && (
        <Button
          compact
          variant="link"
          label={showsAll ? t('showFewer') : t('showAll', { total: orders.length })}
          onPress={() => setShowsAll(!showsAll)}
        />
      )}
      {chosen && <OrderSheet order={chosen} onClose={() => setChosenId(undefined)} />}
    </View>
  );
}
