import { tokenApi } from '@florin/contract';
import { useTranslation } from 'react-i18next';
import { useApi } from '@/api/useApi';
import { CopyRow } from '@/components/shared/copy-row.component';
import { FactRow } from '@/components/shared/fact-row.component';
import { QueryState } from '@/components/shared/query-state.component';
import { Section } from '@/components/shared/section.component';
import { SkeletonRows } from '@/components/shared/skeleton.component';
import { Text } from '@/components/shared/text.component';
import { showDateTime } from '@/locales/dates';
import { showMoney } from '@/locales/numbers';

export function TokenReserve() {
  const { t } = useTranslation('lending');
  const query = useApi(tokenApi.backing);
  return (
    <Section title={t('token.title')}>
      <Text variant="small" tone="muted">
        {t('token.about')}
      </Text>
      <QueryState query={query} quiet skeleton={<SkeletonRows count={2} />}>
        {({ issued, reserve, contract }) => (
          <>
            <FactRow label={t('token.issued')} value={showMoney(issued, 'FLN')} />
            <FactRow label={t('token.reserve')} value={showMoney(reserve, 'GBP')} />
            {contract && (
              <>
                <FactRow
                  label={t('token.onChain', { chainId: contract.chainId })}
                  value={showMoney(contract.supply, 'FLN')}
                  note={t('token.matchedAt', { when: showDateTime(contract.matchedAt) })}
                />
                <CopyRow label={t('token.contract')} value={contract.address} />
              </>
            )}
          </>
        )}
      </QueryState>
    </Section>
  );
}
