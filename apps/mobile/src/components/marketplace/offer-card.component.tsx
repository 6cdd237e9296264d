import type { MarketOffer } from '@florin/contract';
import { useNavigation } from '@react-navigation/native';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { HoldingVerdict } from '@/components/holdings/against-holdings.component';
import { Avatar } from '@/components/shared/avatar.component';
import { Badge } from '@/components/shared/badge.component';
import { Icon } from '@/components/shared/icon.component';
import { Text } from '@/components/shared/text.component';
import { formatCaveats, formatHeadline, findRankingFigure, formatPerMonth } from './offer-text';
import { PartnerLine } from './partner-line.component';
import { SaveButton } from './save-button.component';
import { RepresentativeExample } from './small-print.component';

interface Props {
  offer: MarketOffer;
  /** Opens it for the amount and term that it was saved with. */
  asSaved?: boolean;
  children?: ReactNode;
}

/** An offer in a list. `children` appear in a row at the bottom of the card. */
export function OfferCard({ offer, asSaved, children }: Props) {
  const { t } = useTranslation('marketplace');
  const navigation = useNavigation();
  const { id, category, availability } = offer;
  const [ranking, caveats] = [findRankingFigure(offer), formatCaveats(offer)];
  const monthlyPayment = offer.illustration?.monthlyPayment;

  return (
    <View role="article" aria-label={offer.title} className="border-t border-rule pt-3">
      <Pressable
        role="button"
        onPress={() => navigation.navigate('Offer', asSaved ? { id } : { id, category })}
        className="gap-2 active:opacity-60"
      >
        <View className="flex-row items-center gap-3 pr-10">
          <Avatar name={offer.partner.name} />
          <View className="flex-1">
            <Text variant="strong">{offer.title}</Text>
            <PartnerLine partner={offer.partner} />
          </View>
        </View>
        <View className="gap-1">
          <View className="flex-row flex-wrap items-end justify-between gap-x-4">
            {ranking && (
              <View>
                <Text variant="label">{ranking.label}</Text>
                <Text tabular variant="heading" tone={ranking.worth > 0 ? 'positive' : 'ink'}>
                  {ranking.value}
                </Text>
              </View>
            )}
            <View className={ranking ? 'items-end pb-0.5' : ''}>
              <Text tabular variant="smallStrong">
                {formatHeadline(offer)}
              </Text>
              {!!monthlyPayment && (
                <Text tabular variant="small">
                  {formatPerMonth(monthlyPayment)}
                </Text>
              )}
            </View>
            {availability !== 'open' && <Badge label={t(`offer.${availability}`)} tone="warning" />}
          </View>
          {offer.againstHoldings[0] && <HoldingVerdict comparison={offer.againstHoldings[0]} />}
          {!!caveats && (
            <Text variant={category === 'mortgage' ? 'caption' : 'small'} tone="muted">
              {caveats}
            </Text>
          )}
        </View>
        <RepresentativeExample offer={offer} />
        {offer.warnings.map(({ kind, text }) => (
          <View key={kind} className="flex-row gap-2">
            <Icon icon={TriangleAlert} tone="warning" size={18} />
            <Text variant="small" className="flex-1">
              {text}
            </Text>
          </View>
        ))}
      </Pressable>
      <SaveButton offer={offer} className="absolute -right-2.5 top-2.5" />
      <View className={`flex-row items-center gap-3 ${children ? 'min-h-11' : 'h-4'}`}>
        {children}
      </View>
    </View>
  );
}
