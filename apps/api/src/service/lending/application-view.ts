import type { LoanApplication } from '@florin/contract';
import type { Db, Row } from '@florin/database';
import {
  valueCollateral,
  hasReached,
  liquidationPrice,
  loanToValue,
  toDecimal,
  type Priced,
} from '@florin/money';
import { londonDay } from '#lib/time/clock';
import type { Context } from '#lib/context';
import { readPrices } from '#service/prices/prices.service';
import type { Application } from './applications.repository';
import { interestCharged, isOpen, owedOn, type Loan } from './loan';
import { findLoans } from './loans.repository';
import { readPool, computeInterestShare, type Pool } from './pool';
import { findStakes } from './pool.repository';

const presentApplication = (application: Application): LoanApplication => ({
  id: application.id,
  userId: application.userId,
  product: application.product,
  amount: toDecimal(application.amount, application.currency),
  currency: application.currency,
  termMonths: application.termMonths,
  status: application.status,
  partnerRef: application.partnerRef,
  reason: application.reason,
  purpose: application.purpose,
  transactionId: application.transactionId,
  createdAt: application.createdAt.toISOString(),
  collateralWalletId: null,
  collateralAsset: null,
  collateralAmount: null,
  ltv: null,
  liquidationPrice: null,
  price: null,
  atRisk: false,
  owed: null,
  interest: null,
  dueOn: null,
  overdue: false,
});

function presentLoan(
  loan: Loan,
  price: Priced | undefined,
  today: string,
): Partial<LoanApplication> {
  const lasting = {
    collateralWalletId: loan.walletId,
    collateralAsset: loan.asset,
    collateralAmount: toDecimal(loan.collateral, loan.asset),
    interest: toDecimal(interestCharged(loan, today), 'GBP'),
    dueOn: loan.dueOn,
  };
  if (!isOpen(loan)) return lasting;
  const owed = owedOn(loan, today);
  const worth = price && valueCollateral(loan.collateral, price);
  return {
    ...lasting,
    owed: toDecimal(owed, 'GBP'),
    liquidationPrice: liquidationPrice(owed, loan.collateral, loan.asset),
    overdue: today > loan.dueOn,
    price: price?.gbp ?? null,
    ...(worth !== undefined && {
      ltv: loanToValue(owed, worth),
      atRisk: hasReached('warning', owed, worth),
    }),
  };
}

const presentStake = (
  stake: Row<'stakes'>,
  pool: Pool,
  today: string,
): Partial<LoanApplication> => ({
  interest: toDecimal(stake.interestPaid ?? computeInterestShare(stake, pool), 'GBP'),
  dueOn: stake.dueOn,
  overdue: stake.interestPaid === null && today >= stake.dueOn,
});

/** Loads the loans and stakes of these applications, and returns a function that presents each. */
export async function loadPresenter(context: Context, db: Db, applications: Application[]) {
  const ids = applications.map(({ id }) => id);
  const loans = new Map((await findLoans(db, ids)).map(loan => [loan.id, loan]));
  const stakes = new Map((await findStakes(db, ids)).map(stake => [stake.id, stake]));
  const prices = await readPrices(context, db);
  const pool = await readPool(context, db);
  const today = londonDay(context.clock.now());

  return (application: Application): LoanApplication => {
    const [loan, stake] = [loans.get(application.id), stakes.get(application.id)];
    return {
      ...presentApplication(application),
      ...(loan && presentLoan(loan, prices.last(loan.asset), today)),
      ...(stake && presentStake(stake, pool, today)),
    };
  };
}
