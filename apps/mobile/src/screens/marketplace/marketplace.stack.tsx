import type { MarketplaceParams } from '@/navigation/params/marketplace';
import type { AreaStack } from '@/navigation/routes';
import { ComparisonScreen } from './comparison.screen';
import { HowWeRankScreen } from './how-we-rank.screen';
import { OfferScreen } from './offer.screen';
import { YourOffersScreen } from './your-offers.screen';

export const marketplaceStack: AreaStack<MarketplaceParams> = {
  Offer: { component: OfferScreen, link: 'offers/:id', access: 'uk' },
  OfferComparison: { component: ComparisonScreen, link: 'compare-offers', access: 'uk' },
  YourOffers: { component: YourOffersScreen, link: 'your-offers', access: 'uk' },
  HowWeRank: { component: HowWeRankScreen, link: 'how-we-rank', access: 'uk' },
};
