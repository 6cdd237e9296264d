import type { HomeParams } from '@/navigation/params/home';
import type { AreaRoutes } from '@/navigation/routes';
import { IdentityScreen } from '../identity/identity.screen';
import { ChangePasswordScreen } from '../profile/change-password.screen';
import { ChangePinScreen } from '../profile/change-pin.screen';
import { DevicesScreen } from '../profile/devices.screen';
import { NewRecoveryCodeScreen } from '../profile/new-recovery-code.screen';
import { AddMoneyScreen } from './add-money.screen';
import { InboxScreen } from './inbox.screen';
import { PlayMoneyScreen } from './play-money.screen';
import { WalletScreen } from './wallet.screen';

export const homeRoutes: AreaRoutes<HomeParams> = {
  Wallet: { component: WalletScreen, link: 'wallets/:asset' },
  AddMoney: { component: AddMoneyScreen, link: 'add-money', access: 'verified' },
  PlayMoney: { component: PlayMoneyScreen, access: 'verified' },
  Inbox: { component: InboxScreen, link: 'inbox' },
  Identity: { component: IdentityScreen, link: 'identity' },
  ChangePin: { component: ChangePinScreen },
  ChangePassword: { component: ChangePasswordScreen },
  NewRecoveryCode: { component: NewRecoveryCodeScreen },
  Devices: { component: DevicesScreen, link: 'devices' },
};
