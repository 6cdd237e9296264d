import type { LoanApplication } from '@florin/contract';
import type { Db, Row } from '@florin/database';
import {
  collateralWorth,
  hasReached,
  liquidationPrice,
  loanToValue,
  toDecimal,
  type Priced,
} from '@florin/money';
import { londonDay } from '#lib/clock';
import type { Context } from '#lib/context';
import { readPrices } from '#service/prices/prices.service';
import type { Application } from './applications.repository';
import { interestCharged, isOpen, owedOn, type Loan } from './loan';
import { findLoans } from './loans.repository';
import { readPool, shareOf, type Pool } from './pool';
import { findStakes } from './pool.repository';

const asAsked = (application: Application): LoanApplication => ({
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

function loanFacts(loan: Loan, price: Priced | undefined, today: string): Partial<LoanApplication> {
  const lasting = {
    collateralWalletId: loan.walletId,
    collateralAsset: loan.asset,
    collateralAmount: toDecimal(loan.collateral, loan.asset),
    interest: toDecimal(interestCharged(loan, today), 'GBP'),
    dueOn: loan.dueOn,
  };
  if (!isOpen(loan)) return lasting;
  const owed = owedOn(loan, today);
  const worth = price && collateralWorth(loan.collateral, price);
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

const stakeFacts = (stake: Row<'stakes'>, pool: Pool, today: string): Partial<LoanApplication> => ({
  interest: toDecimal(stake.interestPaid ?? shareOf(stake, pool), 'GBP'),
  dueOn: stake.dueOn,
  overdue: stake.interestPaid === null && today >= stake.dueOn,
});

/** Reads what these applications have become, and gives the function that shows each. */
export async function presenterFor(context: Context, db: Db, applications: Application[]) {
  const ids = applications.map(({ id }) => id);
  const loans = new Map((await findLoans(db, ids)).map(loan => [loan.id, loan]));
  const stakes = new Map((await findStakes(db, ids)).map(stake => [stake.id, stake]));
  const prices = await readPrices(context, db);
  const pool = await readPool(context, db);
  const today = londonDay(context.clock.now());

  return (application: Application): LoanApplication => {
    const [loan, stake] = [loans.get(application.id), stakes.get(application.id)];
    return {
      ...asAsked(application),
      ...(loan && loanFacts(loan, prices.last(loan.asset), today)),
      ...(stake && stakeFacts(stake, pool, today)),
    };
  };
}
