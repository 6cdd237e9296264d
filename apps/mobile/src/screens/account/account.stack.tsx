import type { AccountParams } from '@/navigation/params/account';
import type { AreaRoutes } from '@/navigation/routes';
import { ChangeDetailsScreen } from './change-details.screen';
import { ChangeEmailScreen } from './change-email.screen';
import { CloseAccountScreen } from './close-account.screen';
import { YourDetailsScreen } from './your-details.screen';

export const accountRoutes: AreaRoutes<AccountParams> = {
  YourDetails: { component: YourDetailsScreen, link: 'details' },
  ChangeDetails: { component: ChangeDetailsScreen, access: 'verified' },
  ChangeEmail: { component: ChangeEmailScreen },
  CloseAccount: { component: CloseAccountScreen },
};
