import type { BankParams } from '@/navigation/params/bank';
import type { AreaStack } from '@/navigation/routes';
import { BankAccountScreen } from './bank-account.screen';
import { BankExceptionsScreen } from './bank-exceptions.screen';
import { NewStandingOrderScreen } from './new-standing-order.screen';

export const bankStack: AreaStack<BankParams> = {
  BankAccount: { component: BankAccountScreen, link: 'bank', access: 'verified' },
  NewStandingOrder: { component: NewStandingOrderScreen, access: 'verified' },
  BankExceptions: { component: BankExceptionsScreen, link: 'bank-exceptions', access: 'reviewer' },
};
