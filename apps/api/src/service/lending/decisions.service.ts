import { fundsPool } from '@florin/contract';
import type { Db } from '@florin/database';
import { formatMoney } from '@florin/money';
import { MINUTE_MS, after } from '#lib/time/clock';
import type { Context } from '#lib/context';
import { orThrow } from '#lib/refusal';
import { inTransaction } from '#lib/database/transaction';
import { configuredLendingPartner } from '#partners/lending/configured-lending-partner';
import type { LendingPartner, PartnerDecision } from '#partners/lending/lending-partner';
import { post } from '#service/ledger/ledger.service';
import { credit, debitHouse } from '#service/ledger/legs';
import { notify } from '#service/notifications/notifications.service';
import { claimUndecided, saveDecision, type Application } from './applications.repository';
import { dayAfter } from './loan';
import { POOL_NAME, lockPool, pounds } from './pool';
import { insertStake, savePool } from './pool.repository';

const BATCH_SIZE = 50;

async function joinPool(context: Context, tx: Db, { id, userId, amount, termMonths }: Application) {
  const pool = await lockPool(context, tx);
  const dueOn = dayAfter(context.clock.now(), { months: termMonths });
  await insertStake(tx, {
    id,
    userId,
    amount,
    dueOn,
    yieldAtStart: pool.yield,
    interestPaid: null,
  });
  await savePool(tx, { ...pool, staked: pool.staked + amount });
}

async function refund(context: Context, tx: Db, { userId, amount }: Application) {
  const details = { counterparty: POOL_NAME, reference: 'Application rejected' };
  const legs = [
    credit(userId, pounds(amount), { ...details, type: 'deposit' }),
    debitHouse('pool', pounds(amount)),
  ];
  orThrow(await post(context, tx, legs));
}

async function recordDecision(
  context: Context,
  tx: Db,
  application: Application,
  decision: PartnerDecision,
) {
  const { id, userId, product, amount, currency } = application;
  const { outcome, reference: partnerRef } = decision;
  const lends = fundsPool(product);
  const reason = outcome === 'rejected' ? decision.reason : null;
  const status = lends && outcome === 'approved' ? 'active' : outcome;
  if (!(await saveDecision(tx, id, { status, partnerRef, reason }))) return;
  if (lends) await (outcome === 'approved' ? joinPool : refund)(context, tx, application);

  const body = [
    `Your ${product} application for ${formatMoney(amount, currency)} was ${outcome}.`,
    reason,
    lends && reason && 'The money is back in your wallet.',
  ];
  await notify(context, tx, [
    {
      userId,
      type: `application_${outcome}`,
      title: `Application ${outcome}`,
      body: body.filter(Boolean).join(' '),
      subject: { kind: 'loan', id },
    },
  ]);
}

async function requestDecision(
  context: Context,
  partner: LendingPartner,
  application: Application,
) {
  const { id, product, currency, amount, income, termMonths, purpose } = application;
  if (product === 'crypto_backed' || income === null || purpose === null) {
    throw new Error('Only a complete application goes to the partner');
  }
  const asked = { id, product, currency, amount, income, termMonths, purpose };
  const decision = await partner.decide(asked);
  await inTransaction(context.db, tx => recordDecision(context, tx, application, decision));
}

/**
 * Asks the partner to decide the waiting applications. One with no answer is retried in a minute.
 */
export async function requestDecisions(context: Context) {
  const partner = configuredLendingPartner(context);
  if (!partner) return;
  const { db, clock, log } = context;
  const began = clock.now();
  let claimed: Application[];
  do {
    claimed = await claimUndecided(db, began, after(clock.now(), MINUTE_MS), BATCH_SIZE);
    for (const application of claimed) {
      await requestDecision(context, partner, application).catch((err: unknown) =>
        log.warn({ err, applicationId: application.id }, 'An application is still undecided'),
      );
    }
  } while (claimed.length === BATCH_SIZE);
}
