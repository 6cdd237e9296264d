import type { MoneyRequest } from '@florin/contract';
import { StackActions, useNavigation } from '@react-navigation/native';
import Link from 'lucide-react-native/icons/link';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Avatar } from '@/components/shared/avatar.component';
import { Badge, type BadgeTone } from '@/components/shared/badge.component';
import { ListRow } from '@/components/shared/list-row.component';
import { MoneyText } from '@/components/shared/money-text.component';
import { showDay } from '@/locales/dates';
import type { RequestsParams } from '@/navigation/params/requests';

const STATE_TONES = {
  toPay: 'link',
  waiting: 'warning',
  reminded: 'warning',
  otherAmount: 'warning',
  inReview: 'warning',
  florin: 'positive',
  bank: 'positive',
  elsewhere: 'positive',
  declined: 'negative',
  cancelled: 'muted',
} satisfies Record<string, BadgeTone>;

function chooseState(request: MoneyRequest): keyof typeof STATE_TONES {
  const { status, paidVia } = request;
  if (paidVia) return paidVia;
  if (status === 'declined' || status === 'cancelled') return status;
  if (request.direction === 'incoming') return request.paymentInReview ? 'inReview' : 'toPay';
  if (request.otherAmounts.length > 0) return 'otherAmount';
  return request.remindedAt ? 'reminded' : 'waiting';
}

export const findOtherPerson = ({ direction, asker, payer }: MoneyRequest) =>
  direction === 'incoming' ? asker : payer;

export function RequestBadge({ request }: { request: MoneyRequest }) {
  const { t } = useTranslation('requests');
  const state = chooseState(request);
  return <Badge label={t(`states.${state}`)} tone={STATE_TONES[state]} />;
}

interface Props {
  request: MoneyRequest;
  /** A row leaves out what its page says: a split's reference and date, or a person's name. */
  within?: 'split' | 'person';
}

export function RequestRow({ request, within }: Props) {
  const { t } = useTranslation('requests');
  const { dispatch } = useNavigation();
  const person = findOtherPerson(request);
  const params: RequestsParams['Request'] = { id: request.id };
  const method = person?.handle ? `@${person.handle}` : t('shares.byLink');
  const detail = [showDay(request.createdAt), request.reference].filter(Boolean).join(' · ');
  const heading =
    within === 'person'
      ? { title: t(`person.asked.${request.direction}`) }
      : person
        ? { title: person.name, leading: <Avatar name={person.name} /> }
        : { title: t('anyone'), icon: Link };
  return (
    <ListRow
      {...heading}
      subtitle={within === 'split' ? method : detail}
      trailing={
        <View className="items-end gap-0.5">
          <MoneyText amount={request.amount} asset={request.currency} />
          <RequestBadge request={request} />
        </View>
      }
      onPress={() => dispatch(StackActions.push('Request', params))}
    />
  );
}
