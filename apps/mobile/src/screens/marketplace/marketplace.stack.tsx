import type { MarketplaceParams } from '@/navigation/params/marketplace';
import type { AreaRoutes } from '@/navigation/routes';
import { ComparisonScreen } from './comparison.screen';
import { HoldingScreen } from './holding.screen';
import { HowWeRankScreen } from './how-we-rank.screen';
import { OfferScreen } from './offer.screen';
import { SavingsPlanScreen } from './savings-plan.screen';
import { YourOffersScreen } from './your-offers.screen';

export const marketplaceRoutes: AreaRoutes<MarketplaceParams> = {
  Offer: { component: OfferScreen, link: 'offers/:id', access: 'uk' },
  OfferComparison: { component: ComparisonScreen, link: 'compare-offers', access: 'uk' },
  SavingsPlan: { component: SavingsPlanScreen, link: 'savings-plan', access: 'uk' },
  YourOffers: { component: YourOffersScreen, link: 'your-offers', access: 'uk' },
  Holding: { component: HoldingScreen, link: 'holding', access: 'uk' },
  HowWeRank: { component: HowWeRankScreen, link: 'how-we-rank', access: 'uk' },
};
