import type { TradeParams } from '@/navigation/params/trade';
import type { AreaStack } from '@/navigation/routes';

export const tradeStack: AreaStack<TradeParams> = {
  Exchange: { component: () => null, link: 'exchange', access: 'verified', feature: 'exchange' },
  BuyWithCard: { component: () => null, link: 'buy', access: 'verified', feature: 'crypto' },
  Card: { component: () => null, link: 'card', access: 'uk', feature: 'card' },
};
