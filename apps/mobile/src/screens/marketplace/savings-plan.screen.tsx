import { savingsPlanApi, type SavingsPlan } from '@florin/contract';
import { useNavigation } from '@react-navigation/native';
import Split from 'lucide-react-native/icons/split';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useApi } from '@/api/useApi';
import { Facts } from '@/components/marketplace/offer-sections.component';
import { formatCaveats, formatHeadline, showGbp } from '@/components/marketplace/offer-text';
import { PlanSentence } from '@/components/marketplace/plan-sentence.component';
import { PlanSheet } from '@/components/marketplace/plan-sheet.component';
import { Notices } from '@/components/marketplace/small-print.component';
import { Callout } from '@/components/shared/callout.component';
import { EmptyState } from '@/components/shared/empty-state.component';
import { ListRow } from '@/components/shared/list-row.component';
import { MoneyFigure } from '@/components/shared/money-text.component';
import { QueryState } from '@/components/shared/query-state.component';
import { Screen } from '@/components/shared/screen.component';
import { Section } from '@/components/shared/section.component';
import { Text } from '@/components/shared/text.component';
import { useCircumstances } from '@/hooks/marketplace/useCircumstances';
import { showPounds } from '@/locales/numbers';

export function SavingsPlanScreen() {
  const { t } = useTranslation('marketplace');
  const [editing, setEditing] = useState(false);
  const { plan: figures, query } = useCircumstances('savings');
  const plan = useApi(savingsPlanApi.get, { query: { ...query, ...figures } });

  return (
    <Screen title={t('savingsPlan.title')} onRefresh={plan.refetch}>
      <View className="-mt-2 border-y border-rule">
        <PlanSentence category="savings" onPress={() => setEditing(true)} />
      </View>
      <QueryState query={plan}>
        {loaded =>
          loaded.items.length > 0 ? (
            <Plan plan={loaded} isAfterTax={query.taxBand !== undefined} />
          ) : (
            <EmptyState
              icon={Split}
              title={t('savingsPlan.emptyTitle')}
              message={t('list.noneFit')}
              action={{ label: t('plan.change'), onPress: () => setEditing(true) }}
            />
          )
        }
      </QueryState>
      {editing && <PlanSheet category="savings" onClose={() => setEditing(false)} />}
    </Screen>
  );
}

function Plan({ plan, isAfterTax }: { plan: SavingsPlan; isAfterTax: boolean }) {
  const { t } = useTranslation('marketplace');
  return (
    <>
      <View className="gap-3 pt-4">
        <View>
          <Text variant="label">
            {[t(isAfterTax ? 'leads.afterTax' : 'leads.earnings'), t('offer.illustration')].join(
              ' · ',
            )}
          </Text>
          <MoneyFigure tone={Number(plan.afterTax) > 0 ? 'positive' : 'ink'}>
            {showGbp(plan.afterTax)}
          </MoneyFigure>
          {plan.bestSingle && <AgainstOneAccount single={plan.bestSingle} />}
        </View>
        {Number(plan.unplaced) > 0 ? (
          <Callout
            tone="warning"
            message={t('savingsPlan.unplaced', { amount: showPounds(plan.unplaced) })}
          />
        ) : (
          <Callout tone="success" message={t('savingsPlan.allProtected')} />
        )}
      </View>
      <Section title={t('savingsPlan.accounts', { count: plan.items.length })}>
        {plan.items.map(item => (
          <PlanRow key={item.offer.id} {...item} />
        ))}
        {isAfterTax && (
          <Facts
            facts={[
              { label: t('savingsPlan.beforeTax'), value: showGbp(plan.earnings) },
              { label: t('figures.tax'), value: showGbp(plan.tax) },
            ]}
          />
        )}
      </Section>
      <View className="pt-4">
        <Notices notices={plan.notices} />
      </View>
    </>
  );
}

function AgainstOneAccount({ single }: { single: NonNullable<SavingsPlan['bestSingle']> }) {
  const { t } = useTranslation('marketplace');
  const { title, gain, unprotected } = single;
  const outcome = Number(gain) > 0 ? 'more' : Number(gain) < 0 ? 'less' : 'same';
  return (
    <Text variant="small">
      {[
        t(`savingsPlan.${outcome}`, { title, gap: showGbp(gain.replace('-', '')) }),
        Number(unprotected) > 0 &&
          t('savingsPlan.unprotected', { amount: showPounds(unprotected) }),
      ]
        .filter(Boolean)
        .join(' ')}
    </Text>
  );
}

function PlanRow({ amount, offer }: SavingsPlan['items'][number]) {
  const { t } = useTranslation('marketplace');
  const navigation = useNavigation();
  const { id, category, title, partner, illustration } = offer;
  const terms = [
    partner.name,
    partner.fictional && t('fictional'),
    formatHeadline(offer),
    formatCaveats(offer),
  ];
  return (
    <ListRow
      title={title}
      subtitle={terms.filter(Boolean).join(' · ')}
      trailing={
        <>
          <Text tabular variant="strong">
            {showPounds(amount)}
          </Text>
          <Text tabular variant="caption" tone="muted">
            {t('savingsPlan.earns', { amount: showGbp(illustration?.earnings ?? '0') })}
          </Text>
        </>
      }
      onPress={() => navigation.navigate('Offer', { id, category, share: amount })}
    />
  );
}
