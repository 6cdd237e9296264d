import type { Card } from '@florin/contract';
import { err, ok } from 'neverthrow';
import type { Context } from '#lib/context';
import { newId } from '#lib/database/ids';
import { notFound, refuse, type Outcome } from '#lib/refusal';
import { inTransaction } from '#lib/database/transaction';
import { configuredCardIssuer } from '#partners/card-issuer/configured-card-issuer';
import { notify } from '#service/notifications/notifications.service';
import { findWallet } from '#service/wallets/wallets.service';
import {
  findCard,
  findRequestedCards,
  insertFirstCard,
  updateCard,
  type CardRow,
} from './cards.repository';

const MAX_PER_RUN = 200;

export async function readCard({ db }: Context, userId: string) {
  const card = await findCard(db, userId);
  return { card: card ? present(card) : null };
}

/** A user has one card, so a repeated request for the same wallet returns that card. */
export async function requestCard(
  context: Context,
  userId: string,
  walletId: string,
): Promise<Outcome<Card>> {
  const { db, clock } = context;
  const wallet = await findWallet(db, userId, walletId);
  if (wallet.isErr()) return err(wallet.error);
  await insertFirstCard(db, {
    id: newId(),
    userId,
    status: 'requested',
    last4: null,
    issuerRef: null,
    linkedWalletId: wallet.value.id,
    linkedAsset: wallet.value.asset,
    createdAt: clock.now(),
  });
  const card = await findCard(db, userId);
  if (card?.linkedWalletId !== wallet.value.id) {
    return refuse('already_exists', 'You already have a card. You can change its wallet.');
  }
  if (card.status === 'requested') await issue(context, card);
  return presentIfFound(await findCard(db, userId));
}

/** If the issuer cannot be reached, the card stays requested and the job asks again. */
async function issue(context: Context, { id, userId }: CardRow) {
  const issuer = configuredCardIssuer(context);
  if (!issuer) return;
  try {
    const { issuerRef, last4 } = await issuer.issue(id);
    await inTransaction(context.db, async tx => {
      if (!(await updateCard(tx, userId, ['requested'], { status: 'active', issuerRef, last4 })))
        return;
      await notify(context, tx, [
        {
          userId,
          type: 'card_issued',
          title: 'Your card is ready',
          body: `Your Florin card ends in ${last4}.`,
          subject: { kind: 'card', id },
        },
      ]);
    });
  } catch (error) {
    context.log.warn({ err: error, cardId: id }, 'A card could not be issued yet');
  }
}

export async function issueRequestedCards(context: Context) {
  for (const card of await findRequestedCards(context.db, MAX_PER_RUN)) await issue(context, card);
}

export async function setCardStatus({ db }: Context, userId: string, status: 'active' | 'frozen') {
  const changed = await updateCard(db, userId, ['active', 'frozen'], { status });
  return !changed && (await findCard(db, userId))
    ? refuse('wrong_state', 'Your card has not been issued yet.')
    : presentIfFound(changed);
}

export async function relinkCard({ db }: Context, userId: string, walletId: string) {
  const wallet = await findWallet(db, userId, walletId);
  if (wallet.isErr()) return err(wallet.error);
  const link = { linkedWalletId: wallet.value.id, linkedAsset: wallet.value.asset };
  return presentIfFound(await updateCard(db, userId, ['requested', 'active', 'frozen'], link));
}

const presentIfFound = (card?: CardRow): Outcome<Card> =>
  card ? ok(present(card)) : notFound('card');

const present = ({ id, userId, last4, status, linkedWalletId, linkedAsset }: CardRow): Card => ({
  id,
  userId,
  last4,
  status,
  linkedWalletId,
  linkedAsset,
});
