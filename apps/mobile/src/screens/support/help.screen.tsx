import {
  BUSINESS_DAYS_TO_ANSWER,
  HELP_TOPICS,
  supportApi,
  type SupportCaseSummary,
} from '@florin/contract';
import Flag from 'lucide-react-native/icons/flag';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import { useTranslation } from 'react-i18next';
import { useApiPages } from '@/api/useApi';
import { EmptyState } from '@/components/shared/empty-state.component';
import { ListRow } from '@/components/shared/list-row.component';
import { PagedList } from '@/components/shared/paged-list.component';
import { Screen } from '@/components/shared/screen.component';
import { Section } from '@/components/shared/section.component';
import { Text } from '@/components/shared/text.component';
import { CaseRow } from '@/components/support/case-row.component';
import type { ScreenProps } from '@/navigation/routes';

const ICONS = { question: MessageCircle, complaint: Flag };

const renderCase = (summary: SupportCaseSummary) => <CaseRow summary={summary} />;

export function HelpScreen({ navigation }: ScreenProps<'Help'>) {
  const { t } = useTranslation('help');
  const cases = useApiPages(supportApi.list, { query: {} });
  const header = (
    <>
      {HELP_TOPICS.map(topic => (
        <ListRow
          key={topic}
          icon={ICONS[topic]}
          title={t(`start.${topic}`)}
          subtitle={t('answerWithin', { count: BUSINESS_DAYS_TO_ANSWER[topic] })}
          onPress={() => navigation.navigate('NewCase', { topic })}
        />
      ))}
      <Text variant="small" tone="muted" className="pt-3">
        {t('aboutPayment')}
      </Text>
      <Section title={t('yourCases')} />
    </>
  );
  return (
    <Screen title={t('title')} scroll={false}>
      <PagedList
        query={cases}
        header={header}
        keyExtractor={summary => summary.id}
        renderItem={renderCase}
        empty={<EmptyState {...t('empty', { returnObjects: true })} />}
      />
    </Screen>
  );
}
