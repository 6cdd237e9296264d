import { randomBytes } from 'node:crypto';
import { err, ok } from 'neverthrow';
import type { Context } from '#lib/context';
import { describeIssuer } from '#lib/documents/wording';
import { notFound, refuse, type Outcome } from '#lib/refusal';
import { deriveKey, digest, seal, unseal } from '#lib/secrets/crypto';
import { TOKEN_BYTES, hashTypedToken } from '#lib/secrets/link-tokens';
import { renderMissingPage, renderPaymentPage } from './receipt-page';
import {
  deleteLink,
  findLinkedPayment,
  findOwnEntry,
  findPayment,
  saveLink,
  type Payment,
} from './receipts.repository';

const deriveLinkKey = ({ config }: Context) => deriveKey(config.secretKey, 'receipt links');

function buildUrl(context: Context, transferId: string, sealedToken: Buffer) {
  const token = unseal(deriveLinkKey(context), transferId, sealedToken).toString('hex');
  return `${context.config.publicUrl}/r/${token}`;
}

export const readLinkUrl = (context: Context, { id, sealedToken }: Payment) =>
  sealedToken ? buildUrl(context, id, sealedToken) : undefined;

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
  choice: { showsDetails?: boolean } = {},
): Promise<Outcome<{ url: string; showsDetails: boolean }>> {
  const found = await findSentPayment(context, userId, entryId);
  if (found.isErr()) return err(found.error);
  const { id, status } = found.value;
  const url = readLinkUrl(context, found.value);
  const showsDetails = choice.showsDetails ?? found.value.showsDetails ?? false;
  if (url && choice.showsDetails === undefined) return ok({ url, showsDetails });
  if (!url && status !== 'completed')
    return refuse('wrong_state', 'Only a completed payment can have a link.');
  const token = randomBytes(TOKEN_BYTES);
  const { sealedToken } = await saveLink(context.db, {
    transferId: id,
    tokenHash: digest(token.toString('hex')),
    sealedToken: seal(deriveLinkKey(context), id, token),
    showsDetails,
  });
  return ok({ url: buildUrl(context, id, sealedToken), showsDetails });
}

export const revokeLink = async (context: Context, userId: string, entryId: string) =>
  (await findSentPayment(context, userId, entryId)).asyncMap(({ id }) =>
    deleteLink(context.db, id),
  );

/** A revoked link and one that never was get the same page. */
export async function checkLink({ db, clock, config }: Context, typed: string) {
  const tokenHash = hashTypedToken(typed);
  const payment = tokenHash && (await findLinkedPayment(db, tokenHash));
  return payment
    ? { status: 200, body: renderPaymentPage(payment, describeIssuer(config), clock.now()) }
    : { status: 404, body: renderMissingPage(describeIssuer(config)) };
}
