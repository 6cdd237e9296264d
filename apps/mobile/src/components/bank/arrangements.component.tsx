import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '@/components/shared/badge.component';
import { Button } from '@/components/shared/button.component';
import { ListRow, type ListRowProps } from '@/components/shared/list-row.component';
import { QueryState, type Readable } from '@/components/shared/query-state.component';
import { SkeletonRows } from '@/components/shared/skeleton.component';
import { Text } from '@/components/shared/text.component';

interface Props<T> {
  query: Readable<{ items: T[] }> & { hasNextPage: boolean; fetchNextPage(): Promise<unknown> };
  empty: string;
  toRow: (item: T) => ListRowProps;
  /** The badge of one that is no longer active. */
  describeEnd: (item: T) => string;
  renderSheet: (item: T, close: () => void) => ReactNode;
}

/** Standing orders or direct debits: a list whose active rows open a sheet. */
export function Arrangements<T extends { id: string; status: string }>({
  query,
  empty,
  toRow,
  describeEnd,
  renderSheet,
}: Props<T>) {
  const { t } = useTranslation('bank');
  const [chosenId, setChosenId] = useState<string>();
  const chosen = query.data?.items.find(({ id }) => id === chosenId);

  const row = (item: T) =>
    item.status === 'active' ? (
      <ListRow key={item.id} {...toRow(item)} onPress={() => setChosenId(item.id)} />
    ) : (
      <ListRow
        key={item.id}
        tone="muted"
        title={toRow(item).title}
        trailing={<Badge label={describeEnd(item)} />}
      />
    );

  return (
    <>
      <QueryState quiet query={query} skeleton={<SkeletonRows count={1} />}>
        {({ items }) =>
          items.length > 0 ? (
            items.map(row)
          ) : (
            <Text variant="small" tone="muted">
              {empty}
            </Text>
          )
        }
      </QueryState>
      {query.hasNextPage && (
        <Button
          compact
          variant="link"
          label={t('showMore')}
          busy={query.isFetching}
          onPress={() => void query.fetchNextPage()}
        />
      )}
      {chosen?.status === 'active' && renderSheet(chosen, () => setChosenId(undefined))}
    </>
  );
}
