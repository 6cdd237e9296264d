import { activityApi } from '@florin/contract';
import { useTranslation } from 'react-i18next';
import { useApi } from '@/api/useApi';
import { Button } from '@/components/shared/button.component';
import { QueryState } from '@/components/shared/query-state.component';
import { Section } from '@/components/shared/section.component';
import { SkeletonRows } from '@/components/shared/skeleton.component';
import { Text } from '@/components/shared/text.component';
import { ActivityRows } from './activity-row.component';

interface Props {
  title: string;
  empty: string;
  query: { limit: number; wallet?: string };
  onSeeAll: () => void;
}

/** The newest transactions, as one section of a scrolling screen. */
export function LatestActivity({ title, empty, query, onSeeAll }: Props) {
  const { t } = useTranslation('activity');
  const latest = useApi(activityApi.list, { query });
  const seeAll = <Button compact variant="link" label={t('seeAll')} onPress={onSeeAll} />;
  return (
    <Section title={title} action={!!latest.data?.items.length && seeAll}>
      <QueryState quiet query={latest} skeleton={<SkeletonRows count={2} />}>
        {({ items }) =>
          items.length > 0 ? (
            <ActivityRows transactions={items} />
          ) : (
            <Text variant="small" tone="muted">
              {empty}
            </Text>
          )
        }
      </QueryState>
    </Section>
  );
}
