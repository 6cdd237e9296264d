import { serviceApi } from '@florin/contract';
import { useTranslation } from 'react-i18next';
import { useApi } from '@/api/useApi';
import { Button } from '@/components/shared/button.component';
import { Callout } from '@/components/shared/callout.component';
import { QueryState } from '@/components/shared/query-state.component';
import { Screen } from '@/components/shared/screen.component';
import { Text } from '@/components/shared/text.component';
import { useOnline } from '@/hooks/useOnline';
import { showWhen } from '@/locales/dates';

export function BooksScreen() {
  const { t } = useTranslation('review');
  const online = useOnline();
  // It reads the whole ledger, so it runs again only when asked.
  const audit = useApi(serviceApi.audit, {}, { staleTime: Infinity });
  const again = (
    <Button
      variant="secondary"
      label={t('books.again')}
      disabled={!online}
      busy={audit.isFetching}
      onPress={() => void audit.refetch()}
    />
  );

  return (
    <Screen title={t('books.title')} subtitle={t('books.subtitle')} footer={audit.data && again}>
      <QueryState query={audit}>
        {({ ok, problems }) => (
          <>
            <Callout
              tone={ok ? 'success' : 'error'}
              title={ok ? t('books.ok') : t('books.problems', { count: problems.length })}
              message={t(ok ? 'books.checked' : 'books.tell', {
                when: showWhen(audit.dataUpdatedAt),
              })}
            />
            {problems.map((problem, index) => (
              <Text key={index} selectable variant="small" className="border-b border-rule py-3">
                {problem}
              </Text>
            ))}
          </>
        )}
      </QueryState>
    </Screen>
  );
}
