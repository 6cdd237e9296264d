import { OFFER_CATEGORIES } from '@florin/contract';
import { useTranslation } from 'react-i18next';
import { Callout } from '@/components/shared/callout.component';
import { Screen } from '@/components/shared/screen.component';
import { Section } from '@/components/shared/section.component';
import { Text } from '@/components/shared/text.component';

const TOPICS = [...OFFER_CATEGORIES, 'tax', 'plan', 'criteria', 'limits'] as const;

export function HowWeRankScreen() {
  const { t } = useTranslation('marketplace');
  return (
    <Screen title={t('ranking.title')} subtitle={t('ranking.subtitle')}>
      <Callout
        tone="success"
        title={t('ranking.commission.title')}
        message={t('ranking.commission.body')}
      />
      {TOPICS.map(topic => (
        <Section key={topic} title={t(`ranking.${topic}.title`)}>
          <Text>{t(`ranking.${topic}.body`)}</Text>
        </Section>
      ))}
    </Screen>
  );
}
