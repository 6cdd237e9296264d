import type { MarketOffer } from '@florin/contract';
import { useNavigation } from '@react-navigation/native';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { Avatar } from '@/components/shared/avatar.component';
import { Badge } from '@/components/shared/badge.component';
import { Icon } from '@/components/shared/icon.component';
import { Text } from '@/components/shared/text.component';
import { catchesOf, headlineOf, leadOf, perMonth } from './offer-words';
import { PartnerLine } from './partner-line.component';
import { SaveButton } from './save-button.component';
import { RepresentativeExample } from './small-print.component';

/** `children` go in a row at its foot. */
export function OfferCard({ offer, children }: { offer: MarketOffer; children?: ReactNode }) {
  const { t } = useTranslation('marketplace');
  const navigation = useNavigation();
  const { id, category, availability } = offer;
  const [lead, catches] = [leadOf(offer), catchesOf(offer)];
  const monthlyPayment = offer.illustration?.monthlyPayment;

  return (
    <View role="article" aria-label={offer.title} className="border-t border-rule pt-4">
      <Pressable
        role="button"
        onPress={() => navigation.navigate('Offer', { id, category })}
        className="gap-3 active:opacity-60"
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
            {lead && (
              <View>
                <Text variant="label">{lead.label}</Text>
                <Text tabular variant="heading" tone={lead.worth > 0n ? 'positive' : 'ink'}>
                  {lead.value}
                </Text>
              </View>
            )}
            <View className={lead ? 'items-end pb-0.5' : ''}>
              <Text tabular variant="smallStrong">
                {headlineOf(offer)}
              </Text>
              {!!monthlyPayment && (
                <Text tabular variant="small">
                  {perMonth(monthlyPayment)}
                </Text>
              )}
            </View>
            {availability !== 'open' && <Badge label={t(`offer.${availability}`)} tone="warning" />}
          </View>
          {!!catches && (
            <Text variant="small" tone="muted">
              {catches}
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
      <SaveButton offer={offer} className="absolute -right-2.5 top-3.5" />
      <View className={`flex-row items-center gap-3 ${children ? 'min-h-11 py-1' : 'h-4'}`}>
        {children}
      </View>
    </View>
  );
}
