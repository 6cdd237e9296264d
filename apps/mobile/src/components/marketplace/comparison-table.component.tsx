import type { MarketOffer } from '@florin/contract';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View, useWindowDimensions } from 'react-native';
import { Avatar } from '@/components/shared/avatar.component';
import { Text, type TextProps } from '@/components/shared/text.component';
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

const CHARACTER_WIDTH = 0.62;
const SIZES = { heading: 20, smallStrong: 14 };

/** Shrinks until its longest word fits the column, so that no amount breaks in two. */
function Cell({
  text,
  variant = 'smallStrong',
  ...props
}: Pick<TextProps, 'tone' | 'accessibilityHint'> & { text: string; variant?: keyof typeof SIZES }) {
  const [width, setWidth] = useState(Infinity);
  const { fontScale } = useWindowDimensions();
  const longest = Math.max(...text.split(' ').map(word => word.length));
  const fontSize = Math.min(SIZES[variant], width / (longest * CHARACTER_WIDTH * fontScale));
  return (
    <View onLayout={({ nativeEvent: { layout } }) => setWidth(layout.width || Infinity)}>
      <Text tabular variant={variant} style={{ fontSize }} {...props}>
        {text}
      </Text>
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
        return (
          <Cell
            text={value ?? t('compare.absent')}
            tone={value ? 'ink' : 'muted'}
            accessibilityHint={title}
          />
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
              {lead ? (
                <Cell variant="heading" text={lead.value} tone={best ? 'positive' : 'ink'} />
              ) : (
                <Cell text={t('compare.notPriced')} tone="muted" />
              )}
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
