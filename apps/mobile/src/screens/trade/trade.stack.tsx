import type { TradeParams } from '@/navigation/params/trade';
import type { AreaRoutes } from '@/navigation/routes';
import { BuyWithCardScreen } from './buy-with-card.screen';
import { CardScreen } from './card.screen';
import { ExchangeScreen } from './exchange.screen';
import { SandboxPurchaseScreen } from './sandbox-purchase.screen';

export const tradeRoutes: AreaRoutes<TradeParams> = {
  Exchange: {
    component: ExchangeScreen,
    link: 'exchange',
    access: 'verified',
    feature: 'exchange',
  },
  BuyWithCard: { component: BuyWithCardScreen, link: 'buy', access: 'verified', feature: 'crypto' },
  Card: { component: CardScreen, link: 'card', access: 'uk', feature: 'card' },
  SandboxPurchase: {
    component: SandboxPurchaseScreen,
    link: 'card/sandbox-purchase',
    access: 'uk',
    feature: 'card',
  },
};
