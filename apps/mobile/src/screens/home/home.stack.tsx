import type { HomeParams } from '@/navigation/params/home';
import type { AreaStack } from '@/navigation/routes';
import { IdentityScreen } from '../identity/identity.screen';
import { ChangePinScreen } from '../profile/change-pin.screen';
import { AddMoneyScreen } from './add-money.screen';
import { InboxScreen } from './inbox.screen';
import { PlayMoneyScreen } from './play-money.screen';
import { WalletScreen } from './wallet.screen';

export const homeStack: AreaStack<HomeParams> = {
  Wallet: { component: WalletScreen, link: 'wallets/:asset' },
  AddMoney: { component: AddMoneyScreen, link: 'add-money', access: 'verified' },
  PlayMoney: { component: PlayMoneyScreen, access: 'verified' },
  Inbox: { component: InboxScreen, link: 'inbox' },
  Identity: { component: IdentityScreen, link: 'identity' },
  ChangePin: { component: ChangePinScreen },
};
