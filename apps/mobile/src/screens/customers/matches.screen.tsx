import { customersApi, type CustomerMatch } from '@florin/contract';
import CheckCheck from 'lucide-react-native/icons/check-check';
import { useTranslation } from 'react-i18next';
import { useApiPages } from '@/api/useApi';
import { CaseBadges } from '@/components/review/case-badges.component';
import { WaitingRow } from '@/components/review/waiting-row.component';
import { EmptyState } from '@/components/shared/empty-state.component';
import { PagedList } from '@/components/shared/paged-list.component';
import { Screen } from '@/components/shared/screen.component';
import type { ScreenProps } from '@/navigation/routes';

export function MatchesScreen({ navigation }: ScreenProps<'ReviewMatches'>) {
  const { t } = useTranslation('customers');
  const matches = useApiPages(customersApi.matches, {});
  const renderMatch = (match: CustomerMatch) => (
    <WaitingRow
      name={match.legalName}
      detail={t('matches.listed', match)}
      badges={<CaseBadges dueAt={match.dueAt} overdue={match.overdue} />}
      onPress={() => navigation.navigate('ReviewCustomer', { id: match.userId })}
    />
  );
  return (
    <Screen title={t('matches.title')} subtitle={t('matches.subtitle')} scroll={false}>
      <PagedList
        query={matches}
        keyExtractor={match => match.id}
        renderItem={renderMatch}
        empty={<EmptyState icon={CheckCheck} {...t('matches.empty', { returnObjects: true })} />}
      />
    </Screen>
  );
}
