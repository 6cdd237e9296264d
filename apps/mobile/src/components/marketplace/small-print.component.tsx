import type { MarketNotice, MarketOffer } from '@florin/contract';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Callout } from '@/components/shared/callout.component';
import { Text } from '@/components/shared/text.component';

/** Wherever a credit rate shows, this shows too, in type of the same size. */
export function RepresentativeExample({ offer, named }: { offer: MarketOffer; named?: boolean }) {
  const { t } = useTranslation('marketplace');
  if (!offer.representativeExample) return null;
  return (
    <View className="rounded bg-chip p-3">
      <Text variant="smallStrong">
        {[t('example'), named && offer.title].filter(Boolean).join(': ')}
      </Text>
      <Text variant="small">{offer.representativeExample.text}</Text>
    </View>
  );
}

export function Warnings({ warnings }: Pick<MarketOffer, 'warnings'>) {
  return warnings.map(({ text }) => <Callout key={text} tone="warning" message={text} />);
}

export function Notices({ notices = [] }: { notices?: MarketNotice[] }) {
  return notices.map(({ kind, text }) => (
    <Text key={kind} variant="caption" tone="muted">
      {text}
    </Text>
  ));
}
