import type { LendingParams } from '@/navigation/params/lending';
import type { AreaRoutes } from '@/navigation/routes';
import { ApplyScreen } from './apply.screen';
import { BorrowScreen } from './borrow.screen';
import { LoanScreen } from './loan.screen';
import { ApplicationsScreen, LoansScreen } from './loans.screen';
import { RepayScreen } from './repay.screen';

const needs = { access: 'verified', feature: 'lending' } as const;

export const lendingRoutes: AreaRoutes<LendingParams> = {
  Borrow: { component: BorrowScreen, link: 'borrow', ...needs },
  Apply: { component: ApplyScreen, link: 'apply', ...needs },
  Loans: { component: LoansScreen, link: 'loans', ...needs },
  Applications: { component: ApplicationsScreen, link: 'applications', ...needs },
  Loan: { component: LoanScreen, link: 'loans/:id', ...needs },
  Repay: { component: RepayScreen, link: 'loans/:id/repay', ...needs },
};
