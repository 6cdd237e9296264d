import { randomBytes } from 'node:crypto';
import { err, ok } from 'neverthrow';
import type { Context } from '#lib/context';
import { issuerOf } from '#lib/documents/wording';
import { notFound, refuse, type Outcome } from '#lib/refusal';
import { deriveKey, digest, seal, unseal } from '#lib/secrets';
import { missingPage, paymentPage } from './receipt-page';
import {
  deleteLink,
  findLinkedPayment,
  findOwnEntry,
  findPayment,
  keepLink,
  type Payment,
} from './receipts.repository';

const TOKEN_BYTES = 16;

/** Hex, since chat apps cut a closing dash or underscore from a link. A full stop after it is ignored. */
const TOKEN = /^[\da-f]{32}(?!\w)/;

const keyOf = ({ config }: Context) => deriveKey(config.secretKey, 'receipt links');

function urlOf(context: Context, transferId: string, sealedToken: Buffer) {
  const token = unseal(keyOf(context), transferId, sealedToken).toString('hex');
  return `${context.config.publicUrl}/r/${token}`;
}

export const linkOf = (context: Context, { id, sealedToken }: Payment) =>
  sealedToken ? urlOf(context, id, sealedToken) : undefined;

async function findSentPayment(
  { db }: Context,
  userId: string,
  entryId: string,
): Promise<Outcome<Payment>> {
  const entry = await findOwnEntry(db, userId, entryId);
  if (!entry) return notFound('receipt');
  return entry.type === 'p2p_out' && entry.transferId
    ? ok(await findPayment(db, entry.transferId))
    : refuse('wrong_state', 'Only a payment that you sent can have a link.');
}

export async function makeLink(
  context: Context,
  userId: string,
  entryId: string,
): Promise<Outcome<{ url: string }>> {
  const found = await findSentPayment(context, userId, entryId);
  if (found.isErr()) return err(found.error);
  const { id, status } = found.value;
  const url = linkOf(context, found.value);
  if (url) return ok({ url });
  if (status !== 'completed')
    return refuse('wrong_state', 'Only a completed payment can have a link.');
  const token = randomBytes(TOKEN_BYTES);
  const { sealedToken } = await keepLink(context.db, {
    transferId: id,
    tokenHash: digest(token.toString('hex')),
    sealedToken: seal(keyOf(context), id, token),
  });
  return ok({ url: urlOf(context, id, sealedToken) });
}

export const revokeLink = async (context: Context, userId: string, entryId: string) =>
  (await findSentPayment(context, userId, entryId)).asyncMap(({ id }) =>
    deleteLink(context.db, id),
  );

/** A revoked link and one that never was get the same page. */
export async function checkLink({ db, clock, config }: Context, typed: string) {
  const [token] = TOKEN.exec(typed.toLowerCase()) ?? [];
  const payment = token && (await findLinkedPayment(db, digest(token)));
  return payment
    ? { status: 200, body: paymentPage(payment, issuerOf(config), clock.now()) }
    : { status: 404, body: missingPage(issuerOf(config)) };
}
