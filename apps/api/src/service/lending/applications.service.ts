import { fundsPool, type LoanKind, type LoanRequest } from '@florin/contract';
import type { Db } from '@florin/database';
import { isZero } from '@florin/money';
import { err, ok, safeTry } from 'neverthrow';
import type { Context } from '#lib/context';
import { withIdempotency, type Operation } from '#lib/idempotency/operations';
import { newId } from '#lib/database/ids';
import { readCursor, countRowsToRead, toPage } from '#lib/database/paging';
import { notFound, readAmount } from '#lib/refusal';
import { inSnapshot } from '#lib/database/transaction';
import { post } from '#service/ledger/ledger.service';
import { debit, creditHouse } from '#service/ledger/legs';
import { requireUnrestricted } from '#service/restrictions/restrictions.service';
import { loadPresenter } from './application-view';
import {
  findApplication,
  findApplications,
  insertApplication,
  type Application,
} from './applications.repository';
import { borrow } from './borrowing.service';
import { POOL_NAME, pounds } from './pool';
import { checkTermAndCurrency, requireField } from './request';

/** A lender's money is debited on submission, so that it cannot be spent before the approval. */
const submitToPartner = (context: Context, tx: Db, userId: string, request: LoanRequest) =>
  safeTry(async function* () {
    const { product, termMonths, currency = 'GBP' } = request;
    yield* checkTermAndCurrency(request);
    const amount = yield* readAmount(request.amount, currency);
    const typedIncome = yield* requireField('income', request.income, 'your yearly income');
    const income = isZero(typedIncome) ? 0n : yield* readAmount(typedIncome, currency, 'income');
    const purpose = yield* requireField(
      'purpose',
      request.purpose?.trim(),
      'what the money is for',
    );
    const posted = fundsPool(product)
      ? yield* await post(context, tx, [
          debit(userId, pounds(amount), { type: 'investment', counterparty: POOL_NAME }),
          creditHouse('pool', pounds(amount)),
        ])
      : undefined;
    const now = context.clock.now();
    return ok(
      await insertApplication(tx, {
        id: newId(),
        userId,
        product,
        currency,
        amount,
        termMonths,
        income,
        purpose,
        status: 'submitted',
        askAfter: now,
        transactionId: posted?.transactionId,
        createdAt: now,
      }),
    );
  });

const present = async (context: Context, db: Db, application: Application) =>
  (await loadPresenter(context, db, [application]))(application);

export const apply = (context: Context, operation: Operation, request: LoanRequest) =>
  withIdempotency(context, operation, async tx => {
    const allowed = await requireUnrestricted(tx, operation.userId);
    if (allowed.isErr()) return err(allowed.error);
    const submit = request.product === 'crypto_backed' ? borrow : submitToPartner;
    return submit(context, tx, operation.userId, request).map(made => present(context, tx, made));
  });

export const getApplication = (context: Context, userId: string, id: string) =>
  inSnapshot(context.db, async tx => {
    const application = await findApplication(tx, userId, id);
    return application ? ok(await present(context, tx, application)) : notFound('application');
  });

export const listApplications = (
  context: Context,
  userId: string,
  { kind, limit, cursor }: { kind?: LoanKind; limit?: number; cursor?: string },
) =>
  readCursor(cursor, ['number']).asyncMap(position =>
    inSnapshot(context.db, async tx => {
      const page = { kind, before: position?.[0], limit: countRowsToRead(limit) };
      const rows = await findApplications(tx, userId, page);
      return toPage(rows, limit, row => [row.seq], await loadPresenter(context, tx, rows));
    }),
  );
