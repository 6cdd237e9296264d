import { checkReference } from '@florin/banking';
import type { MoneyRequest, NewRequest } from '@florin/contract';
import { insertAll, type Db } from '@florin/database';
import { isFiat, type Asset } from '@florin/money';
import { Result, err, ok } from 'neverthrow';
import type { Context } from '#lib/context';
import { newId } from '#lib/database/ids';
import { inTransaction, lockUsers } from '#lib/database/transaction';
import { invalidField, readAmount, refuse, type Outcome } from '#lib/refusal';
import { requireAsset } from '#lib/settings/features';
import { HOUR_MS } from '#lib/time/clock';
import { isClosed } from '#service/auth/revocation';
import type { Party } from '#service/auth/users.service';
import { drawReference } from '#service/bank-accounts/personal-references';
import { notify } from '#service/notifications/notifications.service';
import { countAttempt, type Throttle } from '#service/throttle/throttle.service';
import { buildRequestNotifications } from './notifications';
import { lookUpPerson } from './people';
import { hashLinkToken } from './request-links';
import { presentRequest } from './request-view';
import { countOpenByPayer, findRequests } from './requests.repository';

const MAX_OPEN_TO_ONE_PERSON = 10;
const MAX_OPEN = 500;

/** Without it, cancelling and asking again would get round the limits on open requests. */
const ASKING: Throttle = { name: 'ask', tries: 200, perMs: HOUR_MS, what: 'requests for money' };

export interface Bill {
  asset: Asset;
  amount: bigint;
  reference: string;
}

/** What one person is asked for. Without a `payer`, it is asked by link. */
export interface Share {
  amount: bigint;
  payer?: Party;
  name?: string;
}

export const readBill = (context: Context, body: NewRequest): Outcome<Bill> =>
  Result.combine([
    requireAsset(context, body.currency).andThen(() => readAmount(body.amount, body.currency)),
    checkReference('florin', body.reference ?? '').orElse(({ message }) =>
      invalidField('reference', message),
    ),
  ]).map(([amount, reference]) => ({ asset: body.currency, amount, reference }));

export async function createRequest(
  context: Context,
  askerId: string,
  body: NewRequest,
): Promise<Outcome<MoneyRequest>> {
  const bill = readBill(context, body);
  if (bill.isErr()) return err(bill.error);
  const payer = body.from ? await lookUpPerson(context, askerId, body.from.handle) : ok(undefined);
  if (payer.isErr()) return err(payer.error);
  const share = { amount: bill.value.amount, payer: payer.value };
  const made = await inTransaction(context.db, tx =>
    askForShares(context, tx, { ...bill.value, askerId, splitId: null }, [share]),
  );
  return made.map(([request]) => request as MoneyRequest);
}

/** Makes one request for each share, and tells the people who are asked by handle. */
export async function askForShares(
  context: Context,
  tx: Db,
  { askerId, splitId, asset, reference }: Bill & { askerId: string; splitId: string | null },
  shares: readonly Share[],
): Promise<Outcome<MoneyRequest[]>> {
  // The lock makes the limits exact, and keeps the account from closing meanwhile.
  await lockUsers(tx, [askerId]);
  if (await isClosed(tx, askerId)) return refuse('wrong_state', 'This account is closed.');
  const allowed = Result.combine([
    await checkOpenLimits(tx, askerId, shares),
    await countAttempt(tx, ASKING, askerId),
  ]);
  if (allowed.isErr()) return err(allowed.error);

  const createdAt = context.clock.now();
  const rows = shares.map(({ amount, payer, name }) => {
    const id = newId();
    return {
      id,
      askerId,
      payerId: payer?.id,
      payerName: name,
      splitId,
      asset,
      amount,
      reference,
      tokenHash: payer ? null : hashLinkToken(context, id),
      bankReference: !payer && isFiat(asset) ? drawReference() : null,
      createdAt,
    };
  });
  await insertAll(tx, 'paymentRequests', rows);
  const requests = await findRequests(
    tx,
    rows.map(({ id }) => id),
  );
  await notify(
    context,
    tx,
    requests.flatMap(request => buildRequestNotifications('request_received', request)),
  );
  return ok(requests.map(request => presentRequest(context, request, askerId)));
}

async function checkOpenLimits(
  tx: Db,
  askerId: string,
  shares: readonly Share[],
): Promise<Outcome> {
  const open = await countOpenByPayer(tx, askerId);
  const atLimit = open.filter(({ count }) => count >= MAX_OPEN_TO_ONE_PERSON);
  const { payer } =
    shares.find(share => atLimit.some(({ askedId }) => askedId === share.payer?.id)) ?? {};
  if (payer)
    return refuse(
      'limit_exceeded',
      `You already have ${MAX_OPEN_TO_ONE_PERSON} open requests to @${payer.handle}. Cancel one first.`,
    );
  return open.reduce((total, { count }) => total + count, shares.length) > MAX_OPEN
    ? refuse('limit_exceeded', `You can have ${MAX_OPEN} open requests. Cancel some first.`)
    : ok();
}
