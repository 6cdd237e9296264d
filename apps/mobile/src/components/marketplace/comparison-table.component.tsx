import type { MarketOffer } from '@florin/contract';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { Avatar } from '@/components/shared/avatar.component';
import { Text } from '@/components/shared/text.component';
import { OUTCOME_LOOKS } from './criterion.component';
import { commissionOf, figuresOf, leadOf, termsOf, verdictOf, type Fact } from './offer-words';

/** A label above its cells, which leaves a narrow phone's whole width to three columns. */
function Row({ label, cells }: { label?: string; cells: ReactNode[] }) {
  return (
    <View className="gap-1 border-b border-rule py-3">
      {!!label && <Text variant="label">{label}</Text>}
      <View className="flex-row gap-3">
        {cells.map((cell, column) => (
          <View key={column} className="flex-1">
            {cell}
          </View>
        ))}
      </View>
    </View>
  );
}

function FactRows({
  offers,
  factsOf,
}: {
  offers: MarketOffer[];
  factsOf: (offer: MarketOffer) => Fact[];
}) {
  const { t } = useTranslation('marketplace');
  const columns = offers.map(offer => ({ title: offer.title, facts: factsOf(offer) }));
  const labels = new Set(columns.flatMap(({ facts }) => facts.map(fact => fact.label)));
  return [...labels].map(label => (
    <Row
      key={label}
      label={label}
      cells={columns.map(({ title, facts }) => {
        const value = facts.find(fact => fact.label === label)?.value;
        const shown = value ?? t('compare.absent');
        return (
          <Text
            tabular
            variant="smallStrong"
            tone={value ? 'ink' : 'muted'}
            accessibilityHint={title}
          >
            {shown}
          </Text>
        );
      })}
    />
  ));
}

export function ComparisonTable({ offers }: { offers: MarketOffer[] }) {
  const { t } = useTranslation('marketplace');
  const navigation = useNavigation();
  const leads = offers.map(leadOf);
  const isBest = (worth: bigint) => leads.every(other => !other || other.worth <= worth);

  return (
    <View>
      <Row
        cells={offers.map(({ id, category, title, partner, availability }) => (
          <Pressable
            role="button"
            aria-label={t('compare.viewLabel', { title })}
            onPress={() => navigation.navigate('Offer', { id, category })}
            className="gap-1 active:opacity-60"
          >
            <Avatar name={partner.name} />
            <Text variant="smallStrong" tone="link" className="pt-1">
              {title}
            </Text>
            <Text variant="caption" tone="muted">
              {[
                partner.name,
                partner.fictional && t('fictional'),
                availability !== 'open' && t(`offer.${availability}`),
              ]
                .filter(Boolean)
                .join('\n')}
            </Text>
          </Pressable>
        ))}
      />
      <Row
        label={leads.find(Boolean)?.label}
        cells={leads.map(lead => {
          const best = lead && isBest(lead.worth);
          return (
            <>
              <Text
                tabular
                variant={lead && lead.value.length <= 8 ? 'heading' : 'smallStrong'}
                tone={best ? 'positive' : lead ? 'ink' : 'muted'}
              >
                {lead?.value ?? t('compare.notPriced')}
              </Text>
              {best && (
                <Text variant="captionStrong" tone="positive">
                  {t('compare.best')}
                </Text>
              )}
            </>
          );
        })}
      />
      <FactRows offers={offers} factsOf={offer => figuresOf(offer.illustration)} />
      <FactRows offers={offers} factsOf={termsOf} />
      <Row
        label={t('criteria.title')}
        cells={offers.map(offer => (
          <Text variant="captionStrong" tone={OUTCOME_LOOKS[offer.criteria.outcome].tone}>
            {verdictOf(offer)}
          </Text>
        ))}
      />
      <FactRows offers={offers} factsOf={offer => [commissionOf(offer)]} />
    </View>
  );
}
