import type { OfferDetail } from '@florin/contract';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AgainstHoldings } from '@/components/holdings/against-holdings.component';
import { OfferChart } from '@/components/marketplace/offer-chart.component';
import {
  CriteriaSection,
  Facts,
  PartnerSection,
} from '@/components/marketplace/offer-sections.component';
import {
  listFigureFacts,
  findRankingFigure,
  listTermFacts,
  listTierFacts,
} from '@/components/marketplace/offer-text';
import { OpenOffer } from '@/components/marketplace/open-offer.component';
import { PartnerLine } from '@/components/marketplace/partner-line.component';
import { PlanSentence } from '@/components/marketplace/plan-sentence.component';
import { PlanSheet } from '@/components/marketplace/plan-sheet.component';
import { ReportOffer } from '@/components/marketplace/report-offer.component';
import { SaveButton } from '@/components/marketplace/save-button.component';
import {
  Notices,
  RepresentativeExample,
  Warnings,
} from '@/components/marketplace/small-print.component';
import { Avatar } from '@/components/shared/avatar.component';
import { Callout } from '@/components/shared/callout.component';
import { Deferred } from '@/components/shared/deferred.component';
import { MoneyFigure } from '@/components/shared/money-text.component';
import { QueryState } from '@/components/shared/query-state.component';
import { Screen } from '@/components/shared/screen.component';
import { Section } from '@/components/shared/section.component';
import { Text } from '@/components/shared/text.component';
import { useOffer } from '@/hooks/marketplace/useOffer';
import { showPounds } from '@/locales/numbers';
import type { ScreenProps } from '@/navigation/routes';

export function OfferScreen({ route: { params } }: ScreenProps<'Offer'>) {
  const query = useOffer(params.id, params.category, params.share);
  const offer = query.data;
  return (
    <Screen
      title={offer?.title}
      onRefresh={query.refetch}
      actions={offer && <SaveButton offer={offer} />}
      footer={offer && <OpenOffer offer={offer} />}
    >
      <QueryState query={query}>
        {loaded => <Offer offer={loaded} isInPlan={!!params.share} />}
      </QueryState>
    </Screen>
  );
}

function Offer({ offer, isInPlan }: { offer: OfferDetail; isInPlan: boolean }) {
  const { t } = useTranslation('marketplace');
  const [planning, setPlanning] = useState(false);
  const { category, availability, partner, pricedFor } = offer;
  const ranking = findRankingFigure(offer);

  return (
    <>
      <View className="gap-3">
        <View className="-mt-2 flex-row items-center gap-2">
          <Avatar name={partner.name} size={28} />
          <View className="flex-1">
            <PartnerLine partner={partner} />
          </View>
        </View>
        <Text>{offer.summary}</Text>
        {availability !== 'open' && (
          <Callout tone="error" message={t(`offer.closed.${availability}`)} />
        )}
        <Warnings warnings={offer.warnings} />
        <View className="border-y border-rule">
          {isInPlan && pricedFor?.amount ? (
            <Text variant="heading" className="py-3">
              {t('savingsPlan.share', { amount: showPounds(pricedFor.amount) })}
            </Text>
          ) : (
            <PlanSentence category={category} onPress={() => setPlanning(true)} />
          )}
        </View>
        {ranking ? (
          <View className="pt-1">
            <Text variant="label">{[ranking.label, t('offer.illustration')].join(' · ')}</Text>
            <MoneyFigure tone={ranking.worth > 0 ? 'positive' : 'ink'}>{ranking.value}</MoneyFigure>
          </View>
        ) : (
          <Callout message={t('offer.notPriced')} />
        )}
        <RepresentativeExample offer={offer} />
        <OfferChart offer={offer} />
        <Facts facts={listFigureFacts(offer)} />
      </View>
      <Deferred>
        <AgainstHoldings offer={offer} />
        <Section title={t('facts.title')}>
          <Facts facts={[...listTermFacts(offer), ...listTierFacts(offer)]} />
        </Section>
        <CriteriaSection offer={offer} onAddDetails={() => setPlanning(true)} />
        <PartnerSection offer={offer} />
        <View className="gap-2 pt-2">
          <ReportOffer id={offer.id} />
          <Notices notices={offer.notices} />
        </View>
      </Deferred>
      {planning && <PlanSheet category={category} onClose={() => setPlanning(false)} />}
    </>
  );
}
