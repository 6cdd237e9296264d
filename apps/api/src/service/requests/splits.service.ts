import { checkReference } from '@florin/banking';
import type { MoneyRequest, NewSplit, Split } from '@florin/contract';
import { insertAll, type Db, type Row } from '@florin/database';
import { splitByAmounts, splitEqually, sum, toDecimal, toMinor, type Shares } from '@florin/money';
import { Result, err, ok } from 'neverthrow';
import type { Context } from '#lib/context';
import { newId } from '#lib/database/ids';
import { inTransaction } from '#lib/database/transaction';
import { invalidField, notFound, readAmount, refuse, type Outcome } from '#lib/refusal';
import { askForShares, readBill, type Bill, type Share } from './asking.service';
import { lookUpPerson } from './people';
import { presentRequest } from './request-view';
import { findOwnSplit, findOwnSplits, findSplitRequests } from './requests.repository';

type Person = Omit<Share, 'amount'>;

export async function createSplit(
  context: Context,
  userId: string,
  body: NewSplit,
): Promise<Outcome<Split>> {
  const divided = readBill(context, body).andThen(bill =>
    divideBill(bill, body).map(shares => ({ bill, ...shares })),
  );
  if (divided.isErr()) return err(divided.error);
  const { bill, own, others } = divided.value;
  const people = await findPeople(context, userId, body.shares);
  if (people.isErr()) return err(people.error);
  const shares = others.map((amount, index) => ({ ...people.value[index], amount }));

  const split = { ...bill, id: newId(), userId, ownShare: own, createdAt: context.clock.now() };
  return inTransaction(context.db, async tx => {
    await insertAll(tx, 'splits', [split]);
    const asked = { ...bill, askerId: userId, splitId: split.id };
    const made = await askForShares(context, tx, asked, shares);
    return made.map(requests => presentSplit(split, requests));
  });
}

export async function getSplit(
  context: Context,
  userId: string,
  id: string,
): Promise<Outcome<Split>> {
  const split = await findOwnSplit(context.db, userId, id);
  if (!split) return notFound('split');
  const stored = await findSplitRequests(context.db, id);
  const requests = stored.map(request => presentRequest(context, request, userId));
  return ok(presentSplit(split, requests));
}

/** Every split that the user has made, without its requests. */
export const listSplitTotals = async (db: Db, userId: string) =>
  (await findOwnSplits(db, userId)).map(presentTotals);

function divideBill(
  { asset, amount: total }: Bill,
  { shares, includeSelf = true }: NewSplit,
): Outcome<Shares> {
  const bill = { total, asset, includeSelf };
  const typed = shares.flatMap(({ amount }) => amount ?? []);
  const refuseShares = ({ message }: { message: string }) =>
    refuse('invalid_amount', message, { field: 'shares' });
  if (typed.length === 0) return splitEqually(bill, shares.length).orElse(refuseShares);
  if (typed.length < shares.length)
    return invalidField('shares', 'Give every share an amount, or none for equal shares.');
  return Result.combine(typed.map(amount => readAmount(amount, asset, 'shares'))).andThen(amounts =>
    splitByAmounts(bill, amounts).orElse(refuseShares),
  );
}

async function findPeople(
  context: Context,
  userId: string,
  shares: NewSplit['shares'],
): Promise<Outcome<Person[]>> {
  const people: Person[] = [];
  for (const share of shares) {
    const person = await findPerson(context, userId, share);
    if (person.isErr()) return err(person.error);
    const { payer } = person.value;
    if (payer && people.some(other => other.payer?.id === payer.id))
      return invalidField('shares', `@${payer.handle} is in this split twice.`);
    people.push(person.value);
  }
  return ok(people);
}

async function findPerson(
  context: Context,
  userId: string,
  { handle, name }: NewSplit['shares'][number],
): Promise<Outcome<Person>> {
  if (handle !== undefined)
    return (await lookUpPerson(context, userId, handle)).map(payer => ({ payer }));
  if (!name?.trim()) return invalidField('shares', 'Give each share a handle or a name.');
  // A name is only a label, so it follows the rules of a reference.
  return checkReference('florin', name)
    .map(label => ({ name: label }))
    .orElse(() => invalidField('shares', 'A name is too long, or has an unprintable character.'));
}

const presentTotals = ({ id, asset, reference, ...split }: Row<'splits'>) => ({
  id,
  amount: toDecimal(split.amount, asset),
  currency: asset,
  reference,
  ownShare: toDecimal(split.ownShare, asset),
  createdAt: split.createdAt.toISOString(),
});

function presentSplit(split: Row<'splits'>, requests: MoneyRequest[]): Split {
  const open = requests.filter(({ status }) => status === 'open');
  const outstanding = sum(open.map(({ amount }) => toMinor(amount, split.asset)));
  return { ...presentTotals(split), outstanding: toDecimal(outstanding, split.asset), requests };
}
