import type { MarketplaceParams } from '@/navigation/params/marketplace';
import type { AreaStack } from '@/navigation/routes';

export const marketplaceStack: AreaStack<MarketplaceParams> = {
  Offer: { component: () => null, link: 'offers/:id', access: 'uk' },
};
