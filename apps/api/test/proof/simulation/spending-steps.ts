import assert from 'node:assert/strict';
import { toDecimal } from '@florin/money';
import { newId } from '#lib/database/ids';
import { buyWithCard } from '#service/card-purchases/card-purchases.service';
import { relinkCard, requestCard, setCardStatus } from '#service/cards/cards.service';
import { spendWithCard } from '#service/cards/spending.service';
import {
  cancelDirectDebit,
  collectDirectDebit,
  setUpDirectDebit,
} from '#service/direct-debits/direct-debits.service';
import { offerQuote } from '#service/exchange/exchange.service';
import { note, type Group } from './group';
import { COINS, FIATS, halfUp, type Fiat } from './market';
import { someSum } from './payment-steps';
import type { Person } from './person';
import { depositSum } from './wallet-steps';

const CARD_ANSWERS = {
  tok_visa: 'ok',
  tok_mastercard: 'ok',
  tok_declined: 'card_declined',
  tok_no_answer: 'unavailable',
};

/** Tries a card, then another with the same quote: only the first to be approved may buy. */
export async function buyCrypto(group: Group, person: Person) {
  const { dice, world } = group;
  const { context, market } = world;
  const [fiat, coin] = [dice.pick(FIATS), dice.pick(['ETH', 'FLN'] as const)];
  const sum = someSum(group, person, fiat);
  const wanted = { fromAsset: fiat, toAsset: coin, fromAmount: toDecimal(sum.amount, fiat) };
  const quoted = await group.count(offerQuote(context, person.user.id, 'card_purchase', wanted));
  const quoteId = group.expect('card quote', quoted, 'ok')?.id ?? '';
  let used = false;
  for (let tries = dice.between(1, 2); tries > 0; tries -= 1) {
    const [cardToken, answer] = dice.pick(Object.entries(CARD_ANSWERS));
    const outcome = await group.deliver(person, operation =>
      buyWithCard(context, operation, { quoteId, cardToken }),
    );
    if (!group.expect('card purchase', outcome, used ? 'quote_used' : answer)) continue;
    used = true;
    person.add({ coin, amount: market.convert(sum, coin, 'down') });
    const amount = sum.amount + halfUp(sum.amount, 40n);
    world.charged += amount;
    world.bank.receive({ coin: fiat, amount });
  }
}

/** Requests a card, or else freezes, unfreezes or moves it. */
async function manageCard(group: Group, person: Person) {
  const { dice, world } = group;
  const { card, user } = person;
  if (card && (card.frozen || dice.oneIn(3))) {
    card.frozen = !card.frozen;
    const status = card.frozen ? 'frozen' : 'active';
    const outcome = await group.count(setCardStatus(world.context, user.id, status));
    return void group.expect(`card ${status}`, outcome, 'ok');
  }
  const coin = dice.oneIn(2) ? 'GBP' : dice.pick(COINS);
  const link = card ? relinkCard : requestCard;
  const walletId = await group.findWalletId(person, coin);
  group.expect('card linked', await group.count(link(world.context, user.id, walletId)), 'ok');
  person.card = { coin, frozen: false };
}

const payShop = (group: Group, person: Person, currency: Fiat, amount: bigint) =>
  group.deliver(person, operation =>
    spendWithCard(group.world.context, operation, {
      merchant: 'Corner Shop',
      amount: toDecimal(amount, currency),
      currency,
    }),
  );

export async function useCard(group: Group, person: Person) {
  const { dice, world } = group;
  if (!person.card || dice.oneIn(4)) await manageCard(group, person);
  const { coin, frozen } = person.card ?? assert.fail();
  const currency = dice.pick(FIATS);
  const price = someSum(group, person, currency);
  const converted = world.market.convert(price, coin, 'up');
  const cost = { coin, amount: converted + (coin === currency ? 0n : halfUp(converted, 100n)) };
  const outcome = await payShop(group, person, currency, price.amount);
  const what = coin === currency ? 'card spend' : 'converted card spend';
  if (!group.expect(what, outcome, !frozen && person.has(cost) ? 'ok' : 'card_declined')) return;
  person.add(cost, -1n);
  world.bank.pay(price);
}

async function ensureMandate(group: Group, person: Person) {
  if (person.mandate) return person.mandate;
  const coin = group.dice.oneIn(4) ? 'EUR' : 'GBP';
  const bankAccountId = await group.findBankAccountId(person, coin);
  const details = { bankAccountId, originator: 'Example Energy', reference: 'Account 1' };
  const outcome = await group.count(setUpDirectDebit(group.world.context, details));
  person.mandate = { id: group.expect('mandate', outcome, 'ok')?.id ?? '', coin };
  return person.mandate;
}

/** A firm collects, sometimes twice at once under one id, and sometimes after a cancellation. */
export async function useDirectDebit(group: Group, person: Person) {
  const { dice, world } = group;
  const { id, coin } = await ensureMandate(group, person);
  const cancelled = dice.oneIn(5);
  if (cancelled) {
    const outcome = await group.count(cancelDirectDebit(world.context, person.user.id, id));
    group.expect('mandate cancelled', outcome, 'ok');
    person.mandate = undefined;
  }
  const sum = someSum(group, person, coin);
  const collection = { amount: toDecimal(sum.amount, coin), collectionId: newId() };
  const outcomes = await Promise.all(
    Array.from({ length: dice.between(1, 2) }, () =>
      group.count(collectDirectDebit(world.context, id, collection)),
    ),
  );
  const refusal = (cancelled && 'wrong_state') || (!person.has(sum) && 'insufficient_funds');
  for (const outcome of outcomes) group.expect('direct debit', outcome, refusal || 'ok');
  if (refusal) return;
  person.add(sum, -1n);
  world.bank.pay(sum);
}

/** A shop and a firm each ask for over half of one wallet at once. It is topped up again after. */
export async function spendTwoWays(group: Group, person: Person) {
  const { id, coin } = await ensureMandate(group, person);
  if (!person.card) await manageCard(group, person);
  const sum = { coin, amount: person.balances[coin] / 2n + 1n };
  if (person.card?.coin !== coin || person.card.frozen || !person.has(sum)) return;
  const amount = toDecimal(sum.amount, coin);
  const outcomes = await Promise.all([
    payShop(group, person, coin, sum.amount),
    group.count(collectDirectDebit(group.world.context, id, { amount })),
  ]);
  const paid = outcomes.filter(outcome => outcome.isOk()).length;
  assert.equal(paid, 1, `${paid} of a card and a direct debit were paid, where one fits`);
  note(group.world, 'card raced direct debit');
  person.add(sum, -1n);
  group.world.bank.pay(sum);
  await depositSum(group, person, sum);
}
