import { HOLDING_CATEGORIES, type HoldingComparison, type MarketOffer } from '@florin/contract';
import { isZero } from '@florin/money';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/shared/button.component';
import { Section } from '@/components/shared/section.component';
import { Text } from '@/components/shared/text.component';
import { showTerm } from '@/locales/dates';
import { showMoney, showPounds } from '@/locales/numbers';

const TONES = { better: 'positive', worse: 'warning', same: 'muted' } as const;

export function HoldingVerdict({ comparison }: { comparison: HoldingComparison }) {
  const { t } = useTranslation('holdings');
  const { name, gain, months } = comparison;
  const verdict = gain.startsWith('-') ? 'worse' : isZero(gain) ? 'same' : 'better';
  const amount = showMoney(gain.replace('-', ''), 'GBP');
  return (
    <Text variant="smallStrong" tone={TONES[verdict]}>
      {t(`against.${verdict}`, { amount, name, term: showTerm(months) })}
    </Text>
  );
}

/** On an offer's page: how it compares with each holding, or an invitation to note one. */
export function AgainstHoldings({ offer }: { offer: MarketOffer }) {
  const { t } = useTranslation('holdings');
  const { navigate } = useNavigation();
  const { againstHoldings, pricedFor, illustration } = offer;
  const category = HOLDING_CATEGORIES.find(each => each === offer.category);
  if (!category || !pricedFor || !illustration) return null;
  return (
    <Section title={t('against.title')}>
      {againstHoldings.length === 0 ? (
        <Button
          compact
          variant="link"
          label={t('add')}
          onPress={() => navigate('Holding', { category })}
        />
      ) : (
        <View className="gap-2 pt-1">
          {againstHoldings.map(comparison => (
            <HoldingVerdict key={comparison.holdingId} comparison={comparison} />
          ))}
          <Text variant="caption" tone="muted">
            {t(`against.basis.${category}`, { amount: showPounds(pricedFor.amount) })}
          </Text>
        </View>
      )}
    </Section>
  );
}
