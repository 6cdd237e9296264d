import { standingOrdersApi, type NewStandingOrder } from '@florin/contract';
import { useTranslation } from 'react-i18next';
import { useMoneyCall } from '@/hooks/useMoneyCall';
import { useToday } from '@/hooks/useToday';
import { navigator } from '@/navigation/navigator';
import type { Schedule } from '@/navigation/params/send';
import { notify } from '@/state/notice.state';
import { describeSchedule, findFirstDay } from './schedule';

type Payment = Omit<NewStandingOrder, 'frequency' | 'nextDate'>;

/** Sets a reviewed payment up as a standing order. It is undefined for a payment that goes now. */
export function useSchedulePayment(schedule: Schedule | undefined) {
  const { t } = useTranslation('bank', { keyPrefix: 'when' });
  const today = useToday();
  const kind = schedule?.frequency === 'once' ? 'once' : 'repeating';
  const call = useMoneyCall(standingOrdersApi.create, {
    onDone() {
      navigator.navigate('Tabs', { screen: 'Activity' }, { pop: true });
      notify({ message: t(`created.${kind}`), tone: 'success' });
    },
  });
  if (!schedule) return undefined;

  const { frequency } = schedule;
  const nextDate = findFirstDay(schedule, today);
  return {
    call,
    label: t(`confirm.${kind}`),
    send: (payment: Payment, summary: string) =>
      call.send(
        { body: { ...payment, frequency, nextDate } },
        `${summary}\n${describeSchedule(schedule, today)}`,
      ),
  };
}
