import { peopleApi, requestsApi, type Transaction } from '@florin/contract';
import UserX from 'lucide-react-native/icons/user-x';
import { useTranslation } from 'react-i18next';
import { useApi, useApiPages } from '@/api/useApi';
import { ActivityRow } from '@/components/activity/activity-row.component';
import { PersonActions } from '@/components/requests/person-actions.component';
import { RequestRow } from '@/components/requests/request-row.component';
import { Button } from '@/components/shared/button.component';
import { EmptyState } from '@/components/shared/empty-state.component';
import { PagedList } from '@/components/shared/paged-list.component';
import { Awaiting, QueryState } from '@/components/shared/query-state.component';
import { Screen } from '@/components/shared/screen.component';
import { Section } from '@/components/shared/section.component';
import { showDay } from '@/locales/dates';
import type { ScreenProps } from '@/navigation/routes';

const REQUESTS_A_PAGE = 5;

const renderPayment = (transaction: Transaction, index: number, all: Transaction[]) => (
  <ActivityRow
    transaction={transaction}
    when={showDay(transaction.createdAt)}
    first={index === 0}
    last={index === all.length - 1}
  />
);

/** Everything between the user and one other person. */
export function PersonScreen({ route }: ScreenProps<'Person'>) {
  const { t } = useTranslation('requests');
  const { handle } = route.params;
  const person = useApi(peopleApi.get, { params: { handle } });
  const payments = useApiPages(peopleApi.transactions, { params: { handle }, query: {} });
  if (!person.data)
    return (
      <Screen title={`@${handle}`}>
        {person.error?.problem?.status === 404 ? (
          <EmptyState icon={UserX} title={person.error.message} />
        ) : (
          <Awaiting query={person} />
        )}
      </Screen>
    );

  const header = (
    <>
      <PersonActions person={person.data} />
      <RequestsBetween handle={handle} />
      <Section title={t('person.payments')} />
    </>
  );
  return (
    <Screen scroll={false} title={person.data.name} subtitle={`@${person.data.handle}`}>
      <PagedList
        query={payments}
        keyExtractor={({ id }) => id}
        renderItem={renderPayment}
        header={header}
        empty={<EmptyState title={t('person.noPayments')} />}
      />
    </Screen>
  );
}

function RequestsBetween({ handle }: { handle: string }) {
  const { t } = useTranslation('requests');
  const query = useApiPages(requestsApi.list, { query: { handle, limit: REQUESTS_A_PAGE } });
  if (query.data?.items.length === 0) return null;
  return (
    <Section title={t('title')}>
      <QueryState quiet query={query}>
        {({ items }) =>
          items.map(request => <RequestRow within="person" key={request.id} request={request} />)
        }
      </QueryState>
      {query.hasNextPage && (
        <Button
          variant="secondary"
          className="mt-2"
          label={t('person.earlier')}
          busy={query.isFetchingNextPage}
          onPress={() => void query.fetchNextPage()}
        />
      )}
    </Section>
  );
}
