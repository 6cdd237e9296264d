import type { RepaymentPreview, RepaymentRequest } from '@florin/contract';
import type { Db } from '@florin/database';
import {
  POUND,
  valueCollateral,
  calculateCost,
  feeFor,
  formatMoney,
  hasReached,
  calculateRate,
  toDecimal,
} from '@florin/money';
import { ok, safeTry } from 'neverthrow';
import { londonDay } from '#lib/time/clock';
import type { Context } from '#lib/context';
import { withIdempotency, type Operation } from '#lib/idempotency/operations';
import { notFound, readAmount, refuse } from '#lib/refusal';
import { wallet } from '#service/ledger/accounts';
import { refuseShortfall } from '#service/ledger/ledger-batch';
import { post, readBalance } from '#service/ledger/ledger.service';
import { debit, exchangeLegs, creditHouse } from '#service/ledger/legs';
import { readPrices } from '#service/prices/prices.service';
import { closeApplications } from './applications.repository';
import { releaseLegs } from './collateral';
import { applyPayment, isOpen, owedOn, withTriggerPrices } from './loan';
import { findLoans, updateLoans } from './loans.repository';
import { POOL_NAME, collectRepayment, collectionLegs, lockPool, pounds } from './pool';
import { savePool } from './pool.repository';

const priceRepayment = (
  context: Context,
  db: Db,
  userId: string,
  id: string,
  request: RepaymentRequest,
) =>
  safeTry(async function* () {
    const [loan] = await findLoans(db, [id]);
    if (loan?.userId !== userId) return notFound('loan');
    if (!isOpen(loan)) return refuse('wrong_state', 'There is nothing left to repay on this loan.');
    const today = londonDay(context.clock.now());
    const owed = owedOn(loan, today);
    const amount = request.amount === undefined ? owed : yield* readAmount(request.amount, 'GBP');
    if (amount > owed) {
      const detail = `That is more than the ${formatMoney(owed, 'GBP')} left to repay.`;
      return refuse('invalid_amount', detail, { field: 'amount' });
    }

    const { from = 'GBP' } = request;
    const prices = await readPrices(context, db);
    const source = yield* prices.fresh(from);
    const cost = { asset: from, amount: calculateCost(amount, source, POUND) };
    const converts = from !== 'GBP';
    const fee = converts ? feeFor('exchange', cost.amount, from) : 0n;
    const total = cost.amount + fee;
    const rate = converts ? calculateRate(source, POUND) : null;
    const payment = debit(userId, cost, { type: 'repayment', counterparty: POOL_NAME, fee, rate });
    const balance = await readBalance(db, wallet(userId, from));
    if (total > balance) return refuseShortfall(payment, total - balance);

    const repayment = applyPayment(loan, amount, today);
    const price = prices.last(loan.asset);
    const safeAgain =
      price && !hasReached('warning', owed - amount, valueCollateral(loan.collateral, price));
    const figures: RepaymentPreview = {
      repaid: toDecimal(amount, 'GBP'),
      owedAfter: toDecimal(owed - amount, 'GBP'),
      from,
      cost: toDecimal(cost.amount, from),
      fee: toDecimal(fee, from),
      total: toDecimal(total, from),
    };
    const legs = [
      payment,
      creditHouse('fees', { asset: from, amount: fee }),
      ...(converts ? exchangeLegs(cost, pounds(amount)) : []),
      ...collectionLegs(repayment),
      ...(amount === owed ? releaseLegs(loan) : []),
    ];
    const after = withTriggerPrices({ ...repayment.loan, warned: loan.warned && !safeAgain });
    return ok({ repayment: { ...repayment, loan: after }, legs, figures, total });
  });

export const previewRepayment = (
  context: Context,
  userId: string,
  id: string,
  request: RepaymentRequest,
) => priceRepayment(context, context.db, userId, id, request).map(({ figures }) => figures);

export const repay = (
  context: Context,
  operation: Operation,
  id: string,
  request: RepaymentRequest,
) =>
  withIdempotency(context, operation, async tx =>
    safeTry(async function* () {
      const pool = await lockPool(context, tx);
      const { repayment, legs, figures, total } = yield* priceRepayment(
        context,
        tx,
        operation.userId,
        id,
        request,
      );
      const { atMost } = request;
      if (atMost !== undefined && total > (yield* readAmount(atMost, figures.from, 'atMost'))) {
        const detail = `This repayment now costs ${formatMoney(total, figures.from)}. Check it and confirm again.`;
        return refuse('terms_changed', detail);
      }
      const { transactionId } = yield* await post(context, tx, legs);
      const { loan } = repayment;
      const status = isOpen(loan) ? ('active' as const) : ('repaid' as const);
      await updateLoans(tx, [loan]);
      if (status === 'repaid') await closeApplications(tx, [{ id: loan.id, status, reason: null }]);
      await savePool(tx, collectRepayment(pool, repayment));
      return ok({ id: loan.id, status, owed: figures.owedAfter, transactionId });
    }),
  );
