import type { MarketOffer } from '@florin/contract';
import { useTranslation } from 'react-i18next';
import { Text } from '@/components/shared/text.component';

export function PartnerLine({ partner }: Pick<MarketOffer, 'partner'>) {
  const { t } = useTranslation('marketplace');
  return (
    <Text variant="small" tone="muted">
      {[partner.name, partner.fictional && t('fictional')].filter(Boolean).join(' · ')}
    </Text>
  );
}
