import type { MarketOffer } from '@florin/contract';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/shared/button.component';
import { Callout } from '@/components/shared/callout.component';
import { FactRow } from '@/components/shared/fact-row.component';
import { Icon } from '@/components/shared/icon.component';
import { Section } from '@/components/shared/section.component';
import { Text } from '@/components/shared/text.component';
import { showDate } from '@/locales/dates';
import { OUTCOME_STYLES } from './criterion.component';
import { buildCommissionFact, type Fact } from './offer-text';

export const Facts = ({ facts }: { facts: Fact[] }) => (
  <View>{facts.map((fact, index) => !!fact.value && <FactRow key={index} {...fact} />)}</View>
);

export function CriteriaSection({
  offer: { criteria },
  onAddDetails,
}: {
  offer: MarketOffer;
  onAddDetails: () => void;
}) {
  const { t } = useTranslation('marketplace');
  if (criteria.checks.length === 0) return null;
  const needsDetails = criteria.checks.some(check => check.outcome === 'unknown');
  return (
    <Section
      title={criteria.outcome === 'met' ? t('criteria.met') : t('criteria.title')}
      action={
        needsDetails && (
          <Button compact variant="link" label={t('criteria.check')} onPress={onAddDetails} />
        )
      }
    >
      {criteria.checks.map(({ criterion, outcome, text }) => (
        <View
          key={criterion}
          accessible
          className="min-h-12 flex-row items-center gap-3 border-b border-rule py-3"
        >
          <Icon {...OUTCOME_STYLES[outcome]} />
          <Text variant="small" className="flex-1">
            {text}
          </Text>
          <Text variant="captionStrong" tone={OUTCOME_STYLES[outcome].tone}>
            {t(`criteria.outcomes.${outcome}`)}
          </Text>
        </View>
      ))}
      <Text variant="caption" tone="muted" className="pt-2">
        {t('criteria.noPromise')}
      </Text>
    </Section>
  );
}

export function PartnerSection({ offer }: { offer: MarketOffer }) {
  const { t } = useTranslation('marketplace');
  const { legalName, firmReference, sharesLicenceWith } = offer.partner;
  return (
    <Section title={t('offer.partner')}>
      <FactRow label={t('offer.legalName')} value={legalName} />
      <FactRow label={t('offer.firmReference')} value={firmReference} />
      {sharesLicenceWith.length > 0 && (
        <FactRow label={t('offer.sharesLicence')} value={sharesLicenceWith.join(', ')} />
      )}
      <FactRow label={t('offer.termsChecked')} value={showDate(offer.termsCheckedOn)} />
      <FactRow {...buildCommissionFact(offer)} />
      {!!offer.protection && (
        <Callout className="mt-4" title={t('offer.protection')} message={offer.protection} />
      )}
    </Section>
  );
}
