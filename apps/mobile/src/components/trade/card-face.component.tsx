import type { Card } from '@florin/contract';
import Snowflake from 'lucide-react-native/icons/snowflake';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '@/components/shared/icon.component';
import { PearlCard } from '@/components/shared/pearl-card.component';
import { Text } from '@/components/shared/text.component';
import { useUser } from '@/state/session.state';

/** Draws the user's card, or a placeholder card if they have none. */
export function CardFace({ card }: { card?: Card }) {
  const { t } = useTranslation(['trade', 'common']);
  const { legalName } = useUser();
  const last4 = card?.last4;
  return (
    <PearlCard
      strip={
        <>
          <Text variant="smallStrong" className="shrink">
            {legalName}
          </Text>
          {card && <Text variant="small">{t(`card.status.${card.status}`)}</Text>}
        </>
      }
    >
      <View className="flex-row items-center justify-between">
        <Text variant="heading">{t('common:appName')}</Text>
        {card?.status === 'frozen' && <Icon icon={Snowflake} size={24} />}
      </View>
      <Text
        tabular
        variant="heading"
        aria-hidden={!last4}
        accessibilityLabel={last4 ? t('card.endsIn', { last4 }) : undefined}
      >
        {t('card.number', { last4: last4 ?? t('card.noNumber') })}
      </Text>
    </PearlCard>
  );
}
