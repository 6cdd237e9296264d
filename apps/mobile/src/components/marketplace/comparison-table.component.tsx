import type { MarketOffer } from '@florin/contract';
import { useNavigation } from '@react-navigation/native';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View, useWindowDimensions } from 'react-native';
import { Avatar } from '@/components/shared/avatar.component';
import { IconButton } from '@/components/shared/button.component';
import { Text, type TextProps } from '@/components/shared/text.component';
import { toggleCompared } from '@/state/market.state';
import { OUTCOME_STYLES } from './criterion.component';
import {
  buildCommissionFact,
  listFigureFacts,
  findRankingFigure,
  listTermFacts,
  formatEligibility,
  type Fact,
} from './offer-text';

/** The label sits above the cells, so that three columns fit on a narrow phone. */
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

/** Shrinks the text until its longest word fits the column, so that no amount wraps. */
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
  listFacts,
}: {
  offers: MarketOffer[];
  listFacts: (offer: MarketOffer) => Fact[];
}) {
  const { t } = useTranslation('marketplace');
  const columns = offers.map(offer => ({ title: offer.title, facts: listFacts(offer) }));
  return columns[0]?.facts.map(
    ({ label }, row) =>
      columns.some(({ facts }) => facts[row]?.value) && (
        <Row
          key={row}
          label={label}
          cells={columns.map(({ title, facts }) => (
            <Cell
              text={facts[row]?.value ?? t('compare.absent')}
              tone={facts[row]?.value ? 'ink' : 'muted'}
              accessibilityHint={title}
            />
          ))}
        />
      ),
  );
}

const canBeTaken = ({ availability, criteria }: MarketOffer) =>
  availability === 'open' && criteria.outcome !== 'missed';

const COVER_TONES = {
  unprotected: 'negative',
  above_fscs_limit: 'warning',
  protected: 'ink',
} as const;

function CoverCell({ offer: { warnings, title } }: { offer: MarketOffer }) {
  const { t } = useTranslation('marketplace');
  const cover =
    warnings
      .map(({ kind }) => kind)
      .find(kind => kind === 'unprotected' || kind === 'above_fscs_limit') ?? 'protected';
  return (
    <Cell text={t(`compare.cover.${cover}`)} tone={COVER_TONES[cover]} accessibilityHint={title} />
  );
}

export function ComparisonTable({ offers }: { offers: MarketOffer[] }) {
  const { t } = useTranslation('marketplace');
  const navigation = useNavigation();
  const rankings = offers.map(findRankingFigure);
  const worths = offers.map((offer, column) =>
    canBeTaken(offer) ? rankings[column]?.worth : undefined,
  );
  const bestWorth = Math.max(...worths.filter(worth => worth !== undefined));
  const dealLengths = new Set(offers.flatMap(offer => offer.illustration?.dealMonths ?? []));

  return (
    <View>
      <Row
        cells={offers.map(({ id, category, title, partner, availability }) => (
          <>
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
            <IconButton
              className="absolute -right-2 -top-1"
              icon={X}
              label={t('compare.remove', { title })}
              onPress={() => toggleCompared(id)}
            />
          </>
        ))}
      />
      <Row
        label={rankings.find(Boolean)?.label}
        cells={rankings.map((ranking, column) => {
          const best = worths[column] === bestWorth;
          return (
            <>
              {ranking ? (
                <Cell variant="heading" text={ranking.value} tone={best ? 'positive' : 'ink'} />
              ) : (
                <Cell text={t('compare.notPriced')} tone="muted" />
              )}
              {best && (
                <Text variant="captionStrong" tone="positive">
                  {t(dealLengths.size > 1 ? 'compare.bestMonthly' : 'compare.best')}
                </Text>
              )}
            </>
          );
        })}
      />
      {offers[0]?.category === 'savings' && (
        <Row
          label={t('compare.cover.title')}
          cells={offers.map(offer => (
            <CoverCell offer={offer} />
          ))}
        />
      )}
      <FactRows offers={offers} listFacts={offer => listFigureFacts(offer, offers)} />
      <FactRows offers={offers} listFacts={listTermFacts} />
      <Row
        label={t('criteria.title')}
        cells={offers.map(offer => (
          <Text variant="captionStrong" tone={OUTCOME_STYLES[offer.criteria.outcome].tone}>
            {formatEligibility(offer)}
          </Text>
        ))}
      />
      <FactRows offers={offers} listFacts={offer => [buildCommissionFact(offer)]} />
    </View>
  );
}
