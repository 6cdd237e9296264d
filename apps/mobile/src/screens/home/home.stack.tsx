import type { HomeParams } from '@/navigation/params/home';
import type { AreaStack } from '@/navigation/routes';

export const homeStack: AreaStack<HomeParams> = {
  Wallet: { component: () => null, link: 'wallets/:asset' },
  AddMoney: { component: () => null, link: 'add-money', access: 'verified' },
  Inbox: { component: () => null, link: 'inbox' },
  Identity: { component: () => null, link: 'identity' },
  ChangePin: { component: () => null, link: 'change-pin' },
};
