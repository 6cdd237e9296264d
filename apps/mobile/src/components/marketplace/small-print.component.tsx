import type { MarketNotice, MarketOffer } from '@florin/contract';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Callout } from '@/components/shared/callout.component';
import { Text } from '@/components/shared/text.component';

/** UK credit rules require this example beside any credit rate, and just as prominent. */
export function RepresentativeExample({ offer, named }: { offer: MarketOffer; named?: boolean }) {
  const { t } = useTranslation('marketplace');
  if (!offer.representativeExample) return null;
  return (
    <View className="rounded bg-chip px-2.5 py-2">
      <Text variant="small">
        <Text variant="smallStrong">
          {[t('example'), named && offer.title].filter(Boolean).join(', ')}:
        </Text>{' '}
        {offer.representativeExample.text}
      </Text>
    </View>
  );
}

export function Warnings({ warnings }: Pick<MarketOffer, 'warnings'>) {
  return warnings.map(({ text }) => <Callout key={text} tone="warning" message={text} />);
}

/** Each warning once. One that only some of the offers carry names them. */
export function SharedWarnings({ offers }: { offers: MarketOffer[] }) {
  const texts = new Set(offers.flatMap(offer => offer.warnings.map(warning => warning.text)));
  return [...texts].map(text => {
    const carriers = offers.filter(offer => offer.warnings.some(warning => warning.text === text));
    const titles = carriers.map(offer => offer.title).join('; ');
    return (
      <Callout
        key={text}
        tone="warning"
        title={carriers.length < offers.length ? titles : undefined}
        message={text}
      />
    );
  });
}

export function Notices({ notices = [] }: { notices?: MarketNotice[] }) {
  return (
    <Text variant="caption" tone="muted">
      {notices.map(notice => notice.text).join(' ')}
    </Text>
  );
}
