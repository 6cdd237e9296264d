import { serviceApi } from '@florin/contract';
import { useTranslation } from 'react-i18next';
import { useApi } from '@/api/useApi';
import { Button } from '@/components/shared/button.component';
import { Callout } from '@/components/shared/callout.component';
import { QueryState } from '@/components/shared/query-state.component';
import { Section } from '@/components/shared/section.component';
import { Text } from '@/components/shared/text.component';
import { useOnline } from '@/hooks/useOnline';
import { showDateTime } from '@/locales/dates';

export function Audit() {
  const { t } = useTranslation('books');
  const online = useOnline();
  // The audit reads the whole ledger, so it runs again only on request.
  const audit = useApi(serviceApi.audit, {}, { staleTime: Infinity });
  const again = (
    <Button
      compact
      variant="secondary"
      label={t('audit.again')}
      disabled={!online}
      busy={audit.isFetching}
      onPress={() => void audit.refetch()}
    />
  );

  return (
    <Section title={t('audit.title')} action={audit.data && again}>
      <QueryState query={audit} quiet>
        {({ ok, problems }) => (
          <>
            <Callout
              className="mt-3"
              tone={ok ? 'success' : 'error'}
              title={ok ? t('audit.ok') : t('audit.problems', { count: problems.length })}
              message={t(ok ? 'audit.checked' : 'audit.tell', {
                when: showDateTime(audit.dataUpdatedAt),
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
    </Section>
  );
}
