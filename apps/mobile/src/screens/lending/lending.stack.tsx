import type { LendingParams } from '@/navigation/params/lending';
import type { AreaStack } from '@/navigation/routes';

export const lendingStack: AreaStack<LendingParams> = {
  Borrow: { component: () => null, link: 'borrow', access: 'verified', feature: 'lending' },
  Apply: { component: () => null, link: 'apply', access: 'verified', feature: 'lending' },
  Loan: { component: () => null, link: 'loans/:id', access: 'verified', feature: 'lending' },
};
