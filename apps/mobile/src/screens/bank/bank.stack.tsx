import type { BankParams } from '@/navigation/params/bank';
import type { AreaRoutes } from '@/navigation/routes';
import { BankAccountScreen } from './bank-account.screen';
import { BankExceptionsScreen } from './bank-exceptions.screen';

export const bankRoutes: AreaRoutes<BankParams> = {
  BankAccount: { component: BankAccountScreen, link: 'bank', access: 'verified' },
  BankExceptions: { component: BankExceptionsScreen, link: 'bank-exceptions', access: 'reviewer' },
};
