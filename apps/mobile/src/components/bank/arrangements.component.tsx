import { useState, type ComponentProps, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '@/components/shared/badge.component';
import { Button } from '@/components/shared/button.component';
import { ListRow, type ListRowProps } from '@/components/shared/list-row.component';
import { QueryState, type Readable } from '@/components/shared/query-state.component';
import { Sheet } from '@/components/shared/sheet.component';
import { SkeletonRows } from '@/components/shared/skeleton.component';
import { Text } from '@/components/shared/text.component';
import { useOnline } from '@/hooks/useOnline';

interface Props<T> {
  query: Readable<{ items: T[] }> & { hasNextPage: boolean; fetchNextPage(): Promise<unknown> };
  empty: string;
  rowOf: (item: T) => ListRowProps;
  factsOf: (item: T) => ReactNode;
  cancelling: Pick<ComponentProps<typeof Button>, 'label' | 'busy'> & {
    effectOf: (item: T) => string;
    run: (item: T, options: { onSettled(): void }) => void;
  };
}

/** Standing orders or direct debits: a list whose active rows open a sheet that can cancel them. */
export function Arrangements<T extends { id: string; status: 'active' | 'cancelled' }>({
  query,
  empty,
  rowOf,
  factsOf,
  cancelling,
}: Props<T>) {
  const { t } = useTranslation('bank');
  const online = useOnline();
  const [chosen, setChosen] = useState<T>();
  const close = () => setChosen(undefined);

  const row = (item: T) =>
    item.status === 'active' ? (
      <ListRow key={item.id} {...rowOf(item)} onPress={() => setChosen(item)} />
    ) : (
      <ListRow
        key={item.id}
        tone="muted"
        title={rowOf(item).title}
        trailing={<Badge label={t('cancelled')} />}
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
      {chosen && (
        <Sheet
          open
          title={rowOf(chosen).title}
          onClose={close}
          footer={
            <Button
              variant="danger"
              label={cancelling.label}
              busy={cancelling.busy}
              disabled={!online}
              onPress={() => cancelling.run(chosen, { onSettled: close })}
            />
          }
        >
          {factsOf(chosen)}
          <Text variant="small" tone="muted" className="pt-4">
            {cancelling.effectOf(chosen)}
          </Text>
        </Sheet>
      )}
    </>
  );
}
