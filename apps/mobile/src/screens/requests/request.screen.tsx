import { requestsApi, type MoneyRequest } from '@florin/contract';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useApi } from '@/api/useApi';
import { NothingHere } from '@/components/frame/gate.component';
import { IncomingRequest } from '@/components/requests/incoming-request.component';
import {
  AskerOptions,
  ChaseButton,
  OtherAmounts,
} from '@/components/requests/outgoing-request.component';
import { RequestFacts } from '@/components/requests/request-facts.component';
import { findOtherPerson } from '@/components/requests/request-row.component';
import { Callout } from '@/components/shared/callout.component';
import { Awaiting, Staleness, type Readable } from '@/components/shared/query-state.component';
import { Screen } from '@/components/shared/screen.component';
import { showMoney } from '@/locales/numbers';
import type { ScreenProps } from '@/navigation/routes';

export const RequestScreen = ({ route: { params } }: ScreenProps<'Request'>) => (
  <RequestPage query={useApi(requestsApi.get, { params: { id: params.id } })} />
);

export const RequestLinkScreen = ({ route: { params } }: ScreenProps<'RequestLink'>) => (
  <RequestPage query={useApi(requestsApi.getByLink, { params: { token: params.token } })} />
);

function RequestPage({ query }: { query: Readable<MoneyRequest> }) {
  const { t } = useTranslation('requests');
  const { navigate } = useNavigation();
  const request = query.data;
  if (query.error?.code === 'not_found') return <NothingHere />;
  if (!request)
    return (
      <Screen title={t('one.loading')}>
        <Awaiting query={query} />
      </Screen>
    );

  const { direction, status, paymentInReview: transferId } = request;
  const name = findOtherPerson(request)?.name;
  const amount = showMoney(request.amount, request.currency);
  const layout = {
    title: name ? t(`one.${direction}`, { name, amount }) : t('one.byLink', { amount }),
    subtitle: request.reference,
    onRefresh: () => query.refetch(),
  };
  const facts = (
    <>
      <Staleness query={query} />
      <RequestFacts request={request} />
    </>
  );

  if (status === 'open' && direction === 'outgoing')
    return (
      <Screen {...layout} footer={<ChaseButton request={request} />}>
        <OtherAmounts request={request} />
        {facts}
        <AskerOptions request={request} />
      </Screen>
    );
  // Closing a request does not stop a payment of it that is in review.
  if (transferId)
    return (
      <Screen {...layout}>
        <Callout
          message={t('one.inReview')}
          action={{
            label: t('one.seePayment'),
            onPress: () => navigate('Payment', { transferId }),
          }}
        />
        {facts}
      </Screen>
    );
  if (status !== 'open') return <Screen {...layout}>{facts}</Screen>;
  return (
    <IncomingRequest {...layout} request={request}>
      {facts}
    </IncomingRequest>
  );
}
