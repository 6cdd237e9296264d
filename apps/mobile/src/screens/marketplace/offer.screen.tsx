import type { OfferDetail } from '@florin/contract';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { OfferChart } from '@/components/marketplace/offer-chart.component';
import {
  CriteriaSection,
  Facts,
  PartnerSection,
} from '@/components/marketplace/offer-sections.component';
import {
  figuresOf,
  leadOf,
  stagesOf,
  termsOf,
  tiersOf,
} from '@/components/marketplace/offer-words';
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
import type { ScreenProps } from '@/navigation/routes';

export function OfferScreen({ route: { params } }: ScreenProps<'Offer'>) {
  const query = useOffer(params.id, params.category);
  const offer = query.data;
  return (
    <Screen
      title={offer?.title}
      onRefresh={query.refetch}
      actions={offer && <SaveButton offer={offer} />}
      footer={offer && <OpenOffer offer={offer} />}
    >
      <QueryState query={query}>{loaded => <Offer offer={loaded} />}</QueryState>
    </Screen>
  );
}

function Offer({ offer }: { offer: OfferDetail }) {
  const { t } = useTranslation('marketplace');
  const [planning, setPlanning] = useState(false);
  const { category, availability, illustration, partner } = offer;
  const lead = leadOf(offer);
  const stages = stagesOf(illustration);
  const figures = figuresOf(
    illustration && stages.length > 0
      ? { ...illustration, monthlyPayment: undefined }
      : illustration,
  );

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
          <PlanSentence category={category} onPress={() => setPlanning(true)} />
        </View>
        {lead ? (
          <View className="pt-1">
            <Text variant="label">{[lead.label, t('offer.illustration')].join(' · ')}</Text>
            <MoneyFigure tone={lead.worth > 0n ? 'positive' : 'ink'}>{lead.value}</MoneyFigure>
          </View>
        ) : (
          <Callout message={t('offer.notPriced')} />
        )}
        <RepresentativeExample offer={offer} />
        <OfferChart offer={offer} />
        <Facts facts={[...stages, ...figures]} />
      </View>
      <Deferred>
        <Section title={t('facts.title')}>
          <Facts facts={[...termsOf(offer), ...tiersOf(offer)]} />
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
